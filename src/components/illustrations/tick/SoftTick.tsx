import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createCirclePath } from '../drawing/geometry';
import { Line } from '../drawing/Line';
import { Legs } from './Legs';

const LEG_APPEARANCE = { legColor: '#A0835A', legScale: 0.9 };
const GOLDEN_ANGLE = 2.39996;
const GRANULE_COUNT = 90;
const GRANULES = Array.from({ length: GRANULE_COUNT }, (_, index) => {
  const distance = Math.sqrt((index + 0.5) / GRANULE_COUNT);
  const angle = index * GOLDEN_ANGLE;
  const center = { x: Math.cos(angle) * distance * 19, y: 5 + Math.sin(angle) * distance * 29 };
  return createCirclePath(center, 0.8);
}).join('');

/** A soft tick from above: leathery, with no shield, and with the mouthparts hidden underneath. */
export function SoftTick({ legPairCount }: { legPairCount?: 3 | 4 }): ReactElement {
  return (
    <>
      <Legs appearance={LEG_APPEARANCE} pairCount={legPairCount} />
      <Path
        d="M0 -31C6 -31 8 -27 13 -23C21 -16 22 -6 22 4C25 24 17 37 0 37S-25 24 -22 4C-22 -6 -21 -16 -13 -23C-8 -27 -6 -31 0 -31Z"
        fill="#86745D"
      />
      <Path d={GRANULES} fill="#B5A488" />
      <Line
        d="M-6 -15Q0 -19 6 -15M-12 -6Q-8 0 -12 7M12 -6Q8 0 12 7M-11 17Q-7 21 -8 27M11 17Q7 21 8 27M0 15V28M-3 2H3"
        color="#5C4C3A"
        opacity={0.7}
      />
    </>
  );
}
