import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { selectLanguage } from '../../data/content/i18n/languageSelectors';
import { LANGUAGE_NAMES } from '../../data/content/i18n/localeIndex';
import { selectSettings } from '../../data/settings/settingsSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { useRegion } from '../../hooks/useRegion';
import { useAppSelector } from '../../hooks/useStore';
import { ReminderTimeSheet } from './ReminderTimeSheet';

interface PreferenceRowsProps {
  onOpenLanguage(): void;
  onOpenRegion(): void;
}

export function PreferenceRows({
  onOpenLanguage,
  onOpenRegion,
}: PreferenceRowsProps): ReactElement {
  const { t } = useTranslation(['settings', 'guide']);
  const { formatHour } = useFormatters();
  const { regionMode, reminderHour } = useAppSelector(selectSettings);
  const language = useAppSelector(selectLanguage);
  const region = useRegion();
  const [isReminderSheetVisible, setIsReminderSheetVisible] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('language.title')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={onOpenLanguage}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('guide:regionPicker.title')}
          subtitle={
            regionMode === 'auto' ? t('region.automatic', { region: region.name }) : region.name
          }
          onPress={onOpenRegion}
        />
        <ListRow
          icon="bell-outline"
          title={t('reminder.title')}
          subtitle={formatHour(reminderHour)}
          onPress={() => setIsReminderSheetVisible(true)}
        />
      </ListGroup>
      <ReminderTimeSheet
        isVisible={isReminderSheetVisible}
        onClose={() => setIsReminderSheetVisible(false)}
      />
    </>
  );
}
