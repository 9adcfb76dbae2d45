import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bite } from '../../data/bites/bite';
import { attachIdentifiedTick } from '../../data/bites/biteThunks';
import type { IdentifiedTick } from '../../data/bites/bitesSlice';
import { describeBite } from '../../data/bites/describeBite';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SaveFailedNotice } from '../SaveFailedNotice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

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
  const { t: translateBite } = useTranslation('bites');
  const { formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();

  const attachment = useAsyncAction(async ({ id, genus, genusConfidence }: Bite) => {
    // A result without a genus leaves the bite's own genus in place.
    await dispatch(
      attachIdentifiedTick(id, tick.genus ? tick : { ...tick, genus, genusConfidence }),
    );
    onAttached(id);
  });

  function getSubtitle({ occurredAt, genus }: Bite): string {
    const date = formatDateTime(occurredAt);
    const isGenusReplaced = genus && tick.genus && genus !== tick.genus;
    return isGenusReplaced ? `${date}\n${t('attach.replacesGenus', { genus })}` : date;
  }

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
      <ListGroup>
        {bites.map((bite) => (
          <ListRow
            key={bite.id}
            icon={bite.subject.kind === 'pet' ? 'paw' : 'account-outline'}
            title={describeBite(translateBite, bite)}
            subtitle={getSubtitle(bite)}
            onPress={() => attachment.run(bite)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
