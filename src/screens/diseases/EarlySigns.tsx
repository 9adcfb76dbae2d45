import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdviceRow } from '../../components/guide/AdviceRow';
import {
  RashIllustration,
  type RashPattern,
  type SkinTone,
} from '../../components/illustrations/RashIllustration';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { Disease } from '../../data/content/contentPack';
import type { DiseaseId } from '../../data/content/diseaseIds';
import { spacing } from '../../data/theme/layout';

interface RashExample {
  pattern: RashPattern;
  skinTone: SkinTone;
  caption: 'ring' | 'patch' | 'spots' | 'scab' | 'mediumSkin' | 'darkSkin';
}

const SCAB_EXAMPLES: RashExample[] = [
  { pattern: 'scab', skinTone: 'light', caption: 'scab' },
  { pattern: 'spots', skinTone: 'medium', caption: 'spots' },
  { pattern: 'spots', skinTone: 'dark', caption: 'darkSkin' },
];

const RASH_EXAMPLES: Partial<Record<DiseaseId, RashExample[]>> = {
  lyme: [
    { pattern: 'ring', skinTone: 'light', caption: 'ring' },
    { pattern: 'patch', skinTone: 'medium', caption: 'patch' },
    { pattern: 'patch', skinTone: 'dark', caption: 'darkSkin' },
  ],
  rmsf: [
    { pattern: 'spots', skinTone: 'light', caption: 'spots' },
    { pattern: 'spots', skinTone: 'medium', caption: 'mediumSkin' },
    { pattern: 'spots', skinTone: 'dark', caption: 'darkSkin' },
  ],
  japaneseSpottedFever: SCAB_EXAMPLES,
  mediterraneanSpottedFever: SCAB_EXAMPLES,
};

export function EarlySigns({ disease }: { disease: Disease }): ReactElement {
  const { t } = useTranslation('guide');
  const width = (useTheme().contentWidth - 2 * spacing.lg - 2 * spacing.sm) / 3;
  const examples = RASH_EXAMPLES[disease.id];
  return (
    <ListGroup>
      {examples && (
        <View style={styles.examples}>
          {examples.map(({ pattern, skinTone, caption }) => (
            <View key={caption} style={[styles.example, { width }]}>
              <RashIllustration pattern={pattern} skinTone={skinTone} width={width} />
              <Text variant="caption" color="textSecondary" align="center" maxScale={1.2}>
                {t(`diseases.rash.${caption}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {disease.earlySigns.map((sign) => (
        <AdviceRow key={sign} icon="circle-medium" text={sign} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  example: { gap: 6 },
});
