import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { MouthpartShape } from './appearance';

const RECTANGULAR_BASE = 'M-6 -23V-30Q-6 -32 -4 -32H4Q6 -32 6 -30V-23Z';

/** The base, the right palp, and the y coordinate of the tip of the feeding tube. */
const SHAPES: Record<MouthpartShape, { base: string; palp: string; tipY: number }> = {
  long: {
    base: 'M-5 -23L-6.5 -29L-3 -33H3L6.5 -29L5 -23Z',
    palp: 'M3 -30C1.8 -36 1.4 -42 2.4 -46C6 -46.5 8 -39 5.6 -30Z',
    tipY: -45,
  },
  veryLong: {
    base: RECTANGULAR_BASE,
    palp: 'M2.6 -30C2 -38 1.4 -46 2.2 -51C6.4 -52 6.4 -42 5.4 -30Z',
    tipY: -50,
  },
  short: {
    base: RECTANGULAR_BASE,
    palp: 'M1.8 -31V-38C4 -40.5 8 -38 6.6 -33L5.5 -31Z',
    tipY: -38.5,
  },
  hexagonal: {
    base: 'M-5 -23L-5.5 -26L-10 -29L-5 -32.5H5L10 -29L5.5 -26L5 -23Z',
    palp: 'M1.7 -32V-38.5C4.5 -39.5 6.5 -36 5.5 -32Z',
    tipY: -38.5,
  },
  flared: {
    base: RECTANGULAR_BASE,
    palp: 'M1.7 -31V-39Q3 -40.5 4.6 -39Q7 -35.5 11.5 -33Q10 -31.5 5 -31Z',
    tipY: -39,
  },
};

interface MouthpartsProps {
  shape: MouthpartShape;
  color: string;
}

export function Mouthparts({ shape, color }: MouthpartsProps): ReactElement {
  const { base, palp, tipY } = SHAPES[shape];
  return (
    <>
      <Path
        d={`M-1.5 -31L-1.1 ${tipY + 2}Q0 ${tipY - 2} 1.1 ${tipY + 2}L1.5 -31Z`}
        fill="#9A6B3F"
      />
      <Path d={palp} fill={color} />
      <Path d={palp} fill={color} transform="scale(-1 1)" />
      <Path d={base} fill={color} />
    </>
  );
}
