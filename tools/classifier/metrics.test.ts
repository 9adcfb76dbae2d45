import { computeMetrics, formatMetrics, getWilsonInterval } from './metrics';

test('computes the Wilson interval of 8 in 10', () => {
  const [low, high] = getWilsonInterval(8, 10);

  expect(low).toBeCloseTo(0.4902, 3);
  expect(high).toBeCloseTo(0.9433, 3);
});

test('counts each kind of error against its own population', () => {
  const metrics = computeMetrics([
    { expectedLabel: 'Ixodes', topLabel: 'Ixodes', outcome: 'uncertain' },
    { expectedLabel: 'Ixodes', topLabel: 'Hyalomma', outcome: 'genus' },
    { expectedLabel: 'Ixodes', topLabel: 'Hyalomma', outcome: 'uncertain' },
    { expectedLabel: 'Amblyomma', topLabel: 'not_a_tick', outcome: 'not_a_tick' },
    { expectedLabel: 'not_a_tick', topLabel: 'Ixodes', outcome: 'genus' },
    { expectedLabel: 'not_a_tick', topLabel: 'Ixodes', outcome: 'uncertain' },
  ]);

  expect(metrics.slice(0, 4)).toEqual([
    { name: 'Top-1 on ticks', count: 1, total: 4 },
    { name: 'Wrong genus shown as confident', count: 1, total: 4 },
    { name: 'Tick shown as "not a tick"', count: 1, total: 4 },
    { name: 'Non-tick shown as a genus', count: 1, total: 2 },
  ]);
});

test('prints no rate for a genus without photos', () => {
  expect(formatMetrics([{ name: 'Hyalomma', count: 0, total: 0 }])).toContain(
    '| Hyalomma | no photos |  |  |',
  );
});
