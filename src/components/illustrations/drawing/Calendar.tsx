import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { createCirclePath } from './geometry';
import { Line } from './Line';
import { palette } from './palette';

const DAYS = Array.from({ length: 15 }, (_, index) =>
  createCirclePath({ x: (index % 5) * 18 - 36, y: Math.floor(index / 5) * 19 - 4 }, 4.5),
).join('');

interface CalendarProps {
  transform: string;
  dayColor: string;
}

/** A calendar page, 108 by 100, centred on the origin. */
export function Calendar({ transform, dayColor }: CalendarProps): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-54} y={-44} width={108} height={100} rx={12} fill={palette.paperShade} />
      <Rect x={-54} y={-48} width={108} height={100} rx={12} fill={palette.paper} />
      <Path d="M-54 -22V-36Q-54 -48 -42 -48H42Q54 -48 54 -36V-22Z" fill={palette.green} />
      <Line d="M-28 -54V-40M28 -54V-40" color={palette.sun} width={6} />
      <Path d={DAYS} fill={dayColor} />
    </G>
  );
}
