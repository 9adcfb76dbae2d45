import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Deferred } from './Deferred';
import { TickIllustration } from './illustrations/TickIllustration';

/** A tick on a rounded square of `size` points. */
export function TickThumbnail({
  size,
  ...tickProps
}: ComponentProps<typeof TickIllustration>): ReactElement {
  const backgroundColor = useTheme().colors.illustrationBackground;
  const shape = { width: size, height: size, borderRadius: size * 0.22 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Deferred>
        <TickIllustration size={size * 0.9} {...tickProps} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
