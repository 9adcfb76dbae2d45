import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { spacing } from '../../data/theme/layout';
import { useReducedMotion } from '../useReducedMotion';

/** How much of the card must show for its title to count as seen. */
const MIN_VISIBLE_HEIGHT = 72;

interface SeekCareScroll {
  screenProps: { scrollRef: RefObject<ScrollView | null>; scrollProps: ScrollViewProps };
  /** The `onLayout` of the card, which must be a direct child of the screen. */
  handleCardLayout(event: LayoutChangeEvent): void;
  /** The card has appeared or changed, and its title has not been in view since. */
  isCardUnseen: boolean;
  scrollToCard(): void;
}

/** Tracks whether the seek-care card is in view, and keeps its changes from moving the check. */
export function useSeekCareScroll(isCardAboveCheck: boolean): SeekCareScroll {
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const card = useRef<LayoutRectangle>(undefined);
  const [isCardUnseen, setIsCardUnseen] = useState(false);
  const isMotionReduced = useReducedMotion();

  function isTitleInView(): boolean {
    const { offset, height } = viewport.current;
    const top = card.current?.y ?? -1;
    return top >= offset && top + MIN_VISIBLE_HEIGHT <= offset + height;
  }

  function updateViewport(changes: Partial<typeof viewport.current>): void {
    Object.assign(viewport.current, changes);
    if (isTitleInView()) setIsCardUnseen(false);
  }

  function handleCardLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const previous = card.current;
    card.current = layout;
    if (isCardAboveCheck) {
      if (!previous || previous.height === layout.height) return;
      viewport.current.offset = Math.max(
        0,
        viewport.current.offset + layout.height - previous.height,
      );
      scrollRef.current?.scrollTo({ y: viewport.current.offset, animated: false });
    }
    setIsCardUnseen(!isTitleInView());
  }

  return {
    screenProps: {
      scrollRef,
      scrollProps: {
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => updateViewport({ offset: nativeEvent.contentOffset.y }),
        onLayout: ({ nativeEvent }) => updateViewport({ height: nativeEvent.layout.height }),
      },
    },
    handleCardLayout,
    isCardUnseen,
    scrollToCard() {
      const y = (card.current?.y ?? 0) - spacing.sm;
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
  };
}
