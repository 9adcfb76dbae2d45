import { memo, type ReactElement } from 'react';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { Line } from './drawing/Line';
import { palette } from './drawing/palette';
import { getTickAppearance, type TickAppearance } from './tick/appearance';
import { FIELD_MARK_FOCUS, Lens, LENS_VIEW_BOX, type LensFocus } from './tick/Lens';

const RULER = 'M46 -30V30M46 -30H38M46 -15H41M46 0H38M46 15H41M46 30H38';

interface Detail {
  appearance: TickAppearance;
  focus: LensFocus;
  hasRuler?: boolean;
}

const PLAIN_TICK = getTickAppearance('Ixodes');

const DETAILS = {
  shieldPlain: { appearance: PLAIN_TICK, focus: FIELD_MARK_FOCUS.shield },
  shieldMarbled: { appearance: getTickAppearance('Dermacentor'), focus: FIELD_MARK_FOCUS.shield },
  shieldSpot: {
    appearance: getTickAppearance('Amblyomma', 'amblyomma-americanum'),
    focus: FIELD_MARK_FOCUS.shield,
  },
  mouthpartsLong: { appearance: PLAIN_TICK, focus: FIELD_MARK_FOCUS.mouthparts },
  mouthpartsShort: {
    appearance: getTickAppearance('Rhipicephalus'),
    focus: FIELD_MARK_FOCUS.mouthparts,
  },
  mouthpartsFlared: {
    appearance: getTickAppearance('Haemaphysalis'),
    focus: FIELD_MARK_FOCUS.mouthparts,
  },
  legsPlain: { appearance: PLAIN_TICK, focus: FIELD_MARK_FOCUS.legs },
  legsBanded: { appearance: getTickAppearance('Hyalomma'), focus: FIELD_MARK_FOCUS.legs },
  sizeSmall: { appearance: PLAIN_TICK, focus: { x: 14, y: -5, zoom: 0.4 }, hasRuler: true },
  sizeLarge: { appearance: PLAIN_TICK, focus: { x: 12, y: -5, zoom: 0.76 }, hasRuler: true },
} satisfies Record<string, Detail>;

export type KeyFeature = keyof typeof DETAILS;

interface KeyIllustrationProps extends IllustrationProps {
  feature: KeyFeature;
  size: number;
}

/** One field mark, as seen through a round lens. */
export const KeyIllustration = memo(function KeyIllustration({
  feature,
  size,
  label,
}: KeyIllustrationProps): ReactElement {
  const { appearance, focus, hasRuler }: Detail = DETAILS[feature];
  return (
    <Canvas width={size} height={size} viewBox={LENS_VIEW_BOX} label={label}>
      <Lens appearance={appearance} focus={focus} />
      {hasRuler && <Line d={RULER} color={palette.forest} />}
    </Canvas>
  );
});
