import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyStateIllustration } from '../../../components/illustrations/EmptyStateIllustration';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Bite } from '../../../data/bites/bite';
import { listLateDiseases } from '../../../data/bites/watchAdvice';
import { WATCH_DAY_COUNT } from '../../../data/bites/watch';
import { spacing } from '../../../data/theme/layout';
import type { AppNavigation } from '../../../Navigation/routes';

/** The end of a watch is no all-clear, so it names what can still begin. */
export function EndedWatchCard({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation(['bites', 'diseases']);
  const navigation = useNavigation<AppNavigation>();
  const isPet = bite.subject.kind === 'pet';
  return (
    <ListGroup>
      <View style={styles.message}>
        <View style={styles.illustration}>
          <EmptyStateIllustration scene="watchCompleted" width={160} />
        </View>
        <Text role="heading" variant="heading">
          {t('ended.title')}
        </Text>
        <Text>{isPet ? t('ended.pet') : t('ended.person', { dayCount: WATCH_DAY_COUNT })}</Text>
      </View>
      {!isPet &&
        listLateDiseases(bite.country).map(({ diseaseId, maxDays }) => (
          <ListRow
            key={diseaseId}
            title={t(`diseases:${diseaseId}.name`)}
            subtitle={t('ended.upToDays', { dayCount: maxDays })}
            onPress={() => navigation.navigate('DiseaseDetail', { diseaseId })}
          />
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, padding: spacing.lg },
  illustration: { alignItems: 'center' },
});
