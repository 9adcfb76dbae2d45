import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackViewProps } from '../../src/context/ServicesContext';

export function PreviewStackView({ routes }: StackViewProps): ReactElement {
  return (
    <View style={styles.route}>
      {routes.map(({ key, content }, index) => (
        <View key={key} style={[styles.route, index < routes.length - 1 && styles.covered]}>
          {content}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 }, covered: { display: 'none' } });
