import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  RemovalIllustration,
  type RemovalScene,
} from '../../components/illustrations/RemovalIllustration';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { RemovalGuide } from '../../data/content/contentPack';
import type { AvoidId } from '../../data/content/removal';
import { spacing } from '../../data/theme/layout';

const SCENES: Record<AvoidId, RemovalScene> = {
  tweezers: 'noTweezers',
  burning: 'burn',
  smothering: 'oil',
  squeezing: 'squeeze',
};

export function AvoidList({ avoid }: Pick<RemovalGuide, 'avoid'>): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <ListGroup>
      {avoid.map(({ id, text }) => (
        <View key={id} style={[styles.item, !isLargeText && styles.row]}>
          <RemovalIllustration step={SCENES[id]} width={104} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
