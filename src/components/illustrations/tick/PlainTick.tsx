import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { getTickAppearance } from './appearance';
import { HardTick } from './HardTick';

const APPEARANCE = getTickAppearance('Ixodes');

/** The tick that appears in scenes where the genus does not matter. */
export function PlainTick({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <HardTick appearance={APPEARANCE} />
    </G>
  );
}
