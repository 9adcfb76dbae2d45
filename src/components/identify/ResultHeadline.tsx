import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Identification } from '../../data/identification/pipeline/rankGenera';
import { spacing } from '../../data/theme/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';
import { TickThumbnail } from '../TickThumbnail';

const THUMBNAIL_SIZE = 72;
/** Fits "Haemaphysalis" at its full size. */
const MIN_TEXT_WIDTH = 260;

export function ResultHeadline({
  identification,
}: {
  identification: Identification;
}): ReactElement {
  const { t } = useTranslation(['identify', 'species']);
  const { contentWidth, isLargeText } = useTheme();
  const fitsThumbnail =
    !isLargeText && contentWidth >= MIN_TEXT_WIDTH + spacing.sm + THUMBNAIL_SIZE;
  const { outcome } = identification;
  const { genus } = identification.rankedGenera[0]!;
  const titles = { genus, uncertain: t('result.uncertain'), not_a_tick: t('result.notATick') };
  const isGenus = outcome === 'genus';
  useAnnouncement(
    outcome === 'uncertain' ? titles.uncertain : `${t('result.mostLikely')}: ${titles[outcome]}`,
  );

  if (outcome === 'uncertain') {
    return (
      <Text role="heading" variant="title">
        {titles.uncertain}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="callout" color="textSecondary">
          {t('result.mostLikely')}
        </Text>
        <Text role="heading" variant="largeTitle" isItalic={isGenus} maxScale={1}>
          {titles[outcome]}
        </Text>
        <Text variant="callout" color={isGenus ? 'textSecondary' : 'text'}>
          {isGenus ? t(`species:genera.${genus}.summary`) : t('result.notATickAdvice')}
        </Text>
      </View>
      {isGenus && fitsThumbnail && <TickThumbnail genus={genus} size={THUMBNAIL_SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
