import type { Bite, Observation } from '../bites/bite';
import { isInWatch } from '../bites/watch';

export type Measurement = Observation & { widthMillimetres: number };

export interface Growth {
  earlier: Measurement;
  later: Measurement;
}

/**
 * `question` asks whether to record expanding redness. `advice` says to seek care, where there is
 * no such symptom to record: on a pet, or outside the watch. `confirmed` follows a recorded one.
 */
export type GrowthPrompt = Growth & { kind: 'question' | 'advice' | 'confirmed' };

/** A smaller difference comes from switching between centimetres and inches. */
const MIN_CHANGE_MILLIMETRES = 1;

export function isMeasurement(observation: Observation): observation is Measurement {
  return observation.widthMillimetres !== null;
}

/** Returns the latest change in width, if it was an increase. `observations` is oldest first. */
export function findGrowth(observations: Observation[]): Growth | null {
  let growth: Growth | null = null;
  let earlier: Measurement | undefined;
  for (const later of observations.filter(isMeasurement)) {
    if (earlier) {
      const change = later.widthMillimetres - earlier.widthMillimetres;
      if (change >= MIN_CHANGE_MILLIMETRES) growth = { earlier, later };
      if (change <= -MIN_CHANGE_MILLIMETRES) growth = null;
    }
    earlier = later;
  }
  return growth;
}

export function getGrowthPrompt(bite: Bite): GrowthPrompt | null {
  const growth = findGrowth(bite.observations);
  if (!growth) return null;
  const { date, isGrowthDismissed } = growth.later;
  const isConfirmed = bite.checks.some(
    (check) => check.date >= date && check.symptoms.includes('expandingRedness'),
  );
  if (isConfirmed) return { ...growth, kind: 'confirmed' };
  if (isGrowthDismissed) return null;
  const isRecordable = bite.subject.kind !== 'pet' && isInWatch(bite, date);
  return { ...growth, kind: isRecordable ? 'question' : 'advice' };
}
