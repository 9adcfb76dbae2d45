import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bite } from '../../data/bites/bite';
import { selectAreBitesLoading, selectBiteById } from '../../data/bites/biteSelectors';
import { useAppSelector } from '../../hooks/useStore';
import { LoadingIndicator } from '../LoadingIndicator';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface BiteLoaderProps {
  biteId: string;
  children(bite: Bite): ReactElement;
}

/** Renders a bite's screen, or says that the bite is gone: it can be deleted from another tab. */
export function BiteLoader({ biteId, children }: BiteLoaderProps): ReactElement {
  const { t } = useTranslation('care');
  const bite = useAppSelector((state) => selectBiteById(state, biteId));
  const isLoading = useAppSelector(selectAreBitesLoading);
  if (bite) return children(bite);
  return (
    <Screen header={<ScreenHeader />}>
      {isLoading ? <LoadingIndicator /> : <Notice tone="neutral" message={t('biteDeleted')} />}
    </Screen>
  );
}
