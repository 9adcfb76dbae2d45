import type { ReactElement } from 'react';
import { Circle, ClipPath, Defs, G } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { useSvgId } from '../drawing/useSvgId';
import type { TickAppearance } from './appearance';
import { HardTick } from './HardTick';

export const LENS_VIEW_BOX = '-64 -64 128 128';

/** The point of the tick at the centre of the lens, and the magnification there. */
export interface LensFocus {
  x: number;
  y: number;
  zoom: number;
}

export const FIELD_MARK_FOCUS = {
  shield: { x: 0, y: -9, zoom: 2.1 },
  mouthparts: { x: 0, y: -33, zoom: 2.8 },
  rearEdge: { x: 0, y: 26, zoom: 2.4 },
  legs: { x: 28, y: -6, zoom: 1.45 },
} satisfies Record<string, LensFocus>;

interface LensProps {
  appearance: TickAppearance;
  focus: LensFocus;
}

/** A part of a tick, magnified in a circle that fills `LENS_VIEW_BOX`. */
export function Lens({ appearance, focus }: LensProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useSvgId();
  return (
    <>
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
      <Circle r={62} fill="none" stroke="#CDBF9C" strokeWidth={2} />
    </>
  );
}
