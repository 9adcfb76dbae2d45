import { createScores } from './pipeline/model';
import { rankGenera } from './pipeline/rankGenera';
import { listScoreRows, toIdentifiedTick } from './resultSummary';

const photo = { format: 'jpeg', base64: '' };
const rankScores = (scores) => rankGenera(createScores((label) => scores[label] ?? 0));

test('a score just below the threshold does not read 50%', () => {
  const [row] = listScoreRows(rankScores({ Ixodes: 0.499, Dermacentor: 0.3, Hyalomma: 0.201 }));

  expect(row).toEqual({ label: 'Ixodes', percent: 49 });
});

test('no score reads 100%', () => {
  expect(listScoreRows(rankScores({ Ixodes: 1 }))[0].percent).toBe(99);
});

test('"not a tick" precedes the three genera when it scores highest', () => {
  const rows = listScoreRows(
    rankScores({ not_a_tick: 0.6, Hyalomma: 0.25, Ixodes: 0.1, Amblyomma: 0.05 }),
  );

  expect(rows.map(({ label }) => label)).toEqual(['not_a_tick', 'Hyalomma', 'Ixodes', 'Amblyomma']);
});

test('an uncertain result gives a bite its photo but no genus', () => {
  const identification = rankScores({ Ixodes: 0.4, Dermacentor: 0.3, not_a_tick: 0.3 });

  expect(toIdentifiedTick({ identification, photo })).toEqual({
    photo,
    genus: null,
    genusConfidence: null,
  });
});
