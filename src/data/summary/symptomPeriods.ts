import type { Bite } from '../bites/bite';
import type { Symptom } from '../bites/symptoms';
import {
  getCheckStatus,
  listChecksOutsideWatch,
  listWatchDays,
  type DayStatus,
} from '../bites/watch';
import { addDays, type CalendarDate } from '../dates/calendarDate';

/** Consecutive days with the same answer. */
export interface SymptomPeriod {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  status: DayStatus;
  symptoms: Symptom[];
}

export interface SymptomOnset {
  date: CalendarDate;
  symptoms: Symptom[];
}

/** Covers every watch day up to `today`, and every check outside the watch. Oldest first. */
export function listSymptomPeriods(bite: Bite, today: CalendarDate): SymptomPeriod[] {
  const days = [
    ...listWatchDays(bite, today).filter(({ status }) => status !== 'upcoming'),
    ...listChecksOutsideWatch(bite).map((check) => ({ date: check.date, check })),
  ].sort((a, b) => (a.date < b.date ? -1 : 1));

  const periods: SymptomPeriod[] = [];
  for (const { date, check } of days) {
    const status = getCheckStatus(check);
    const symptoms = check?.symptoms ?? [];
    const previous = periods.at(-1);
    const continuesPrevious =
      previous?.status === status &&
      previous.symptoms.join() === symptoms.join() &&
      addDays(previous.lastDate, 1) === date;
    if (continuesPrevious) previous.lastDate = date;
    else periods.push({ firstDate: date, lastDate: date, status, symptoms });
  }
  return periods;
}

/** Returns each date on which a symptom was recorded for the first time, with those symptoms. */
export function listSymptomOnsets({ checks }: Bite): SymptomOnset[] {
  return checks.flatMap(({ date, symptoms }, index) => {
    const earlierSymptoms = checks.slice(0, index).flatMap((check) => check.symptoms);
    const newSymptoms = symptoms.filter((symptom) => !earlierSymptoms.includes(symptom));
    return newSymptoms.length > 0 ? [{ date, symptoms: newSymptoms }] : [];
  });
}
