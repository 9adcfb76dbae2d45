import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { Bite } from '../../data/bites/bite';
import { getCalendarDate } from '../../data/dates/calendarDate';
import { spacing } from '../../data/theme/layout';
import { useBiteTitle } from '../../hooks/bites/useBiteTitle';
import { useFormatters } from '../../hooks/useFormatters';

interface StoredBiteRowProps {
  bite: Bite;
  onOpen(): void;
  /** Receives the bite's title and date, for the confirmation. */
  onDelete(description: string): void;
}

export function StoredBiteRow({ bite, onOpen, onDelete }: StoredBiteRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const title = useBiteTitle(bite);
  const date = useFormatters().formatDate(getCalendarDate(bite.occurredAt), 'full');
  const description = `${title}, ${date}`;
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.row}>
        <ListRow title={title} subtitle={date} onPress={onOpen} />
      </View>
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        color="danger"
        label={t('data.deleteBiteLabel', { bite: description })}
        onPress={() => onDelete(description)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  row: { flex: 1 },
});
