import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createDotsPath } from '../drawing/geometry';
import { Line } from '../drawing/Line';
import type { Ornament, TickAppearance } from './appearance';

export const ORNAMENT_COLOR = '#E6D9BC';

const OUTLINES = {
  oval: 'M-7 -27Q0 -23 7 -27C11 -24 14 -17 14 -10C14 0 7 6.5 0 6.5S-14 0 -14 -10C-14 -17 -11 -24 -7 -27Z',
  angular:
    'M-7 -27Q0 -23 7 -27C12 -24 16 -18 15.5 -12C14 -5 6 6 0 6S-14 -5 -15.5 -12C-16 -18 -12 -24 -7 -27Z',
};
const ENAMEL =
  'M-8 -23C-14 -14 -13 -2 -5 3Q0 6 5 3C13 -2 14 -14 8 -23C6 -20 7 -15 4.5 -11C3.5 -14 3.5 -19 0 -20C-3.5 -19 -3.5 -14 -4.5 -11C-7 -15 -6 -20 -8 -23Z';
const ORNAMENTS: Record<Ornament, string> = {
  marbled: ENAMEL,
  collar:
    'M-8 -23C-14 -14 -13 -2 -5 3Q0 6 5 3C13 -2 14 -14 8 -23C6 -18 8 -11 4.5 -6Q0 -1 -4.5 -6C-8 -11 -6 -18 -8 -23Z',
  spot: 'M0 -5C3 -5 5 -3 4.5 -0.5C4 2.5 2 4.5 0 4.5S-4 2.5 -4.5 -0.5C-5 -3 -3 -5 0 -5Z',
  streaked:
    'M-9 -22C-14 -16 -12 -10 -8 -5Q-6 -13 -9 -22ZM9 -22C14 -16 12 -10 8 -5Q6 -13 9 -22ZM0 -19C3 -15 1.5 -9 5.5 -3Q3 4 0 4T-5.5 -3C-1.5 -9 -3 -15 0 -19Z',
};
const MARBLING =
  'M-11.5 -14Q-8.5 -14 -8 -10Q-9 -7 -11.5 -7ZM11.5 -14Q8.5 -14 8 -10Q9 -7 11.5 -7ZM-5.5 -14Q-6.5 -8 -4.5 -5Q-5.5 -2 -3 -1Q-2 -5 -3 -8L-3.5 -13ZM5.5 -14Q6.5 -8 4.5 -5Q5.5 -2 3 -1Q2 -5 3 -8L3.5 -13Z';
const PITS = createDotsPath(
  '0.4,-16 -1,-12 1,-9 -0.4,-5 0.8,-1 -1.2,2.4 3.4,2 -5.4,0.6 -8,-3.4 7.4,-2.6 9,-5.4 -8.6,-17 8.8,-16.4 -7,-7 6.8,-8.6',
  0.5,
);
const EYES = createDotsPath('-13.2,-13 13.2,-13', 1.1);

/** The shield of a female, nymph or larva, which covers only the front of the back. */
export function Shield({ appearance }: { appearance: TickAppearance }): ReactElement {
  const { shieldShape, shieldColor, ornament, ornamentColor = ORNAMENT_COLOR } = appearance;
  return (
    <>
      <Path d={OUTLINES[shieldShape]} fill={shieldColor} />
      {ornament && <Path d={ORNAMENTS[ornament]} fill={ornamentColor} />}
      {ornament === 'marbled' && (
        <>
          <Path d={MARBLING} fill={appearance.legColor} />
          <Path d={PITS} fill={shieldColor} />
        </>
      )}
      {(!ornament || ornament === 'spot') && (
        <Line d="M-7 -19Q-10.5 -13 -9 -7" color="#FFFFFF" opacity={0.22} width={2} />
      )}
      {appearance.hasEyes && <Path d={EYES} fill="#C79B62" opacity={0.5} />}
    </>
  );
}
