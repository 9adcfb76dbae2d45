import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../data/theme/layout';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface DeletableRowProps extends ComponentProps<typeof ListRow> {
  deleteLabel: string;
  onDelete(): void;
}

export function DeletableRow({
  deleteLabel,
  onDelete,
  ...rowProps
}: DeletableRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ListRow {...rowProps} />
      </View>
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        color="danger"
        label={deleteLabel}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  row: { flex: 1 },
});
