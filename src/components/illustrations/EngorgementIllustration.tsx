import { memo, type ReactElement } from 'react';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { getTickAppearance } from './tick/appearance';
import { FED_COLOR, HardTick } from './tick/HardTick';

const ADULT = getTickAppearance('Ixodes');

/** The view box widens more slowly than the body grows, so a flat tick is legible and smallest. */
const LEVELS = {
  flat: { engorgement: 0, bodyColor: ADULT.bodyColor, viewBox: '-80 -85 160 160' },
  slightlySwollen: { engorgement: 0.22, bodyColor: '#B07A50', viewBox: '-86 -84 172 172' },
  swollen: { engorgement: 0.56, bodyColor: '#A39478', viewBox: '-96 -75 192 192' },
  full: { engorgement: 1, bodyColor: FED_COLOR, viewBox: '-108 -63 216 216' },
};

interface EngorgementIllustrationProps extends IllustrationProps {
  level: keyof typeof LEVELS;
  size: number;
}

export const EngorgementIllustration = memo(function EngorgementIllustration({
  level,
  size,
  label,
}: EngorgementIllustrationProps): ReactElement {
  const { engorgement, bodyColor, viewBox } = LEVELS[level];
  return (
    <Canvas width={size} height={size} viewBox={viewBox} label={label}>
      <HardTick appearance={{ ...ADULT, bodyColor }} engorgement={engorgement} />
    </Canvas>
  );
});
