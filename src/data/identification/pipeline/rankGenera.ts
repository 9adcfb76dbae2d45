import { GENERA, type Genus } from '../../sightings/contract/genera';
import { createScores, LABELS, type Label, type Scores } from './model';

/** A top score below this value is reported as uncertain. */
const GENUS_THRESHOLD = 0.5;
/** Stricter than `GENUS_THRESHOLD`, because dismissing a real tick is the worst error. */
const NOT_A_TICK_THRESHOLD = 0.8;
/** A top score below this value carries a low-confidence warning. */
const HIGH_CONFIDENCE_THRESHOLD = 0.8;
/** The factor on the odds of a genus that is not established in the user's region. */
const UNESTABLISHED_GENUS_WEIGHT = 0.25;

export type Outcome = 'genus' | 'uncertain' | 'not_a_tick';

export interface RankedGenus {
  genus: Genus;
  score: number;
}

export interface Identification {
  topLabel: Label;
  outcome: Outcome;
  /** The scores after regional weighting. */
  scores: Scores;
  /** All six genera, highest score first. */
  rankedGenera: RankedGenus[];
  isLowConfidence: boolean;
  /** The genera that were weighted down because they are not established in the region. */
  downweightedGenera: Genus[];
}

/** Moves probability between genera only, so a region never makes "not a tick" more likely. */
function downweightGenera(scores: Scores, downweightedGenera: readonly Genus[]): Scores {
  const getWeightedScore = (genus: Genus): number =>
    scores[genus] * (downweightedGenera.includes(genus) ? UNESTABLISHED_GENUS_WEIGHT : 1);
  const total = GENERA.reduce((sum, genus) => sum + scores[genus], 0);
  const weightedTotal = GENERA.reduce((sum, genus) => sum + getWeightedScore(genus), 0);
  const normalization = weightedTotal > 0 ? total / weightedTotal : 1;
  return createScores((label) =>
    label === 'not_a_tick' ? scores[label] : getWeightedScore(label) * normalization,
  );
}

function getOutcome(topLabel: Label, topScore: number): Outcome {
  if (topLabel === 'not_a_tick') {
    return topScore >= NOT_A_TICK_THRESHOLD ? 'not_a_tick' : 'uncertain';
  }
  return topScore >= GENUS_THRESHOLD ? 'genus' : 'uncertain';
}

/** Turns model scores into a result. Without `establishedGenera`, no genus is weighted down. */
export function rankGenera(
  modelScores: Scores,
  establishedGenera: readonly Genus[] = GENERA,
): Identification {
  const downweightedGenera = GENERA.filter((genus) => !establishedGenera.includes(genus));
  const scores = downweightGenera(modelScores, downweightedGenera);
  const topLabel = LABELS.reduce((top, label) => (scores[label] > scores[top] ? label : top));
  return {
    topLabel,
    outcome: getOutcome(topLabel, scores[topLabel]),
    scores,
    rankedGenera: GENERA.map((genus) => ({ genus, score: scores[genus] })).sort(
      (first, second) => second.score - first.score,
    ),
    isLowConfidence: scores[topLabel] < HIGH_CONFIDENCE_THRESHOLD,
    downweightedGenera,
  };
}
