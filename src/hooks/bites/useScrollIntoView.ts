import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { spacing } from '../../data/theme/layout';
import { useReducedMotion } from '../useReducedMotion';

interface ScrollIntoView {
  scrollRef: RefObject<ScrollView | null>;
  /** The `onLayout` of the view, which must be a direct child of the scroll view. */
  handleLayout(event: LayoutChangeEvent): void;
}

/** Scrolls to a view each time that `isRendered` becomes true after the first render. */
export function useScrollIntoView(isRendered: boolean): ScrollIntoView {
  const scrollRef = useRef<ScrollView>(null);
  const shouldScroll = useRef(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isRendered) shouldScroll.current = true;
  }, [isRendered]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!shouldScroll.current) return;
    shouldScroll.current = false;
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.xs,
      animated: !isMotionReduced,
    });
  }

  return { scrollRef, handleLayout };
}
