import { memo, type ReactElement } from 'react';
import type { Genus } from '../../data/sightings/contract/genera';
import { Canvas } from './drawing/Canvas';
import { getTickAppearance } from './tick/appearance';
import { FIELD_MARK_FOCUS, Lens, LENS_VIEW_BOX } from './tick/Lens';

interface FieldMarkIllustrationProps {
  genus: Genus;
  speciesId?: string;
  mark: keyof typeof FIELD_MARK_FOCUS;
  size: number;
}

/** One field mark of a species, as seen through a round lens. */
export const FieldMarkIllustration = memo(function FieldMarkIllustration({
  genus,
  speciesId,
  mark,
  size,
}: FieldMarkIllustrationProps): ReactElement {
  return (
    <Canvas width={size} height={size} viewBox={LENS_VIEW_BOX}>
      <Lens appearance={getTickAppearance(genus, speciesId)} focus={FIELD_MARK_FOCUS[mark]} />
    </Canvas>
  );
});
