import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Notice } from '../../components/Notice';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useTheme } from '../../context/ThemeContext';
import type { Credit, Credits } from '../../data/settings/credits';
import { radius, spacing } from '../../data/theme/layout';
import { useCredits } from '../../hooks/settings/useCredits';
import type { ScreenProps } from '../../Navigation/routes';

interface CreditListProps {
  credits: Credits;
  onOpen(credit: Credit): void;
}

function CreditList({ credits, onOpen }: CreditListProps): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  return (
    <SectionList
      sections={[
        { title: t('credits.dataTitle'), data: credits.data },
        { title: t('credits.softwareTitle'), data: credits.software },
      ]}
      keyExtractor={({ name }) => name}
      initialNumToRender={12}
      maxToRenderPerBatch={4}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[screenStyles.content, styles.list]}
      ListHeaderComponent={
        <Notice
          icon="book-open-variant-outline"
          title={t('credits.healthTitle')}
          message={t('credits.healthMessage')}
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionHeading title={section.title} />
        </View>
      )}
      renderItem={({ item: credit, index, section }) => (
        <View
          style={[
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider inset={spacing.lg} />}
          <ListRow title={credit.name} subtitle={credit.license} onPress={() => onOpen(credit)} />
        </View>
      )}
    />
  );
}

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation('settings');
  const credits = useCredits();
  const isLoaded = typeof credits === 'object';
  return (
    <Screen isScrollable={!isLoaded} header={<ScreenHeader title={t('credits.title')} />}>
      {credits === 'loading' && <LoadingIndicator />}
      {credits === 'failed' && <Notice isAlert tone="warning" message={t('credits.loadFailed')} />}
      {isLoaded && (
        <CreditList
          credits={credits}
          onOpen={({ name, license, textIndex }) =>
            navigation.navigate('License', {
              name,
              text: credits.licenseTexts[textIndex] ?? license,
            })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  heading: { paddingVertical: spacing.md },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
