import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconParagraph } from '../../components/IconParagraph';
import { EmptyStateIllustration } from '../../components/illustrations/EmptyStateIllustration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { spacing } from '../../data/theme/layout';

const sections = [
  {
    headingKey: 'sentHeading',
    topics: [
      { id: 'reports', icon: 'map-marker-plus-outline' },
      { id: 'map', icon: 'map-outline' },
      { id: 'purchases', icon: 'credit-card-outline' },
      { id: 'sharing', icon: 'share-variant-outline' },
    ],
  },
  {
    headingKey: 'keptHeading',
    topics: [
      { id: 'bites', icon: 'bandage' },
      { id: 'camera', icon: 'camera-outline' },
      { id: 'location', icon: 'crosshairs-gps' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <View style={styles.summary}>
        <EmptyStateIllustration scene="privacy" width={180} />
        <Text variant="heading" align="center">
          {t('privacy.summary')}
        </Text>
      </View>
      {sections.map(({ headingKey, topics }) => (
        <View key={headingKey} style={styles.section}>
          <SectionHeading title={t(`privacy.${headingKey}`)} />
          <Card style={styles.topics}>
            {topics.map(({ id, icon }) => (
              <IconParagraph
                key={id}
                icon={icon}
                title={t(`privacy.${id}.title`)}
                message={t(`privacy.${id}.message`)}
              />
            ))}
          </Card>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
  section: { gap: spacing.md },
  topics: { gap: spacing.lg },
});
