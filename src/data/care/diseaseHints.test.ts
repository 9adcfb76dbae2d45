import { REGIONS } from '../regions/regions';
import { getDiseaseHints } from './diseaseHints';

test('a bite in Japan names SFTS', () => {
  expect(getDiseaseHints('JP').mainIds).toContain('sfts');
});

test('a bite in the US names the diseases of each US region', () => {
  expect(getDiseaseHints('US').mainIds).toEqual(expect.arrayContaining(['lyme', 'rmsf']));
});

test('no disease is listed twice', () => {
  const { mainIds, rareIds } = getDiseaseHints('US');

  expect(new Set([...mainIds, ...rareIds]).size).toBe(mainIds.length + rareIds.length);
});

test('an uncovered country gets the general list', () => {
  expect(getDiseaseHints(null).mainIds).toEqual(REGIONS.general.diseaseIds);
});
