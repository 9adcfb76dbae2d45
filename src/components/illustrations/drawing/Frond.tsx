import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createFrondPath } from './createFrondPath';

const LOBED_PATH = createFrondPath({ bend: 0.95, pairCount: 14, lobeCount: 10 });
const SMOOTH_PATH = createFrondPath({ bend: 0.6, pairCount: 10, lobeCount: 1 });
/** Below this length, lobes are too small to see. */
const MINIMUM_LOBED_LENGTH = 90;

interface FrondProps {
  x: number;
  y: number;
  length: number;
  /** Degrees from vertical. The frond arches towards the side that it leans to. */
  lean: number;
  color: string;
}

export function Frond({ x, y, length, lean, color }: FrondProps): ReactElement {
  const scale = length / 100;
  return (
    <Path
      d={length < MINIMUM_LOBED_LENGTH ? SMOOTH_PATH : LOBED_PATH}
      fill={color}
      transform={`translate(${x} ${y}) rotate(${lean}) scale(${lean < 0 ? -scale : scale} ${scale})`}
    />
  );
}
