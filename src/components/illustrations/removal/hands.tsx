import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';

const BARE = { base: '#C98F66', shade: '#AC724C', cuff: palette.green };
const GLOVED = { base: '#7DB6D1', shade: '#5896B5', cuff: '#A9D2E4' };

interface HandProps {
  transform?: string;
  isGloved?: boolean;
}

/** A hand that reaches in from the right. Its thumb and index finger meet at the origin. */
export function PinchingHand({ transform, isGloved = false }: HandProps): ReactElement {
  const colors = isGloved ? GLOVED : BARE;
  return (
    <G transform={transform}>
      <Path
        d="M-6 -4C-11 -8 -7 -16 -1 -24C5 -32 11 -40 20 -43C32 -47 46 -50 56 -47C74 -42 92 -29 108 -23L130 -20V25L104 22C92 27 78 34 62 32C50 31 40 27 30 25C18 23 4 20 -3 14C-8 9 -5 2 2 3C12 4 22 7 32 7C43 7 52 1 52 -10C52 -21 41 -29 28 -26C20 -24 14 -15 8 -8C4 -3 -2 -1 -6 -4Z"
        fill={colors.base}
      />
      <Line d="M30 13Q28 17 29 20M20 -37L23 -32M52 4Q58 2 62 -4" color={colors.shade} width={1.4} />
      {!isGloved && (
        <Path
          d="M-1 9Q1 7 11 10Q13 14 10 17Q0 15 -1 9ZM-6 -8Q-6 -13 -2 -18Q2 -17 2 -14Q-2 -7 -6 -8Z"
          fill="#EBC6AC"
        />
      )}
      <Path d="M118 -25L300 -28V42L116 28Z" fill={colors.cuff} />
      <Line d="M129 -23L127 27" color={palette.ink} opacity={0.15} />
    </G>
  );
}

/** The three curled fingers of `PinchingHand`, drawn first so that a tool can lie over them. */
export function CurledFingers({ isGloved = false }: HandProps): ReactElement {
  const colors = isGloved ? GLOVED : BARE;
  return (
    <>
      <Path d="M22 -34H62V16H26C16 12 12 4 14 -6Z" fill={colors.shade} />
      <Line
        d="M38 -25Q28 -14 27 4M49 -18Q41 -9 41 5"
        color={palette.ink}
        opacity={0.18}
        width={1.3}
      />
    </>
  );
}

/** An upright hand with spread fingers, 120 high, with its wrist at the origin. */
export function OpenHand({ transform, isGloved = false }: HandProps): ReactElement {
  const colors = isGloved ? GLOVED : BARE;
  return (
    <G transform={transform}>
      <Path
        d="M-17 30L-16 -2C-20 -10 -28 -16 -33 -25L-48 -48C-52 -56 -43 -61 -37 -55L-25 -41Q-22 -39 -22 -44L-27 -96C-28 -105 -16 -106 -15 -97L-10 -64Q-9 -62 -8 -64L-7 -107C-7 -116 5 -116 5 -107L5 -64Q6 -62 7 -64L13 -100C14 -108 25 -107 24 -98L19 -60Q20 -58 21 -59L31 -82C34 -89 43 -86 41 -78L30 -47C28 -30 26 -14 18 -2L19 30Z"
        fill={colors.base}
      />
      <Line d="M-18 -38Q-4 -30 -3 -12M-8 -48Q8 -42 22 -45" color={colors.shade} width={1.5} />
      <Path d="M-20 12H22L25 60H-23Z" fill={colors.cuff} />
    </G>
  );
}
