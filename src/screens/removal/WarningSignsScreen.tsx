import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CallButton } from '../../components/guide/CallButton';
import { CurrentCountryCard } from '../../components/guide/CurrentCountryCard';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { WarningSignId } from '../../data/content/contentPack';
import { spacing } from '../../data/theme/layout';
import { useContentPack } from '../../hooks/useContentPack';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';

/** In display order. */
const ICONS: Record<WarningSignId, IconName> = {
  anaphylaxis: 'lungs',
  brain: 'head-alert-outline',
  paralysis: 'walk',
  heart: 'heart-pulse',
  face: 'emoticon-confused-outline',
  spots: 'dots-hexagon',
  bleeding: 'water-alert-outline',
  jaundice: 'eye-outline',
};

export function WarningSignsScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const country = useCurrentCountry();
  const signs = useContentPack().getWarningSigns();
  return (
    <Screen
      header={<ScreenHeader title={t('warningSigns.title')} />}
      footer={<CallButton country={country} line="emergency" />}
    >
      <CurrentCountryCard />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('warningSigns.heading')}
        </Text>
        <Text>{t('warningSigns.intro')}</Text>
      </View>
      <ListGroup>
        {(Object.keys(ICONS) as WarningSignId[]).map((id) => (
          <ListRow
            key={id}
            icon={ICONS[id]}
            tone="danger"
            title={signs[id].title}
            subtitle={signs[id].text}
          />
        ))}
      </ListGroup>

      <SectionHeading title={t('warningSigns.otherSymptoms')} />
      <Card>
        <Text>{t('warningSigns.otherSymptomsText')}</Text>
        <CallButton country={country} line="nonEmergency" variant="tonal" />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: 2, paddingVertical: spacing.xs },
});
