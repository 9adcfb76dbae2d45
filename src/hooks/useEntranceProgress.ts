import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 260;

/** Returns a value that runs from 0 to 1 on mount, or jumps to 1 when motion is reduced. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return progress;
}
