import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import {
  RashIllustration,
  type RashPattern,
  type SkinTone,
} from '../../components/illustrations/RashIllustration';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { FIGURES } from '../../data/content/figures';
import { spacing } from '../../data/theme/layout';
import { useContentPack } from '../../hooks/useContentPack';

type RashKind = 'reaction' | 'expanding';

const PATTERNS = {
  reaction: ['reaction'],
  expanding: ['ring', 'patch'],
} as const satisfies Record<RashKind, RashPattern[]>;

const CENTIMETRES_PER_INCH = 2.54;
const SKIN_TONES: SkinTone[] = ['light', 'medium', 'dark'];
const TRAITS = ['timing', 'size', 'feel'] as const;

/** One kind of rash on every skin tone, with the traits that tell it from the other kind. */
export function RashComparisonCard({ kind }: { kind: RashKind }): ReactElement {
  const { t } = useTranslation('care');
  const { formatFigure } = useContentPack();
  const innerWidth = useTheme().contentWidth - 2 * spacing.lg;
  const pictureWidth = (innerWidth - (SKIN_TONES.length - 1) * spacing.sm) / SKIN_TONES.length;
  const figures = {
    biteReactionHours: formatFigure(FIGURES.biteReactionHours),
    lymeRashWeeks: formatFigure(FIGURES.lymeRashWeeks),
    lymeRashMaxMonths: formatFigure(FIGURES.lymeRashMaxMonths),
    lymeRashCentimetres: formatFigure(FIGURES.lymeRashCentimetres),
    lymeRashInches: formatFigure(Math.round(FIGURES.lymeRashCentimetres / CENTIMETRES_PER_INCH)),
  };
  return (
    <Card>
      <Text role="heading" variant="heading" color={kind === 'expanding' ? 'danger' : 'text'}>
        {t(`rashGuide.kinds.${kind}.title`)}
      </Text>
      {PATTERNS[kind].map((pattern) => (
        <View key={pattern} style={styles.figure}>
          <View
            accessible
            role="img"
            aria-label={t('rashGuide.pictureLabel', {
              caption: t(`rashGuide.captions.${pattern}`),
            })}
            style={styles.pictures}
          >
            {SKIN_TONES.map((skinTone) => (
              <RashIllustration
                key={skinTone}
                pattern={pattern}
                skinTone={skinTone}
                width={pictureWidth}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary">
            {t(`rashGuide.captions.${pattern}`)}
          </Text>
        </View>
      ))}
      {TRAITS.map((trait) => (
        <View key={trait}>
          <Text variant="calloutStrong">{t(`rashGuide.traits.${trait}`)}</Text>
          <Text>{t(`rashGuide.kinds.${kind}.${trait}`, figures)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 6 },
  pictures: { flexDirection: 'row', gap: spacing.sm },
});
