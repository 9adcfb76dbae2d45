import type { ReactElement } from 'react';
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
import type { ScreenProps } from '../../Navigation/routes';
import { PreferenceRows } from './PreferenceRows';
import { PremiumCard } from './PremiumCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'legal']);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <UnreadableDataNotice />
      <PremiumCard />

      <SectionHeading title={t('sections.preferences')} />
      <PreferenceRows
        onOpenLanguage={() => navigation.navigate('LanguagePicker')}
        onOpenRegion={() => navigation.navigate('RegionPicker')}
      />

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
    </Screen>
  );
}
