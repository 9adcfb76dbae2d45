import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface IconParagraphProps {
  icon: IconName;
  title: string;
  message: string;
}

export function IconParagraph({ icon, title, message }: IconParagraphProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconCircle name={icon} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="callout" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
