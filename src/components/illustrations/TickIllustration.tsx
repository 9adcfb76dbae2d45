import { memo, type ReactElement } from 'react';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { getTickAppearance, type IllustratedGenus } from './tick/appearance';
import { HardTick, TICK_VIEW_BOX } from './tick/HardTick';
import { SoftTick } from './tick/SoftTick';

interface TickIllustrationProps extends IllustrationProps {
  genus: IllustratedGenus;
  /** A kebab-case Latin name. A species without a variant of its own is drawn as its genus. */
  speciesId?: string;
  size: number;
}

/** An unfed adult female. Place it on `colors.illustrationBackground`. */
export const TickIllustration = memo(function TickIllustration({
  genus,
  speciesId,
  size,
  label,
}: TickIllustrationProps): ReactElement {
  return (
    <Canvas width={size} height={size} viewBox={TICK_VIEW_BOX} label={label}>
      {genus === 'Ornithodoros' ? (
        <SoftTick />
      ) : (
        <HardTick appearance={getTickAppearance(genus, speciesId)} />
      )}
    </Canvas>
  );
});
