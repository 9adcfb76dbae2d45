import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Identification } from '../../data/identification/pipeline/rankGenera';
import { listScoreRows, type ScoreRow } from '../../data/identification/resultSummary';
import { spacing } from '../../data/theme/layout';
import { Meter } from '../Meter';
import { Text } from '../Text';

function ScoreBar({ row, isLeading }: { row: ScoreRow; isLeading: boolean }): ReactElement {
  const { t } = useTranslation('identify');
  const { isLargeText } = useTheme();
  const { label, percent } = row;
  const isGenus = label !== 'not_a_tick';
  const name = isGenus ? label : t('result.notATick');
  const figure = percent < 1 ? t('result.belowOnePercent') : t('result.percent', { percent });

  return (
    <View accessible role="img" aria-label={`${name}, ${figure}`} style={styles.row}>
      <Text
        variant="callout"
        isItalic={isGenus}
        maxScale={1.7}
        style={isLargeText ? styles.wideName : styles.name}
      >
        {name}
      </Text>
      {!isLargeText && (
        <Meter percent={percent} color={isLeading ? 'primary' : 'outline'} style={styles.meter} />
      )}
      <Text variant="calloutStrong" align="right" maxScale={1.7} style={styles.figure}>
        {figure}
      </Text>
    </View>
  );
}

export function ScoreBars({ identification }: { identification: Identification }): ReactElement {
  const hasLeader = identification.outcome !== 'uncertain';
  return (
    <View style={styles.list}>
      {listScoreRows(identification).map((row, index) => (
        <ScoreBar key={row.label} row={row} isLeading={hasLeader && index === 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '42%' },
  wideName: { flex: 1 },
  meter: { flex: 1 },
  figure: { minWidth: 48 },
});
