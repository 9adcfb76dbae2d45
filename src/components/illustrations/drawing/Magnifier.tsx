import type { ReactElement, ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { Line } from './Line';
import { palette } from './palette';

interface MagnifierProps {
  transform: string;
  lensColor?: string;
  /** Drawn on the lens, which has a radius of 36 around the origin. */
  children: ReactNode;
}

export function Magnifier({
  transform,
  lensColor = palette.paper,
  children,
}: MagnifierProps): ReactElement {
  return (
    <G transform={transform}>
      <Line d="M26 26L38 38" color={palette.green} width={6} />
      <Line d="M38 38L60 60" color={palette.wood} width={11} />
      <Circle r={37} fill={lensColor} />
      {children}
      <Circle r={37} fill="none" stroke={palette.green} strokeWidth={6} />
    </G>
  );
}
