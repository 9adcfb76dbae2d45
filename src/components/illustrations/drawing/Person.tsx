import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  createCapsulePath,
  createDotsPath,
  createSmoothPath,
  getVertex,
  mirrorPoints,
  parsePoints,
} from './geometry';
import { Line } from './Line';

const HALF_OUTLINE = parsePoints(`
  8.5,48 9.5,62 14,70 26,75.5 38,80 45,89 48,104 51,122 55,141 61,158 66,179 71,196 76,205 78,215
  72,219 66,220 63,210 62,200 54,182 46,163 42,147 37,129 34,116 32,113 30.5,119 29.5,136 27.5,156
  29.5,174 34,194 36,214 35,240 31,267 29,286 30.5,304 29.5,322 24.5,348 21.5,367 23,378 28,388
  26,393 17,394 9.5,392 9,380 10,367 9,346 7,320 8.5,299 7.5,283 5.5,258 3.5,234 2,219`);
const BODY = createSmoothPath([...HALF_OUTLINE, ...mirrorPoints(HALF_OUTLINE).reverse()]);
const FINGERS = [
  '73,203 85,213',
  '76,213 82,229',
  '73,216 77.5,233',
  '70,217 72.5,233',
  '66,216 67,229',
]
  .map(parsePoints)
  .flatMap((finger) => [finger, mirrorPoints(finger)])
  .map((finger) => createCapsulePath(getVertex(finger, 0), getVertex(finger, 1), 2.5, 1.8))
  .join('');
const HEAD =
  'M0 9C12 9 18 17 18 29C22 28 22 39 17 41C15 51 8 58 0 58S-15 51 -17 41C-22 39 -22 28 -18 29C-18 17 -12 9 0 9Z';
const SHORTS =
  'M-31 181Q0 187 31 181C34 192 36.4 205 36.2 219Q18 226 2.6 225Q2 216 0 216T-2.6 225Q-18 226 -36.2 219C-36.4 205 -34 192 -31 181Z';
const VEST =
  'M-24 75L-17 72C-14 94 14 94 17 72L24 75C23 96 26 108 31.4 116C30.5 132 28 146 28 156Q28.4 168 30.6 177Q0 183 -30.6 177Q-28.4 168 -28 156C-28 146 -30.5 132 -31.4 116C-26 108 -23 96 -24 75Z';
const EYES = createDotsPath('-7,34 7,34', 1.5);
const SIDES = {
  front: {
    hair: 'M-19 37C-26 18 -15 4 0 4S26 18 19 37C17 29 13 23 8 19C2 26 -8 27 -15 28Q-18 32 -19 37Z',
    contours:
      'M-4 79L-12 77M4 79L12 77M-23 289Q-19 293 -14 290M23 289Q19 293 14 290M-9 55Q0 62 9 55M-4 47Q0 50 4 47M0.5 37L-1 42H1',
  },
  back: {
    hair: 'M-19 35C-26 18 -15 4 0 4S26 18 19 35C17 45 12 51 0 51S-17 45 -19 35Z',
    contours:
      'M0 96V166M-11 100Q-10 114 -20 119M11 100Q10 114 20 119M-24 287H-13M24 287H13M-46 149Q-49 152 -53 149M46 149Q49 152 53 149M-15 370V383M15 370V383M0 198V214',
  },
};

export interface PersonColors {
  skin: string;
  hair: string;
  clothes: string;
  contour: string;
}

interface PersonProps {
  view: keyof typeof SIDES;
  colors: PersonColors;
}

/** A standing person, 400 units high and centred on x = 0. */
export function Person({ view, colors }: PersonProps): ReactElement {
  const { hair, contours } = SIDES[view];
  return (
    <>
      <Path d={BODY} fill={colors.skin} />
      <Path d={FINGERS + HEAD} fill={colors.skin} />
      <Path d={VEST + SHORTS} fill={colors.clothes} />
      <Path d={view === 'front' ? hair + EYES : hair} fill={colors.hair} />
      <Line d={contours} color={colors.contour} width={1.3} />
    </>
  );
}
