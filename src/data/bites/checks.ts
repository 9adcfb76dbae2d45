import type { DateTime } from 'luxon';
import { v4 as createUuid } from 'uuid';
import type { CalendarDate } from '../dates/calendarDate';
import { getSubjectKey, type Bite, type SymptomCheck } from './bite';
import { isSkinSign, sortSymptoms, type Symptom } from './symptoms';
import { findCheck, isInWatch } from './watch';

export type CheckAnswer =
  | { type: 'noSymptoms' | 'noSkinSigns' }
  | { type: 'symptomAdded' | 'symptomRemoved'; symptom: Symptom };

type CheckContent = Pick<SymptomCheck, 'symptoms' | 'isSkinChecked'>;

/** Replaces or removes the check of `date`. Returns `bite` itself when nothing changes. */
function setCheck(
  bite: Bite,
  date: CalendarDate,
  content: CheckContent | undefined,
  now: DateTime<true>,
): Bite {
  const previous = findCheck(bite, date);
  if (
    previous?.isSkinChecked === content?.isSkinChecked &&
    previous?.symptoms.join() === content?.symptoms.join()
  ) {
    return bite;
  }
  const checks = bite.checks.filter((check) => check !== previous);
  if (content) {
    checks.push({ id: previous?.id ?? createUuid(), date, ...content, checkedAt: now.toISO() });
  }
  return { ...bite, checks: checks.sort((a, b) => (a.date < b.date ? -1 : 1)) };
}

function getSymptoms(bite: Bite, date: CalendarDate): Symptom[] {
  return findCheck(bite, date)?.symptoms ?? [];
}

function changeSymptoms(symptoms: Symptom[], answer: CheckAnswer): Symptom[] {
  switch (answer.type) {
    case 'noSymptoms':
      return [];
    case 'noSkinSigns':
      return symptoms.filter((symptom) => !isSkinSign(symptom));
    case 'symptomAdded':
      return sortSymptoms([...symptoms, answer.symptom]);
    case 'symptomRemoved':
      return symptoms.filter((symptom) => symptom !== answer.symptom);
  }
}

/** Applies an answer given on `bite`. Removing the last symptom leaves the day unanswered. */
export function applyAnswer(
  bite: Bite,
  date: CalendarDate,
  answer: CheckAnswer,
  now: DateTime<true>,
): Bite {
  const symptoms = changeSymptoms(getSymptoms(bite, date), answer);
  const isWithdrawn = answer.type === 'symptomRemoved' && symptoms.length === 0;
  return setCheck(bite, date, isWithdrawn ? undefined : { symptoms, isSkinChecked: true }, now);
}

/** Applies the general part of an answer that was given on another bite of the same subject. */
export function applySharedAnswer(
  bite: Bite,
  date: CalendarDate,
  answer: CheckAnswer,
  now: DateTime<true>,
): Bite {
  if (answer.type === 'noSkinSigns' || ('symptom' in answer && isSkinSign(answer.symptom)))
    return bite;
  const previous = getSymptoms(bite, date);
  const symptoms = sortSymptoms([
    ...previous.filter(isSkinSign),
    ...changeSymptoms(previous, answer),
  ]);
  const isSkinChecked = findCheck(bite, date)?.isSkinChecked ?? false;
  const isWithdrawn = answer.type === 'symptomRemoved' && symptoms.length === 0 && !isSkinChecked;
  return setCheck(bite, date, isWithdrawn ? undefined : { symptoms, isSkinChecked }, now);
}

/** Marks the check of `date` as answered, and keeps any symptom that it already holds. */
export function completeCheck(bite: Bite, date: CalendarDate, now: DateTime<true>): Bite {
  return setCheck(bite, date, { symptoms: getSymptoms(bite, date), isSkinChecked: true }, now);
}

/** Returns the other bites in `bites` that have the same subject as `bite`. */
export function filterSiblings(bite: Bite, bites: Bite[]): Bite[] {
  const subjectKey = getSubjectKey(bite);
  return bites.filter((other) => other.id !== bite.id && getSubjectKey(other) === subjectKey);
}

/** Copies the general answers of `siblings` to each watch day of `bite` that has no check. */
export function inheritSharedAnswers(bite: Bite, siblings: Bite[], now: DateTime<true>): Bite {
  return siblings
    .flatMap((sibling) => sibling.checks)
    .filter(({ date }) => isInWatch(bite, date) && !findCheck(bite, date))
    .reduce((result, { date, symptoms }) => {
      const generalSymptoms = symptoms.filter((symptom) => !isSkinSign(symptom));
      const merged = sortSymptoms([...getSymptoms(result, date), ...generalSymptoms]);
      return setCheck(result, date, { symptoms: merged, isSkinChecked: false }, now);
    }, bite);
}

/** Removes the answers that `bite` only copied, if one of `siblings` still holds the original. */
export function removeSharedAnswers(bite: Bite, siblings: Bite[]): Bite {
  const checks = bite.checks.filter(
    ({ date, isSkinChecked }) => isSkinChecked || !siblings.some((other) => findCheck(other, date)),
  );
  return { ...bite, checks };
}
