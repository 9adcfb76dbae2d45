import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import {
  RemovalIllustration,
  type RemovalScene,
} from '../../components/illustrations/RemovalIllustration';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { RemovalGuide } from '../../data/content/contentPack';
import type { RemovalStepId } from '../../data/content/removal';
import { radius, spacing } from '../../data/theme/layout';

const SCENES: Record<RemovalStepId, RemovalScene> = {
  gloves: 'gloves',
  disinfect: 'disinfect',
  grip: 'grip',
  pull: 'pull',
  rock: 'rock',
  hook: 'hook',
  withoutHook: 'pull',
  clean: 'clean',
  keep: 'dispose',
  note: 'note',
  leave: 'noTweezers',
  clinic: 'clinic',
  tweezersFallback: 'grip',
  freeze: 'freeze',
  drop: 'letDrop',
  cream: 'cream',
};

const NUMBER_SIZE = 32;

interface RemovalStepCardProps {
  step: RemovalGuide['steps'][number];
  number: number;
}

export function RemovalStepCard({ step, number }: RemovalStepCardProps): ReactElement {
  const { t } = useTranslation('guide');
  const { colors, contentWidth } = useTheme();
  const pictureWidth = contentWidth - 2 * spacing.lg;
  return (
    <Card>
      <View
        accessible
        role="heading"
        aria-label={t('removal.stepTitle', { number, title: step.title })}
        style={styles.heading}
      >
        <View style={[styles.number, { backgroundColor: colors.primary }]}>
          <Text variant="bodyStrong" color="onPrimary" maxScale={1}>
            {number}
          </Text>
        </View>
        <Text
          variant="heading"
          maxScale={1.3}
          availableWidth={pictureWidth - NUMBER_SIZE - spacing.md}
          style={styles.title}
        >
          {step.title}
        </Text>
      </View>
      <RemovalIllustration step={SCENES[step.id]} width={pictureWidth} />
      <Text>{step.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderRadius: radius.pill,
  },
  title: { flex: 1 },
});
