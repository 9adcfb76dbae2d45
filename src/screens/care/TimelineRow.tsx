import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BitePhoto } from '../../components/bites/BitePhoto';
import { Icon } from '../../components/Icon';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { TimelineEntry } from '../../data/care/timeline';
import { radius, spacing } from '../../data/theme/layout';
import { useEntryHeading } from '../../hooks/care/useEntryHeading';
import { useWidthFormatter } from '../../hooks/care/useWidthFormatter';

interface TimelineRowProps {
  entry: TimelineEntry;
  /** The width that fills the bar. */
  maxWidthMillimetres: number;
  onPress(): void;
}

export function TimelineRow({
  entry,
  maxWidthMillimetres,
  onPress,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation('bites');
  const { isLargeText } = useTheme();
  const heading = useEntryHeading()(entry);
  const formatWidth = useWidthFormatter();
  const { photoFileName, widthMillimetres, note } = entry;
  const width = widthMillimetres && formatWidth(widthMillimetres);
  const label = [heading, width, note, photoFileName && t('photo.label')].filter(Boolean);
  const thumbnail = photoFileName !== null && (
    <BitePhoto photo={photoFileName} style={styles.thumbnail} />
  );
  return (
    <Touchable label={label.join(t('listSeparator'))} onPress={onPress} style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="calloutStrong">{heading}</Text>
          {width ? <Text variant="heading">{width}</Text> : null}
          {note ? <Text variant="callout">{note}</Text> : null}
        </View>
        {!isLargeText && thumbnail}
        <Icon name="chevron-right" color="outline" />
      </View>
      {isLargeText && thumbnail}
      {widthMillimetres !== null && (
        <Meter percent={(100 * widthMillimetres) / maxWidthMillimetres} color="activity3" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  thumbnail: { width: 64, aspectRatio: 1, borderRadius: radius.small },
});
