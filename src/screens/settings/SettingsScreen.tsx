import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { DisclaimerNotice } from '../../components/DisclaimerNotice';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import { selectLanguage } from '../../data/content/i18n/languageSelectors';
import { LANGUAGE_NAMES } from '../../data/content/i18n/localeIndex';
import { selectSettings } from '../../data/settings/settingsSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { useRegion } from '../../hooks/useRegion';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { PremiumCard } from './PremiumCard';
import { ReminderTimeSheet } from './ReminderTimeSheet';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'guide', 'legal']);
  const { formatHour } = useFormatters();
  const { regionMode, reminderHour } = useAppSelector(selectSettings);
  const language = useAppSelector(selectLanguage);
  const region = useRegion();
  const [isReminderSheetVisible, setIsReminderSheetVisible] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <UnreadableDataNotice />
      <PremiumCard />

      <SectionHeading title={t('sections.preferences')} />
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('language.title')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('LanguagePicker')}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('guide:regionPicker.title')}
          subtitle={
            regionMode === 'auto' ? t('region.automatic', { region: region.name }) : region.name
          }
          onPress={() => navigation.navigate('RegionPicker')}
        />
        <ListRow
          icon="bell-outline"
          title={t('reminder.title')}
          subtitle={formatHour(reminderHour)}
          onPress={() => setIsReminderSheetVisible(true)}
        />
      </ListGroup>

      <SectionHeading title={t('sections.privacy')} />
      <ListGroup>
        <ListRow
          icon="folder-account-outline"
          title={t('data.title')}
          subtitle={t('data.subtitle')}
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          icon="lock-outline"
          title={t('legal:privacy.title')}
          subtitle={t('privacySubtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>

      <SectionHeading title={t('sections.about')} />
      <DisclaimerNotice />
      <ListGroup>
        <ListRow
          icon="file-document-outline"
          title={t('legal:terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="heart-outline"
          title={t('credits.title')}
          subtitle={t('credits.subtitle')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <Footnote isCentered text={t('version', { version })} />

      <ReminderTimeSheet
        isVisible={isReminderSheetVisible}
        onClose={() => setIsReminderSheetVisible(false)}
      />
    </Screen>
  );
}
