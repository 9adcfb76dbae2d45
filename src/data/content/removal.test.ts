import { COUNTRY_CODES } from '../regions/countries';
import { getAftercareIds, getAvoidIds, getRemovalMethodId, REMOVAL_STEP_IDS } from './removal';

test.each([
  ['DE', 'tweezers'],
  ['NZ', 'tweezers'],
  [null, 'tweezers'],
  ['AU', 'freeze'],
  ['FR', 'hook'],
  ['CZ', 'disinfectFirst'],
  ['TR', 'gloves'],
  ['JP', 'clinic'],
  ['KR', 'clinicOrTweezers'],
  ['PT', 'clinicOrTweezers'],
] as const)('the method in %s is %s', (country, expected) => {
  expect(getRemovalMethodId(country)).toBe(expected);
});

test('freezing has no step with tweezers and warns against them', () => {
  expect(REMOVAL_STEP_IDS.freeze).toEqual(['freeze', 'drop', 'cream', 'note']);
  expect(getAvoidIds('freeze')).toContain('tweezers');
});

test('only the Netherlands, the US and Canada mention asking for a preventive antibiotic', () => {
  const countries = COUNTRY_CODES.filter((country) =>
    getAftercareIds(country).some((id) => id.startsWith('prophylaxis')),
  );
  expect(countries).toEqual(['NL', 'US', 'CA']);
});
