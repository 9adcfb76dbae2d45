import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldMarkIllustration } from '../../components/illustrations/FieldMarkIllustration';
import { ListGroup } from '../../components/ListGroup';
import { PictureRow } from '../../components/PictureRow';
import { Text } from '../../components/Text';
import type { Species } from '../../data/content/contentPack';

const FIELD_MARKS = ['shield', 'mouthparts', 'rearEdge', 'legs'] as const;

export function FieldMarks({
  species: { id, genus, fieldMarks },
}: {
  species: Species;
}): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <ListGroup>
      {FIELD_MARKS.map((mark) => (
        <PictureRow
          key={mark}
          picture={<FieldMarkIllustration genus={genus} speciesId={id} mark={mark} size={80} />}
        >
          <Text variant="bodyStrong">{t(`species.${mark}`)}</Text>
          <Text variant="callout" color="textSecondary">
            {fieldMarks[mark]}
          </Text>
        </PictureRow>
      ))}
    </ListGroup>
  );
}
