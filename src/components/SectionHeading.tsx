import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../data/theme/layout';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md, paddingHorizontal: 2 } });
