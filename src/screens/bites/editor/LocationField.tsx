import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import type { BodyLocation } from '../../../data/bites/bite';
import { describeLocation } from '../../../data/bites/describeBite';
import { spacing } from '../../../data/theme/layout';
import { BodyDiagram } from './BodyDiagram';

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

interface LocationFieldProps {
  isPet: boolean;
  location: BodyLocation | null;
  error: string | undefined;
  onChange(location: BodyLocation): void;
}

export function LocationField({
  isPet,
  location,
  error,
  onChange,
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation('bites');
  const [isListVisible, setIsListVisible] = useState(false);
  const selectedName = location && describeLocation(t, location, isPet);

  function selectFromList(option: BodyLocation): void {
    onChange(option);
    setIsListVisible(false);
  }

  return (
    <>
      {error ? <Notice isAlert tone="warning" message={error} /> : null}
      <Card isFlush>
        <BodyDiagram isPet={isPet} location={location} onChange={onChange} />
        <Divider inset={spacing.lg} />
        <ListRow
          icon={location ? 'map-marker' : 'gesture-tap'}
          title={selectedName ?? t('editor.tapHint')}
          subtitle={t('editor.chooseFromList')}
          onPress={() => setIsListVisible(true)}
        />
      </Card>
      <Sheet
        isVisible={isListVisible}
        title={t('editor.where')}
        onClose={() => setIsListVisible(false)}
      >
        <ListGroup>
          {(isPet ? PET_LOCATIONS : PERSON_LOCATIONS).map((option, index) => {
            const name = describeLocation(t, option, isPet);
            return (
              <ListRow
                key={index}
                role="radio"
                title={name}
                isSelected={name === selectedName}
                onPress={() => selectFromList(option)}
              />
            );
          })}
        </ListGroup>
      </Sheet>
    </>
  );
}
