import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createSampleBite, createSampleCheck } from '../../../dev/samples/sampleBites';
import { countDaysBetween } from '../dates/calendarDate';
import { listSymptomOnsets, listSymptomPeriods } from './symptomPeriods';

const occurredAt = DateTime.fromISO('2027-05-01T23:30', { zone: 'Asia/Tokyo' });
const createCheck = (day, symptoms) =>
  createSampleCheck(occurredAt.plus({ days: day - 1 }), symptoms);

function getPeriods(checks, today) {
  return listSymptomPeriods(createSampleBite(occurredAt, { checks }), today).map(
    ({ firstDate, lastDate, status }) => [firstDate, lastDate, status],
  );
}

test('a skipped day is unanswered, never symptom-free', () => {
  expect(getPeriods([createCheck(1), createCheck(3)], '2027-05-03')).toEqual([
    ['2027-05-01', '2027-05-01', 'noSymptoms'],
    ['2027-05-02', '2027-05-02', 'unanswered'],
    ['2027-05-03', '2027-05-03', 'noSymptoms'],
  ]);
});

test('a day whose skin was not checked is unanswered', () => {
  const check = { ...createCheck(1), isSkinChecked: false };

  expect(getPeriods([check], '2027-05-01')).toEqual([['2027-05-01', '2027-05-01', 'unanswered']]);
});

test('the periods of a completed watch end on day 30', () => {
  expect(getPeriods([], '2027-08-01')).toEqual([['2027-05-01', '2027-05-30', 'unanswered']]);
});

test('a symptom outside the watch is listed on its own date', () => {
  const periods = getPeriods([createCheck(33, ['fever'])], '2027-08-01');

  expect(periods.at(-1)).toEqual(['2027-06-02', '2027-06-02', 'symptoms']);
});

test('the periods expand to exactly the answers of each day', () => {
  const answer = fc.constantFrom(null, [], ['fever'], ['rash', 'fever']);
  fc.assert(
    fc.property(fc.array(answer, { minLength: 1, maxLength: 30, size: 'max' }), (answers) => {
      const checks = answers.flatMap((symptoms, index) =>
        symptoms ? [createCheck(index + 1, symptoms)] : [],
      );
      const today = occurredAt.plus({ days: answers.length - 1 }).toISODate();

      const expanded = listSymptomPeriods(createSampleBite(occurredAt, { checks }), today).flatMap(
        ({ firstDate, lastDate, status, symptoms }) =>
          Array(countDaysBetween(firstDate, lastDate) + 1).fill(
            status === 'unanswered' ? null : symptoms,
          ),
      );

      expect(expanded).toEqual(answers);
    }),
    { seed: 6 },
  );
});

test('each symptom has one onset, on the first date that it was recorded', () => {
  const checks = [
    createCheck(2, ['fever']),
    createCheck(3, ['fever']),
    createCheck(5, ['rash', 'fever']),
  ];

  expect(listSymptomOnsets(createSampleBite(occurredAt, { checks }))).toEqual([
    { date: '2027-05-02', symptoms: ['fever'] },
    { date: '2027-05-05', symptoms: ['rash'] },
  ]);
});
