import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { selectIsLocating, selectLocationOutcome } from '../../data/regions/regionSlice';
import { locateRegion } from '../../data/regions/regionThunks';
import { selectSettings } from '../../data/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';

interface LocationNoticeProps {
  onOpenRegionPicker(): void;
}

/** Explains why automatic mode does not show the region of the current position. */
export function LocationNotice({ onOpenRegionPicker }: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation(['guide', 'common']);
  const { permissions } = useServices();
  const dispatch = useAppDispatch();
  const { regionMode, lastAutoRegionId } = useAppSelector(selectSettings);
  const isLocating = useAppSelector(selectIsLocating);
  const outcome = useAppSelector(selectLocationOutcome);

  if (regionMode !== 'auto' || outcome === 'found') return null;
  if (outcome === null) {
    return isLocating && !lastAutoRegionId ? (
      <Notice icon="crosshairs-gps" message={t('location.locating')} />
    ) : null;
  }

  const reason = outcome === 'unavailable' && lastAutoRegionId ? 'outdated' : outcome;
  return (
    <Notice isAlert tone="warning" icon="map-marker-off-outline" message={t(`location.${reason}`)}>
      <ButtonRow>
        {outcome === 'denied' && (
          <Button
            isCompact
            variant="surface"
            label={t('common:actions.openSettings')}
            onPress={() => void permissions.openSettings()}
          />
        )}
        {outcome === 'unavailable' && (
          <Button
            isCompact
            variant="surface"
            label={t('common:actions.retry')}
            isLoading={isLocating}
            onPress={() => void dispatch(locateRegion({ canPrompt: true }))}
          />
        )}
        <Button
          isCompact
          variant="surface"
          label={t('location.chooseRegion')}
          onPress={onOpenRegionPicker}
        />
      </ButtonRow>
    </Notice>
  );
}
