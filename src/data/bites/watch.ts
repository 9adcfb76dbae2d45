import { FIGURES } from '../content/figures';
import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  type CalendarDate,
} from '../dates/calendarDate';
import type { Bite, SymptomCheck } from './bite';

export const WATCH_DAY_COUNT = FIGURES.watchDays;

export type WatchStatus = 'active' | 'closed' | 'completed';
export type DayStatus = 'symptoms' | 'noSymptoms' | 'unanswered' | 'upcoming';

export interface WatchDay {
  day: number;
  date: CalendarDate;
  status: DayStatus;
  check: SymptomCheck | undefined;
}

export type DatedBite = Pick<Bite, 'occurredAt'>;

/** Returns 1 on the bite's own local date. The result is not limited to the watch. */
export function getDayNumber(bite: DatedBite, date: CalendarDate): number {
  return countDaysBetween(getCalendarDate(bite.occurredAt), date) + 1;
}

/** Returns the day number limited to 1 to 30. */
export function getWatchDay(bite: DatedBite, today: CalendarDate): number {
  return Math.min(Math.max(getDayNumber(bite, today), 1), WATCH_DAY_COUNT);
}

export function getDateOfDay(bite: DatedBite, day: number): CalendarDate {
  return addDays(getCalendarDate(bite.occurredAt), day - 1);
}

/** Returns the date of today's check. After travel westwards, `today` can precede day 1. */
export function getCurrentCheckDate(bite: DatedBite, today: CalendarDate): CalendarDate {
  return getDateOfDay(bite, getWatchDay(bite, today));
}

export function isInWatch(bite: DatedBite, date: CalendarDate): boolean {
  const day = getDayNumber(bite, date);
  return day >= 1 && day <= WATCH_DAY_COUNT;
}

function hasWatchElapsed(bite: DatedBite, today: CalendarDate): boolean {
  return getDayNumber(bite, today) > WATCH_DAY_COUNT;
}

export function getWatchStatus(bite: Bite, today: CalendarDate): WatchStatus {
  if (bite.isClosed) return 'closed';
  return hasWatchElapsed(bite, today) ? 'completed' : 'active';
}

export function findCheck(bite: Bite, date: CalendarDate): SymptomCheck | undefined {
  return bite.checks.find((check) => check.date === date);
}

export function isAnswered(bite: Bite, date: CalendarDate): boolean {
  return findCheck(bite, date)?.isSkinChecked ?? false;
}

export function isCheckDue(bite: Bite, today: CalendarDate): boolean {
  return (
    getWatchStatus(bite, today) === 'active' && !isAnswered(bite, getCurrentCheckDate(bite, today))
  );
}

export function getCheckStatus(check: SymptomCheck | undefined): Exclude<DayStatus, 'upcoming'> {
  if (check?.symptoms.length) return 'symptoms';
  return check?.isSkinChecked ? 'noSymptoms' : 'unanswered';
}

export function listWatchDays(bite: Bite, today: CalendarDate): WatchDay[] {
  const currentDay = getWatchDay(bite, today);
  return Array.from({ length: WATCH_DAY_COUNT }, (_, index) => {
    const day = index + 1;
    const date = getDateOfDay(bite, day);
    const check = findCheck(bite, date);
    const status = day > currentDay && !check ? 'upcoming' : getCheckStatus(check);
    return { day, date, status, check };
  });
}

/** Returns the checks that an edit of the bite's date has left before day 1 or after day 30. */
export function listChecksOutsideWatch(bite: Pick<Bite, 'occurredAt' | 'checks'>): SymptomCheck[] {
  return bite.checks.filter((check) => !isInWatch(bite, check.date));
}

export function listChecksWithSymptoms(bite: Bite): SymptomCheck[] {
  return bite.checks.filter((check) => check.symptoms.length > 0);
}
