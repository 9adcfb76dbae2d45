import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bite } from '../../data/bites/bite';
import type { IdentifiedTick } from '../../data/bites/bitesSlice';
import { attachIdentifiedTick } from '../../data/bites/biteThunks';
import { useBiteDate } from '../../hooks/bites/useBiteDate';
import { useBiteTitle } from '../../hooks/bites/useBiteTitle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';
import { SUBJECT_ICONS } from '../bites/subjectIcons';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SaveFailedNotice } from '../SaveFailedNotice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface AttachRowProps {
  bite: Bite;
  tick: IdentifiedTick;
  onPress(): void;
}

function AttachRow({ bite, tick, onPress }: AttachRowProps): ReactElement {
  const { t } = useTranslation('identify');
  const date = useBiteDate(bite);
  const { genus } = bite;
  const isGenusReplaced = genus && tick.genus && genus !== tick.genus;
  return (
    <ListRow
      icon={SUBJECT_ICONS[bite.subject.kind]}
      title={useBiteTitle(bite)}
      subtitle={isGenusReplaced ? `${date}\n${t('attach.replacesGenus', { genus })}` : date}
      onPress={onPress}
    />
  );
}

interface AttachSheetProps {
  isVisible: boolean;
  tick: IdentifiedTick;
  bites: Bite[];
  onClose(): void;
  onLogNewBite(): void;
  onAttached(biteId: string): void;
}

export function AttachSheet({
  isVisible,
  tick,
  bites,
  onClose,
  onLogNewBite,
  onAttached,
}: AttachSheetProps): ReactElement {
  const { t } = useTranslation('identify');

  const dispatch = useAppDispatch();

  const attachment = useAsyncAction(async ({ id, genus, genusConfidence }: Bite) => {
    // A result without a genus leaves the bite's own genus in place.
    await dispatch(
      attachIdentifiedTick(id, tick.genus ? tick : { ...tick, genus, genusConfidence }),
    );
    onAttached(id);
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('actions.attach')}
      onClose={onClose}
      footer={attachment.hasFailed && <SaveFailedNotice />}
    >
      <Button icon="plus" label={t('attach.newBite')} onPress={onLogNewBite} />
      <Text role="heading" variant="calloutStrong" color="textSecondary">
        {t('attach.existingBites')}
      </Text>
      <ListGroup initialRowCount={6}>
        {bites.map((bite) => (
          <AttachRow key={bite.id} bite={bite} tick={tick} onPress={() => attachment.run(bite)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
