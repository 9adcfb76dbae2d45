import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { BodyLocation } from '../../../data/bites/bite';
import { describeLocation } from '../../../data/bites/describeBite';

const PERSON_LOCATIONS: BodyLocation[] = [
  ...(['head', 'neck', 'torso', 'groin'] as const).flatMap((bodyArea) =>
    (['front', 'back'] as const).map((bodyView) => ({ bodyArea, bodySide: null, bodyView })),
  ),
  ...(['arm', 'leg', 'foot'] as const).flatMap((bodyArea) =>
    (['left', 'right'] as const).map((bodySide) => ({
      bodyArea,
      bodySide,
      bodyView: 'front' as const,
    })),
  ),
  { bodyArea: 'other', bodySide: null, bodyView: null },
];

const PET_LOCATIONS: BodyLocation[] = (
  ['head', 'ear', 'neck', 'torso', 'groin', 'leg', 'foot', 'tail', 'other'] as const
).map((bodyArea) => ({ bodyArea, bodySide: null, bodyView: null }));

interface LocationListProps {
  isPet: boolean;
  selectedName: string | null;
  onSelect(location: BodyLocation): void;
}

/** The body diagram's locations as text, and its equivalent for screen readers. */
export function LocationList({ isPet, selectedName, onSelect }: LocationListProps): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <ListGroup>
      {(isPet ? PET_LOCATIONS : PERSON_LOCATIONS).map((location, index) => {
        const name = describeLocation(t, location, isPet);
        return (
          <ListRow
            key={index}
            role="radio"
            title={name}
            isSelected={name === selectedName}
            onPress={() => onSelect(location)}
          />
        );
      })}
    </ListGroup>
  );
}
