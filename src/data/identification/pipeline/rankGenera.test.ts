import { createScores } from './model';
import { rankGenera } from './rankGenera';

const toScores = (values) => createScores((label) => values[label] ?? 0);

test('orders the genera by score', () => {
  const { rankedGenera } = rankGenera(toScores({ Ixodes: 0.1, Hyalomma: 0.6, Amblyomma: 0.3 }));

  expect(rankedGenera.slice(0, 3).map(({ genus }) => genus)).toEqual([
    'Hyalomma',
    'Amblyomma',
    'Ixodes',
  ]);
});

test.each([
  ['genus', { Ixodes: 0.5, Dermacentor: 0.3, not_a_tick: 0.2 }],
  ['uncertain', { Ixodes: 0.49, Dermacentor: 0.31, not_a_tick: 0.2 }],
  ['uncertain', { Ixodes: 0.3, not_a_tick: 0.7 }],
  ['not_a_tick', { Ixodes: 0.1, not_a_tick: 0.9 }],
  ['not_a_tick', { not_a_tick: 1 }],
])('reports %s for %j', (expectedOutcome, values) => {
  expect(rankGenera(toScores(values)).outcome).toBe(expectedOutcome);
});

test.each([
  [0.6, true],
  [0.9, false],
])('sets isLowConfidence for a top score of %d to %s', (score, expected) => {
  expect(rankGenera(toScores({ Ixodes: score, Hyalomma: 1 - score })).isLowConfidence).toBe(
    expected,
  );
});

describe('in a region', () => {
  const establishedGenera = ['Ixodes', 'Dermacentor', 'Rhipicephalus', 'Haemaphysalis'] as const;
  const rankInRegion = (values) => rankGenera(toScores(values), establishedGenera);

  test('prefers an established genus when the scores are close', () => {
    expect(rankInRegion({ Amblyomma: 0.55, Ixodes: 0.45 }).topLabel).toBe('Ixodes');
  });

  test('keeps a clear result for a genus that is not established', () => {
    expect(rankInRegion({ Amblyomma: 0.95, Ixodes: 0.05 }).topLabel).toBe('Amblyomma');
  });

  test('leaves the score of not_a_tick unchanged', () => {
    expect(rankInRegion({ Amblyomma: 0.6, not_a_tick: 0.4 }).scores.not_a_tick).toBe(0.4);
  });

  test('lists the genera that were weighted down', () => {
    expect(rankInRegion({ Ixodes: 1 }).downweightedGenera).toEqual(['Amblyomma', 'Hyalomma']);
  });
});
