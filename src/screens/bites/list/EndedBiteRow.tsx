import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BiteRow } from '../../../components/bites/BiteRow';
import { Divider } from '../../../components/Divider';
import { useTheme } from '../../../context/ThemeContext';
import type { Bite } from '../../../data/bites/bite';
import { radius, spacing } from '../../../data/theme/layout';

interface EndedBiteRowProps {
  bite: Bite;
  isFirst: boolean;
  isLast: boolean;
  onOpen(biteId: string): void;
}

/** Each row draws its own part of the card, so that the list can virtualize them. */
export const EndedBiteRow = memo(function EndedBiteRow({
  bite,
  isFirst,
  isLast,
  onOpen,
}: EndedBiteRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider inset={spacing.lg} />}
      <BiteRow bite={bite} onPress={() => onOpen(bite.id)} />
    </View>
  );
});

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
});
