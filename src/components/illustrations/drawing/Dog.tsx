import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Line } from './Line';

export interface DogColors {
  coat: string;
  shade: string;
  chest: string;
}

export const GOLDEN_COAT: DogColors = { coat: '#DDAE6B', shade: '#B9833F', chest: '#F1D7A6' };

const FEATURE_COLOR = '#33241B';
const BODY =
  'M76 20C92 19 101 30 104 44C108 62 116 82 138 88C166 94 204 88 228 90C238 91 246 93 252 94C274 92 290 72 294 42C295 36 301 36 303 42C309 76 288 106 259 110C262 126 258 144 260 158C261 170 270 176 275 184C277 196 275 208 276 220Q276 227 269 227H254C247 227 248 217 259 214C261 206 261 198 259 191C244 182 226 168 219 142C200 142 186 156 160 159C144 161 130 160 118 157C115 176 112 196 112 219Q112 227 105 227H88C80 227 82 216 94 214C96 192 93 170 89 150C76 138 72 120 74 102C75 92 72 83 66 77C54 77 38 78 28 72C20 68 15 60 16 52C17 46 24 45 32 44L48 41C52 28 62 21 76 20Z';
const FAR_LEGS =
  'M112 148H138C136 172 133 196 134 218Q134 225 128 225H115L117 212C118 192 116 170 112 148ZM206 138H240L244 188C241 200 239 210 239 219Q239 225 233 225H217C210 225 212 215 223 213L226 190C214 178 206 160 206 138Z';

export function DogEar({ color }: { color: string }): ReactElement {
  return (
    <Path
      d="M78 27C90 21 101 32 104 50C106 64 101 78 93 78C84 78 78 64 76 50C75 40 73 31 78 27Z"
      fill={color}
    />
  );
}

/** A dog in side view, facing left, in a 320 by 240 box. */
export function Dog({ colors }: { colors: DogColors }): ReactElement {
  return (
    <>
      <Path d={FAR_LEGS} fill={colors.shade} />
      <Path d={BODY} fill={colors.coat} />
      <Path d="M74 102C72 120 76 138 89 150C87 136 98 120 92 100Z" fill={colors.chest} />
      <Line
        d="M118 157Q124 140 120 124M219 142Q216 128 224 116M91 221V226M98 221V226M257 221V226M264 221V226"
        color={colors.shade}
        width={1.8}
      />
      <Path d="M73 89Q96 90 111 65L116 73Q100 99 74.5 98Z" fill="#2F6B4A" />
      <Circle cx={82} cy={102} r={5} fill="#F0C463" />
      <DogEar color={colors.shade} />
      <Path d="M34 67Q32 82 41 82T48 67Z" fill="#DE8479" />
      <Line d="M23 64Q40 71 54 63Q57 61 58 58" color={FEATURE_COLOR} width={1.8} />
      <Path d="M15 49Q16 44 24 44.5Q29 46 26 52Q22 58 17 56Q14 54 15 49Z" fill={FEATURE_COLOR} />
      <Circle cx={60} cy={42} r={3.6} fill={FEATURE_COLOR} />
      <Circle cx={59} cy={40.8} r={1.1} fill="#FFFFFF" />
    </>
  );
}
