import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../data/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
  isCentered?: boolean;
}

/** Small print below a card or at the end of a screen. */
export function Footnote({ text, icon, isCentered = false }: FootnoteProps): ReactElement {
  return (
    <View style={[styles.footnote, isCentered && styles.centered]}>
      {icon && <Icon name={icon} size={17} color="textSecondary" />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
