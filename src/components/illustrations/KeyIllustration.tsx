import { memo, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { Line } from './drawing/Line';
import { palette } from './drawing/palette';
import { useSvgId } from './drawing/useSvgId';
import { getTickAppearance, type TickAppearance } from './tick/appearance';
import { HardTick } from './tick/HardTick';

const RULER = 'M46 -30V30M46 -30H38M46 -15H41M46 0H38M46 15H41M46 30H38';

interface Detail {
  appearance: TickAppearance;
  /** The point of the tick at the centre of the picture, and the magnification there. */
  focus: { x: number; y: number; zoom: number };
  hasRuler?: boolean;
}

const SHIELD_FOCUS = { x: 0, y: -9, zoom: 2.1 };
const MOUTHPARTS_FOCUS = { x: 0, y: -33, zoom: 2.8 };
const LEGS_FOCUS = { x: 28, y: -6, zoom: 1.45 };
const PLAIN_TICK = getTickAppearance('Ixodes');

const DETAILS = {
  shieldPlain: { appearance: PLAIN_TICK, focus: SHIELD_FOCUS },
  shieldMarbled: { appearance: getTickAppearance('Dermacentor'), focus: SHIELD_FOCUS },
  shieldSpot: {
    appearance: getTickAppearance('Amblyomma', 'amblyomma-americanum'),
    focus: SHIELD_FOCUS,
  },
  mouthpartsLong: { appearance: PLAIN_TICK, focus: MOUTHPARTS_FOCUS },
  mouthpartsShort: { appearance: getTickAppearance('Rhipicephalus'), focus: MOUTHPARTS_FOCUS },
  mouthpartsFlared: { appearance: getTickAppearance('Haemaphysalis'), focus: MOUTHPARTS_FOCUS },
  legsPlain: { appearance: PLAIN_TICK, focus: LEGS_FOCUS },
  legsBanded: { appearance: getTickAppearance('Hyalomma'), focus: LEGS_FOCUS },
  sizeSmall: { appearance: PLAIN_TICK, focus: { x: 14, y: -5, zoom: 0.4 }, hasRuler: true },
  sizeLarge: { appearance: PLAIN_TICK, focus: { x: 12, y: -5, zoom: 0.76 }, hasRuler: true },
} satisfies Record<string, Detail>;

export type KeyFeature = keyof typeof DETAILS;

interface KeyIllustrationProps extends IllustrationProps {
  feature: KeyFeature;
  size: number;
}

/** One field mark, as seen through a round lens. */
export const KeyIllustration = memo(function KeyIllustration({
  feature,
  size,
  label,
}: KeyIllustrationProps): ReactElement {
  const { appearance, focus, hasRuler }: Detail = DETAILS[feature];
  const { colors } = useTheme();
  const clipId = useSvgId();
  return (
    <Canvas width={size} height={size} viewBox="-64 -64 128 128" label={label}>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={62} />
        </ClipPath>
      </Defs>
      <Circle r={62} fill={colors.illustrationBackground} />
      <G clipPath={`url(#${clipId})`}>
        <G transform={`scale(${focus.zoom}) translate(${-focus.x} ${-focus.y})`}>
          <HardTick appearance={appearance} />
        </G>
      </G>
      {hasRuler && <Line d={RULER} color={palette.forest} />}
      <Circle r={62} fill="none" stroke="#CDBF9C" strokeWidth={2} />
    </Canvas>
  );
});
