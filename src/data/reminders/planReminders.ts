import { DateTime } from 'luxon';
import type { Bite } from '../bites/bite';
import { getDateOfDay, getWatchDay, isAnswered, WATCH_DAY_COUNT } from '../bites/watch';
import type { CalendarDate } from '../dates/calendarDate';
import type { Reminder, ReminderTexts } from './reminders';

export type PlannedReminder = Omit<Reminder, keyof ReminderTexts>;

/** Returns one reminder per date with an unanswered watch day, at `reminderHour` in `now`'s zone. */
export function planReminders(
  bites: Bite[],
  reminderHour: number,
  now: DateTime<true>,
): PlannedReminder[] {
  const watchDaysByDate = new Map<CalendarDate, Reminder['watchDays']>();
  for (const bite of bites.filter(({ isClosed }) => !isClosed)) {
    for (let day = getWatchDay(bite, now.toISODate()); day <= WATCH_DAY_COUNT; day++) {
      const date = getDateOfDay(bite, day);
      if (isAnswered(bite, date)) continue;
      watchDaysByDate.set(date, [...(watchDaysByDate.get(date) ?? []), { biteId: bite.id, day }]);
    }
  }
  const time = `${String(reminderHour).padStart(2, '0')}:00`;
  return [...watchDaysByDate]
    .map(([date, watchDays]) => ({
      notificationId: `watch-${date}`,
      triggerTime: DateTime.fromISO(`${date}T${time}`, { zone: now.zone }).toMillis(),
      watchDays,
    }))
    .filter(({ triggerTime }) => triggerTime > now.toMillis())
    .sort((a, b) => a.triggerTime - b.triggerTime);
}
