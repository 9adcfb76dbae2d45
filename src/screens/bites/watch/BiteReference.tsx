import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../../components/Deferred';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Bite } from '../../../data/bites/bite';
import type { WatchStatus } from '../../../data/bites/watch';
import { BiteFacts } from './BiteFacts';
import { AdviceLinks, ObservationLinks, RecordLinks } from './BiteLinks';
import { CloseWatchButton } from './CloseWatchButton';

interface BiteReferenceProps {
  bite: Bite;
  status: WatchStatus;
}

/** The links and facts below the check. */
export function BiteReference({ bite, status }: BiteReferenceProps): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <>
      <ObservationLinks bite={bite} />
      <Deferred>
        <AdviceLinks bite={bite} />
        <SectionHeading title={t('facts.title')} />
        <BiteFacts bite={bite} />
        <RecordLinks bite={bite} isActive={status === 'active'} />
        {status !== 'completed' && <CloseWatchButton bite={bite} />}
      </Deferred>
    </>
  );
}
