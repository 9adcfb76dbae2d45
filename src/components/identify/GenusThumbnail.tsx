import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Genus } from '../../data/sightings/contract/genera';
import { TickIllustration } from '../illustrations/TickIllustration';

export function GenusThumbnail({ genus, size }: { genus: Genus; size: number }): ReactElement {
  const backgroundColor = useTheme().colors.illustrationBackground;
  const shape = { width: size, height: size, borderRadius: size * 0.22 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <TickIllustration genus={genus} size={size * 0.9} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
