import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

export interface IllustrationProps {
  /** Exposes the picture to screen readers as an image. Without it, the picture is decorative. */
  label?: string;
}

interface CanvasProps extends IllustrationProps {
  width: number;
  height: number;
  viewBox: string;
  children: ReactNode;
}

/** The root of every illustration. It passes touches through to its parent. */
export function Canvas({ width, height, viewBox, label, children }: CanvasProps): ReactElement {
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.canvas, { width, height }]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { pointerEvents: 'none' } });
