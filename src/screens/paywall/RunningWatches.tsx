import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BiteRow } from '../../components/bites/BiteRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { selectActiveBites } from '../../data/bites/biteSelectors';
import { needsCare } from '../../data/bites/seekCare';
import { spacing } from '../../data/theme/layout';
import { useAppSelector } from '../../hooks/useStore';
import type { AppNavigation } from '../../Navigation/routes';

/** A 7-day trial ends inside a 30-day watch, so running watches come before the offer. */
export function RunningWatches(): ReactElement | null {
  const { t } = useTranslation(['paywall', 'settings']);
  const navigation = useNavigation<AppNavigation>();
  const bites = useAppSelector(selectActiveBites);
  if (bites.length === 0) return null;
  const sortedBites = [...bites.filter(needsCare), ...bites.filter((bite) => !needsCare(bite))];
  return (
    <View style={styles.section}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('watches.title')}
        </Text>
        <Text variant="callout" color="textSecondary">
          {t('watches.message')}
        </Text>
      </View>
      <ListGroup>
        {sortedBites.map((bite) => (
          <BiteRow
            key={bite.id}
            bite={bite}
            onPress={() => navigation.navigate('BiteDetail', { biteId: bite.id })}
          />
        ))}
      </ListGroup>
      <SectionHeading title={t('settings:premium.title')} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
