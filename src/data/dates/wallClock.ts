import type { DateTime } from 'luxon';

/** Returns a Date whose local fields equal the fields of `value`, for the system's date picker. */
export function toLocalDate(value: DateTime<true>): Date {
  return new Date(value.year, value.month - 1, value.day, value.hour, value.minute);
}

/** Copies the local date or the local time of `picked` into `value`, which keeps its zone. */
export function applyPickedFields(
  value: DateTime<true>,
  picked: Date,
  mode: 'date' | 'time',
): DateTime<true> {
  return mode === 'date'
    ? value.set({ year: picked.getFullYear(), month: picked.getMonth() + 1, day: picked.getDate() })
    : value.set({ hour: picked.getHours(), minute: picked.getMinutes() });
}
