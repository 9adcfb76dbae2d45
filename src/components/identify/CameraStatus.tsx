import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { AnalysisProblem } from '../../data/identification/analysis';
import { spacing } from '../../data/theme/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

export type CameraStatusId = 'ready' | 'inverted' | 'modelLoading' | 'analysing';

interface CameraStatusProps {
  status: CameraStatusId;
  /** Replaces the status. */
  problem: AnalysisProblem | undefined;
}

export function CameraStatus({ status, problem }: CameraStatusProps): ReactElement {
  const { t } = useTranslation('identify');
  const title = problem ? t(`problems.${problem}.title`) : t(`status.${status}.title`);
  const message = problem ? t(`problems.${problem}.message`) : t(`status.${status}.message`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
      <Text
        role="heading"
        variant="heading"
        color={problem ? 'warning' : 'text'}
        align="center"
        maxScale={1.2}
      >
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" align="center" maxScale={1.5}>
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginTop: spacing.lg + 4, marginBottom: spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.xl },
});
