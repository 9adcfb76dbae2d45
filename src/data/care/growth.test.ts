import { DateTime } from 'luxon';
import { createSampleBite, createSampleCheck } from '../../../dev/samples/sampleBites';
import { createSampleObservation } from '../../../dev/samples/sampleObservations';
import { findGrowth, getGrowthPrompt } from './growth';

const occurredAt = DateTime.fromISO('2027-05-01T10:00', { zone: 'Europe/Berlin' });

/** Returns one observation a day, from day `firstDay`. */
function createMeasurements(widths, firstDay = 1) {
  return widths.map((widthMillimetres, index) =>
    createSampleObservation(occurredAt.plus({ days: firstDay - 1 + index }), { widthMillimetres }),
  );
}

function getPromptKind(fields) {
  const observations = createMeasurements([20, 40], 5);
  return getGrowthPrompt(createSampleBite(occurredAt, { observations, ...fields }))?.kind;
}

describe('findGrowth', () => {
  test.each([
    ['an increase', [20, 40], [20, 40]],
    ['an increase of one millimetre', [20, 21], [20, 21]],
    ['an increase that then holds', [20, 40, 40], [20, 40]],
    ['an increase after a reaction has faded', [30, 5, 20], [5, 20]],
    ['an increase across an entry without a width', [20, null, 40], [20, 40]],
  ])('finds %s', (_name, widths, expected) => {
    const { earlier, later } = findGrowth(createMeasurements(widths));

    expect([earlier.widthMillimetres, later.widthMillimetres]).toEqual(expected);
  });

  test.each([
    ['a single width', [60]],
    ['an unchanged width', [20, 20]],
    ['a width that shrinks again', [10, 30, 20]],
    ['5 cm followed by 2 inches', [50, 50.8]],
  ])('ignores %s', (_name, widths) => {
    expect(findGrowth(createMeasurements(widths))).toBeNull();
  });
});

describe('getGrowthPrompt', () => {
  test('asks about a growing width', () => {
    expect(getPromptKind({})).toBe('question');
  });

  test('still asks when that day was answered with no symptoms', () => {
    const checks = [createSampleCheck(occurredAt.plus({ days: 5 }))];

    expect(getPromptKind({ checks })).toBe('question');
  });

  test('stops asking once expanding redness is recorded', () => {
    const checks = [createSampleCheck(occurredAt.plus({ days: 5 }), ['expandingRedness'])];

    expect(getPromptKind({ checks })).toBe('confirmed');
  });

  test('asks again when the width grows after a dismissal', () => {
    const observations = createMeasurements([20, 40, 60]);
    observations[1].isGrowthDismissed = true;

    expect(getPromptKind({ observations })).toBe('question');
  });

  test('asks on day 30', () => {
    expect(getPromptKind({ observations: createMeasurements([20, 40], 29) })).toBe('question');
  });

  test('advises care on day 31, which has no check', () => {
    expect(getPromptKind({ observations: createMeasurements([20, 40], 30) })).toBe('advice');
  });

  test('advises care for a pet', () => {
    expect(getPromptKind({ subject: { kind: 'pet', name: '' } })).toBe('advice');
  });
});
