import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { GuideLayout } from '../../data/identification/camera/guideCrop';
import { radius } from '../../data/theme/layout';

const SCRIM_OPACITY = 0.62;

interface FramingGuideProps {
  layout: GuideLayout;
  /** Dims the view outside the guide. A search through fur needs the whole view. */
  hasScrim: boolean;
}

function createGuidePath({ width, height, guideSide }: GuideLayout): string {
  const r = radius.sheet;
  const edge = guideSide - 2 * r;
  const corner = `a${r} ${r} 0 0 1`;
  return (
    `M${(width - edge) / 2} ${(height - guideSide) / 2}h${edge}${corner} ${r} ${r}v${edge}` +
    `${corner} ${-r} ${r}h${-edge}${corner} ${-r} ${-r}v${-edge}${corner} ${r} ${-r}z`
  );
}

/** Outlines the square that a capture takes. */
export function FramingGuide({ layout, hasScrim }: FramingGuideProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = layout;
  const guidePath = createGuidePath(layout);
  return (
    <Svg aria-hidden width={width} height={height} style={styles.overlay}>
      <Path
        d={`M0 0H${width}V${height}H0z${guidePath}`}
        fillRule="evenodd"
        fill="black"
        fillOpacity={hasScrim ? SCRIM_OPACITY : 0}
      />
      <Path d={guidePath} fill="none" stroke={colors.onHero} strokeWidth={2.5} />
    </Svg>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });
