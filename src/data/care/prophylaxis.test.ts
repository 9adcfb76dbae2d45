import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createSampleBite } from '../../../dev/samples/sampleBites';
import { COUNTRY_CODES } from '../regions/countries';
import { GENERA } from '../sightings/contract/genera';
import { getProphylaxisDeadline } from './prophylaxis';

const removedAt = DateTime.fromISO('2027-05-14T10:00', { zone: 'America/New_York' });

function isPrompted(fields, now = removedAt) {
  const bite = createSampleBite(removedAt, { country: 'US', ...fields });
  return getProphylaxisDeadline(bite, now) !== null;
}

describe('the attachment estimate', () => {
  test.each([
    ['US', 'underOneDay', false],
    ['US', 'oneToTwoDays', true],
    ['US', 'twoToThreeDays', true],
    ['US', 'overThreeDays', true],
    ['CA', 'underOneDay', false],
    ['CA', 'oneToTwoDays', true],
    ['NL', 'underOneDay', false],
    ['NL', 'oneToTwoDays', true],
  ])('in %s, %s prompts: %s', (country, attachmentTime, expected) => {
    expect(isPrompted({ country, attachmentTime })).toBe(expected);
  });

  test.each(['US', 'CA', 'NL'])('in %s, an unknown time prompts', (country) => {
    expect(isPrompted({ country, attachmentTime: null })).toBe(true);
  });
});

describe('the time from bite to removal, when it exceeds the estimate', () => {
  test.each([
    ['US', { hours: 35, minutes: 59 }, false],
    ['US', { hours: 36 }, true],
    ['CA', { hours: 23, minutes: 59 }, false],
    ['CA', { hours: 24 }, true],
    ['NL', { hours: 24 }, false],
    ['NL', { hours: 24, minutes: 1 }, true],
  ])('in %s, %o prompts: %s', (country, duration, expected) => {
    const occurredAt = removedAt.minus(duration).toISO();

    expect(isPrompted({ country, attachmentTime: 'underOneDay', occurredAt })).toBe(expected);
  });
});

describe('the deadline', () => {
  test('still prompts exactly 72 hours after removal', () => {
    expect(isPrompted({}, removedAt.plus({ hours: 72 }))).toBe(true);
  });

  test('no longer prompts one second later', () => {
    expect(isPrompted({}, removedAt.plus({ hours: 72, seconds: 1 }))).toBe(false);
  });

  test('counts from the removal, not from the bite', () => {
    const occurredAt = removedAt.minus({ days: 5 }).toISO();
    const bite = createSampleBite(removedAt, { country: 'US', occurredAt });

    expect(getProphylaxisDeadline(bite, removedAt)).toBe('2027-05-17T10:00:00.000-04:00');
  });

  test('is given in the time zone where the user is now', () => {
    const bite = createSampleBite(removedAt, { country: 'US' });
    const now = removedAt.setZone('Europe/Berlin');

    expect(getProphylaxisDeadline(bite, now)).toBe('2027-05-17T16:00:00.000+02:00');
  });

  test('is 72 elapsed hours away on any date, in any time zone', () => {
    const zones = ['America/New_York', 'Europe/Amsterdam', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
    const hourOfYear = fc.integer({ min: 0, max: 365 * 24 });
    fc.assert(
      fc.property(hourOfYear, fc.constantFrom(...zones), (hours, zone) => {
        const now = removedAt.plus({ hours }).setZone(zone);
        const deadline = getProphylaxisDeadline(createSampleBite(now, { country: 'NL' }), now);

        expect(Date.parse(deadline) - now.toMillis()).toBe(72 * 3_600_000);
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});

test('only the US, Canada and the Netherlands prompt', () => {
  const countries = [...COUNTRY_CODES, null].filter((country) => isPrompted({ country }));

  expect(countries.sort()).toEqual(['CA', 'NL', 'US']);
});

test.each(GENERA)('the genus %s does not suppress the prompt', (genus) => {
  expect(isPrompted({ genus, genusConfidence: 1 })).toBe(true);
});

test('a pet is never prompted', () => {
  expect(isPrompted({ subject: { kind: 'pet', name: 'Bruno' } })).toBe(false);
});
