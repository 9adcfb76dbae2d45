import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useEntranceProgress } from '../hooks/useEntranceProgress';

interface ScaleInProps extends ViewProps {
  initialScale: number;
}

/** Grows its children to their full size on mount, to draw the eye to a change. */
export function ScaleIn({ initialScale, style, ...viewProps }: ScaleInProps): ReactElement {
  const scale = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [initialScale, 1],
  });
  return <Animated.View style={[style, { transform: [{ scale }] }]} {...viewProps} />;
}
