import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createSampleBite } from '../../../dev/samples/sampleBites';
import { getDetails } from '../../../test/biteLog';
import { dateTimeArbitrary, timeZoneArbitrary } from '../../../test/timeArbitraries';
import { changeSubject, createDraftOfBite, findDraftErrors, parseDraft } from './biteDraft';

const now = DateTime.fromISO('2027-05-14T10:00', { zone: 'Europe/Berlin' });
const draft = createDraftOfBite(createSampleBite(now.minus({ hours: 2 })), now);

test.each([
  ['a bite at this moment', { occurredAt: now }, {}],
  ['a bite one minute ahead', { occurredAt: now.plus({ minutes: 1 }) }, { occurredAt: 'inFuture' }],
  [
    'a removal one minute ahead',
    { removedAt: now.plus({ minutes: 1 }) },
    { removedAt: 'inFuture' },
  ],
  [
    'a removal before the bite',
    { removedAt: now.minus({ hours: 3 }) },
    { removedAt: 'beforeBite' },
  ],
])('finds the errors of %s', (_name, changes, expectedErrors) => {
  expect(findDraftErrors({ ...draft, ...changes }, now)).toEqual(expectedErrors);
});

test('the removal time follows the bite’s until it is set', () => {
  const details = parseDraft({ ...draft, occurredAt: now.minus({ days: 1 }) }, now);

  expect(details.removedAt).toBe(details.occurredAt);
});

test('changing to a pet clears a location on the human diagram', () => {
  expect(changeSubject(draft, { kind: 'pet', name: '' }).location).toBeNull();
});

test('opening and saving a bite in any time zone changes nothing', () => {
  const property = fc.property(dateTimeArbitrary, timeZoneArbitrary, (time, zone) => {
    const bite = createSampleBite(time, { removedAt: time.plus({ hours: 5 }).toISO() });
    const later = time.plus({ days: 2 }).setZone(zone);
    expect(parseDraft(createDraftOfBite(bite, later), later)).toEqual(getDetails(bite));
  });
  fc.assert(property, { seed: 20270514 });
});
