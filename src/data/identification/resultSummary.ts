import type { IdentifiedTick } from '../bites/bitesSlice';
import type { Analysis } from './analysis';
import type { Label } from './pipeline/model';
import type { Identification } from './pipeline/rankGenera';

const LISTED_GENUS_COUNT = 3;
const MAXIMUM_PERCENT = 99;

export interface ScoreRow {
  label: Label;
  percent: number;
}

/** Rounds down, so that an uncertain score never reads 50%, and never claims 100%. */
function getDisplayedPercent(score: number): number {
  return Math.min(Math.floor(score * 100), MAXIMUM_PERCENT);
}

/** Lists the top three genera, after "not a tick" when that has the highest score. */
export function listScoreRows({ topLabel, rankedGenera, scores }: Identification): ScoreRow[] {
  const genera = rankedGenera.slice(0, LISTED_GENUS_COUNT).map(({ genus }) => genus);
  const labels: Label[] = topLabel === 'not_a_tick' ? [topLabel, ...genera] : genera;
  return labels.map((label) => ({ label, percent: getDisplayedPercent(scores[label]) }));
}

/** An uncertain or negative result gives its photo to the bite, but no genus. */
export function toIdentifiedTick({ identification, photo }: Analysis): IdentifiedTick {
  if (identification.outcome !== 'genus') return { photo, genus: null, genusConfidence: null };
  const { genus, score } = identification.rankedGenera[0]!;
  return { photo, genus, genusConfidence: getDisplayedPercent(score) / 100 };
}
