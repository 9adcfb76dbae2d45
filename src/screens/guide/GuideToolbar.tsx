import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroButton, HeroIconButton } from '../../components/HeroButton';
import { selectSettings } from '../../data/settings/settingsSlice';
import { useAppSelector } from '../../hooks/useStore';

interface GuideToolbarProps {
  regionName: string;
  onOpenRegionPicker(): void;
  onOpenSettings(): void;
}

export function GuideToolbar({
  regionName,
  onOpenRegionPicker,
  onOpenSettings,
}: GuideToolbarProps): ReactElement {
  const { t } = useTranslation(['guide', 'settings']);
  const isAutomatic = useAppSelector((state) => selectSettings(state).regionMode === 'auto');
  return (
    <>
      <HeroButton
        icon={isAutomatic ? 'crosshairs-gps' : 'map-marker-outline'}
        trailingIcon="chevron-down"
        label={regionName}
        spokenLabel={t('home.changeRegion', { region: regionName })}
        onPress={onOpenRegionPicker}
      />
      <HeroIconButton icon="cog-outline" label={t('settings:title')} onPress={onOpenSettings} />
    </>
  );
}
