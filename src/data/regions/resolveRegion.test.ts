import fc from 'fast-check';
import { REGION_IDS } from './regions';
import { resolveCurrentCountry, resolveLocaleRegion, resolveRegion } from './resolveRegion';
import type { RegionSettings } from './resolveRegion';

const defaultSettings: RegionSettings = {
  regionMode: 'manual',
  regionId: null,
  lastAutoRegionId: null,
  lastAutoCountry: null,
  lastAutoTimeZone: null,
};
const locatedInAustria: RegionSettings = {
  ...defaultSettings,
  regionMode: 'auto',
  lastAutoRegionId: 'germanSpeaking',
  lastAutoCountry: 'AT',
  lastAutoTimeZone: 'Europe/Paris',
};
const createLocale = (tag: string, timeZone = 'UTC') => ({ localeTags: [tag], timeZone });

describe('resolveLocaleRegion', () => {
  test.each([
    ['nb-NO', 'UTC', 'nordics'],
    ['no', 'UTC', 'nordics'],
    ['sv', 'UTC', 'nordics'],
    ['zh_Hans', 'Asia/Shanghai', 'general'],
    ['zh-Hant-CA', 'UTC', 'canada'],
    ['de_CH', 'UTC', 'germanSpeaking'],
    ['de_at.UTF-8', 'UTC', 'germanSpeaking'],
    ['en-DE', 'UTC', 'germanSpeaking'],
    ['es-419', 'America/Mexico_City', 'centralAmerica'],
    ['en-IN', 'Asia/Calcutta', 'general'],
    ['en-US', 'America/New_York', 'usNortheast'],
    ['es-US', 'America/Chicago', 'usSouth'],
    ['en-US', 'US/Pacific', 'usWest'],
    ['en-US', 'Pacific/Honolulu', 'general'],
    ['en-US', 'Australia/Sydney', 'australia'],
  ])('%s in %s is %s', (tag, timeZone, expected) => {
    expect(resolveLocaleRegion(createLocale(tag, timeZone))).toBe(expected);
  });

  test('returns a region for any tag and time zone', () => {
    fc.assert(
      fc.property(fc.array(fc.string()), fc.string(), (localeTags, timeZone) => {
        expect(REGION_IDS).toContain(resolveLocaleRegion({ localeTags, timeZone }));
      }),
      { seed: 1 },
    );
  });
});

describe('resolveRegion', () => {
  test('a manual choice wins over the last position', () => {
    const settings: RegionSettings = {
      ...locatedInAustria,
      regionMode: 'manual',
      regionId: 'italy',
    };
    expect(resolveRegion(settings, createLocale('fr-FR'))).toBe('italy');
  });

  test('automatic mode uses the last position', () => {
    expect(resolveRegion(locatedInAustria, createLocale('fr-FR'))).toBe('germanSpeaking');
  });

  test('automatic mode without a position uses the locale, not an earlier manual choice', () => {
    const settings: RegionSettings = { ...defaultSettings, regionMode: 'auto', regionId: 'italy' };
    expect(resolveRegion(settings, createLocale('fr-FR'))).toBe('france');
  });
});

describe('resolveCurrentCountry', () => {
  test('the position wins over the time zone', () => {
    expect(resolveCurrentCountry(locatedInAustria, createLocale('fr-FR', 'Europe/Paris'))).toBe(
      'AT',
    );
  });

  test('a position from another time zone is ignored', () => {
    expect(resolveCurrentCountry(locatedInAustria, createLocale('fr-FR', 'Asia/Seoul'))).toBe('KR');
  });

  test('the time zone wins over the locale', () => {
    expect(resolveCurrentCountry(defaultSettings, createLocale('de-DE', 'Europe/Oslo'))).toBe('NO');
  });

  test('a time zone without a country leaves the locale', () => {
    expect(resolveCurrentCountry(defaultSettings, createLocale('de-CH', 'UTC'))).toBe('CH');
  });

  test('an uncovered country does not fall back to the locale', () => {
    expect(
      resolveCurrentCountry(defaultSettings, createLocale('de-DE', 'Asia/Bangkok')),
    ).toBeNull();
  });

  test('the region shown has no effect', () => {
    const settings: RegionSettings = { ...defaultSettings, regionId: 'australia' };
    expect(resolveCurrentCountry(settings, createLocale('en-GB', 'Europe/London'))).toBe('GB');
  });
});
