import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface LineProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
  dashes?: string;
}

/** An unfilled path with round caps and joins. */
export function Line({ d, color, width = 2, opacity, dashes }: LineProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
