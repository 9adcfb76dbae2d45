import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeciesId } from '../../data/content/species';
import type { Genus } from '../../data/sightings/contract/genera';
import { FieldMarkIllustration } from '../illustrations/FieldMarkIllustration';
import { ListGroup } from '../ListGroup';
import { PictureRow } from '../PictureRow';
import { Text } from '../Text';

const FIELD_MARKS = ['shield', 'mouthparts', 'rearEdge', 'legs'] as const;

interface FieldMarksProps {
  genus: Genus;
  /** Draws this species in place of the typical one of `genus`. */
  speciesId?: SpeciesId;
}

/** A card with a picture and a description of each field mark of `genus`. */
export function FieldMarks({ genus, speciesId }: FieldMarksProps): ReactElement {
  const { t } = useTranslation(['guide', 'species']);
  return (
    <ListGroup>
      {FIELD_MARKS.map((mark) => (
        <PictureRow
          key={mark}
          picture={
            <FieldMarkIllustration genus={genus} speciesId={speciesId} mark={mark} size={76} />
          }
        >
          <Text variant="bodyStrong">{t(`species.${mark}`)}</Text>
          <Text variant="callout" color="textSecondary">
            {t(`species:genera.${genus}.${mark}`)}
          </Text>
        </PictureRow>
      ))}
    </ListGroup>
  );
}
