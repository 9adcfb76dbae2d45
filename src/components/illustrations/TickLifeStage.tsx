import { memo, type ReactElement } from 'react';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import {
  getImmatureAppearance,
  getTickAppearance,
  type IllustratedGenus,
  type TickAppearance,
} from './tick/appearance';
import { FED_COLOR, getBodyLength, HardTick, TICK_VIEW_BOX } from './tick/HardTick';
import { SoftTick } from './tick/SoftTick';

export type LifeStage = 'larva' | 'nymph' | 'male' | 'female' | 'fed';

const MALE_RIM_COLOR = '#85593A';
const UNFED_CANVAS_RATIO = 2;
const FED_CANVAS_RATIO = 1.25;
const FED_EXTENT = getBodyLength(1) * FED_CANVAS_RATIO;
const FED_VIEW_BOX = `${-FED_EXTENT / 2} -66 ${FED_EXTENT} ${FED_EXTENT}`;

function getStageAppearance(adult: TickAppearance, stage: LifeStage): TickAppearance {
  if (stage === 'larva' || stage === 'nymph')
    return getImmatureAppearance(adult, stage === 'larva');
  if (stage === 'male') return { ...adult, bodyColor: MALE_RIM_COLOR };
  return stage === 'fed' ? { ...adult, bodyColor: FED_COLOR } : adult;
}

interface TickLifeStageProps extends IllustrationProps {
  genus: IllustratedGenus;
  speciesId?: string;
  stage: LifeStage;
  /** In points, without mouthparts. The canvas is a square of 2 body lengths, or 1.25 when fed. */
  bodyLength: number;
}

export const TickLifeStage = memo(function TickLifeStage({
  genus,
  speciesId,
  stage,
  bodyLength,
  label,
}: TickLifeStageProps): ReactElement {
  const legPairCount = stage === 'larva' ? 3 : 4;
  const isEngorged = stage === 'fed' && genus !== 'Ornithodoros';
  const size = bodyLength * (isEngorged ? FED_CANVAS_RATIO : UNFED_CANVAS_RATIO);
  const viewBox = isEngorged ? FED_VIEW_BOX : TICK_VIEW_BOX;
  return (
    <Canvas width={size} height={size} viewBox={viewBox} label={label}>
      {genus === 'Ornithodoros' ? (
        <SoftTick legPairCount={legPairCount} />
      ) : (
        <HardTick
          appearance={getStageAppearance(getTickAppearance(genus, speciesId), stage)}
          isMale={stage === 'male'}
          legPairCount={legPairCount}
          engorgement={isEngorged ? 1 : 0}
        />
      )}
    </Canvas>
  );
});
