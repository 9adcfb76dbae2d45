import type { Genus } from '../sightings/contract/genera';
import type { Figure } from './figures';

export const LIFE_STAGES = ['larva', 'nymph', 'adult', 'fed'] as const;

export type LifeStage = (typeof LIFE_STAGES)[number];

const IMMATURE_LENGTHS = { larva: [0.5, 1], nymph: [1, 2] } as const;

/** Typical body lengths in millimetres. `adult` is an unfed female, and `fed` an engorged one. */
export const BODY_LENGTHS: Record<Genus, Record<LifeStage, Figure>> = {
  Ixodes: { larva: 0.5, nymph: 1, adult: [3, 4], fed: 11 },
  Dermacentor: { ...IMMATURE_LENGTHS, adult: [4, 5], fed: [10, 16] },
  Amblyomma: { ...IMMATURE_LENGTHS, adult: [3, 7], fed: [12, 25] },
  Rhipicephalus: { ...IMMATURE_LENGTHS, adult: [3, 4.5], fed: 12 },
  Haemaphysalis: { ...IMMATURE_LENGTHS, adult: 3, fed: 9 },
  Hyalomma: { ...IMMATURE_LENGTHS, adult: [5, 6], fed: 20 },
};

/** Phones have about 160 density-independent points to the inch. */
const POINTS_PER_MILLIMETRE = 160 / 25.4;

/** Returns the on-screen length, in points, that shows the middle of the stage's range at true scale. */
export function getTrueScaleLength(genus: Genus, stage: LifeStage): number {
  const length = BODY_LENGTHS[genus][stage];
  const millimetres = typeof length === 'number' ? length : (length[0] + length[1]) / 2;
  return millimetres * POINTS_PER_MILLIMETRE;
}
