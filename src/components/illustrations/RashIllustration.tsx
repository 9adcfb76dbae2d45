import { memo, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { createCirclePath, createSmoothPath, parsePoints } from './drawing/geometry';
import { useSvgId } from './drawing/useSvgId';

export type RashPattern = 'reaction' | 'ring' | 'patch' | 'spots' | 'scab';
export type SkinTone = 'light' | 'medium' | 'dark';

/** On darker skin a rash is duskier and has less contrast, like a bruise. */
const TONES: Record<SkinTone, { skin: string; rash: string; mark: string }> = {
  light: { skin: '#F2D5C0', rash: '#D9625F', mark: '#A5363E' },
  medium: { skin: '#C7936A', rash: '#A8463E', mark: '#78292C' },
  dark: { skin: '#744B33', rash: '#54222C', mark: '#37161E' },
};

/** The radius of the redness, and its [offset, opacity] profile from the centre outwards. */
// prettier-ignore
const REDNESS = {
  reaction: { radius: 16, profile: [[0, 0.9], [0.45, 0.65], [1, 0]] },
  ring: { radius: 52, profile: [[0, 0.85], [0.2, 0.7], [0.36, 0.16], [0.58, 0.18], [0.78, 0.72], [0.88, 0.66], [1, 0]] },
  patch: { radius: 50, profile: [[0, 0.82], [0.4, 0.68], [0.84, 0.62], [1, 0]] },
  spots: { radius: 60, profile: [[0, 0.1], [1, 0]] },
  scab: { radius: 28, profile: [[0, 0.9], [0.5, 0.75], [1, 0]] },
} as const;

const GOLDEN_ANGLE = 2.39996;
const SPOT_COUNT = 64;

function createSpotsPath(scale: number): string {
  return Array.from({ length: SPOT_COUNT }, (_, index) => {
    const distance = Math.sqrt((index + 0.5) / SPOT_COUNT);
    const angle = index * GOLDEN_ANGLE + 0.35 * Math.sin(index * 7);
    const center = { x: Math.cos(angle) * distance * 70, y: Math.sin(angle) * distance * 50 };
    return createCirclePath(center, scale * (1 + ((index * 7) % 5) * 0.3));
  }).join('');
}

const SPOTS = createSpotsPath(1);
const SPOT_HALOS = createSpotsPath(1.9);
const SCAB = createSmoothPath(parsePoints('-9,-2 -6,-7 0,-7.5 5,-8 9,-2 8,4 3,7.5 -3,7 -8,5'));

interface RashIllustrationProps extends IllustrationProps {
  pattern: RashPattern;
  skinTone: SkinTone;
  width: number;
}

/** A 4:3 area of skin. */
export const RashIllustration = memo(function RashIllustration({
  pattern,
  skinTone,
  width,
  label,
}: RashIllustrationProps): ReactElement {
  const { skin, rash, mark } = TONES[skinTone];
  const { radius, profile } = REDNESS[pattern];
  const gradientId = useSvgId();
  const redness = { fill: `url(#${gradientId})`, rx: radius * 1.16, ry: radius * 0.96 };
  return (
    <Canvas width={width} height={width * 0.75} viewBox="-80 -60 160 120" label={label}>
      <Defs>
        <RadialGradient id={gradientId}>
          {profile.map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={rash} stopOpacity={opacity * 0.7} />
          ))}
        </RadialGradient>
      </Defs>
      <Rect x={-80} y={-60} width={160} height={120} rx={16} fill={skin} />
      {/* Two offset ellipses make the edge uneven. */}
      <Ellipse {...redness} transform="rotate(-24)" />
      <Ellipse {...redness} transform="translate(1.5 1) rotate(8) scale(0.97)" />
      {pattern === 'spots' ? (
        <>
          <Path d={SPOT_HALOS} fill={rash} opacity={0.35} />
          <Path d={SPOTS} fill={mark} opacity={0.75} />
        </>
      ) : (
        <Circle r={1.6} fill={mark} />
      )}
      {pattern === 'scab' && <Path d={SCAB} fill="#231513" stroke="#C9A27C" strokeWidth={1.2} />}
    </Canvas>
  );
});
