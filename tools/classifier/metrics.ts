import type { Label } from '../../src/data/identification/pipeline/model';
import type { Identification } from '../../src/data/identification/pipeline/rankGenera';
import { GENERA } from '../../src/data/sightings/contract/genera';

const Z_SCORE_95 = 1.96;

export interface Prediction extends Pick<Identification, 'topLabel' | 'outcome'> {
  expectedLabel: Label;
}

export interface Metric {
  name: string;
  count: number;
  total: number;
}

/** Returns the 95% Wilson score interval of the proportion `count` / `total`. */
export function getWilsonInterval(count: number, total: number): [low: number, high: number] {
  const zSquared = Z_SCORE_95 ** 2;
  const centre = (count + zSquared / 2) / (total + zSquared);
  const margin =
    (Z_SCORE_95 * Math.sqrt((count * (total - count)) / total + zSquared / 4)) / (total + zSquared);
  return [Math.max(0, centre - margin), Math.min(1, centre + margin)];
}

function countMatches(
  name: string,
  predictions: Prediction[],
  isMatch: (prediction: Prediction) => boolean,
): Metric {
  return { name, count: predictions.filter(isMatch).length, total: predictions.length };
}

const isCorrect = ({ topLabel, expectedLabel }: Prediction): boolean => topLabel === expectedLabel;
const isShownAsGenus = ({ outcome }: Prediction): boolean => outcome === 'genus';

export function computeMetrics(predictions: Prediction[]): Metric[] {
  const selectLabel = (label: Label): Prediction[] =>
    predictions.filter(({ expectedLabel }) => expectedLabel === label);
  const ticks = GENERA.flatMap(selectLabel);
  return [
    countMatches('Top-1 on ticks', ticks, isCorrect),
    countMatches(
      'Wrong genus shown as confident',
      ticks,
      (tick) => isShownAsGenus(tick) && !isCorrect(tick),
    ),
    countMatches('Tick shown as "not a tick"', ticks, ({ outcome }) => outcome === 'not_a_tick'),
    countMatches('Non-tick shown as a genus', selectLabel('not_a_tick'), isShownAsGenus),
    countMatches('Tick shown as uncertain', ticks, ({ outcome }) => outcome === 'uncertain'),
    ...GENERA.map((genus) => countMatches(`Top-1 on ${genus}`, selectLabel(genus), isCorrect)),
  ];
}

const formatPercentage = (proportion: number): string => `${Math.round(proportion * 100)}%`;

/** Formats `metrics` as a Markdown table. */
export function formatMetrics(metrics: Metric[]): string {
  const rows = metrics.map(({ name, count, total }) => {
    if (total === 0) return [name, 'no photos', '', ''];
    const interval = getWilsonInterval(count, total).map(formatPercentage).join(' to ');
    return [name, `${count} of ${total}`, formatPercentage(count / total), interval];
  });
  return [['Measure', 'Count', 'Rate', '95% interval'], Array(4).fill('---'), ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}
