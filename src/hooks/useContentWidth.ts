import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../data/theme/layout';

/** Returns the width between a screen's gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
}
