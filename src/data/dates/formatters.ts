import type { CalendarDate } from './calendarDate';

const dateOptions = {
  /** 3 May */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 3 Sep */
  short: { day: 'numeric', month: 'short' },
  /** Mon 3 Sep */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 3 May 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** May 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** May */
  month: { month: 'long' },
  /** M */
  monthInitial: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateOptions;

/** Timestamps are ISO strings with a UTC offset. They are shown in their own wall-clock time. */
export interface Formatters {
  formatDate(date: CalendarDate, style?: DateStyle): string;
  formatTime(timestamp: string): string;
  formatDateTime(timestamp: string, style?: DateStyle): string;
  formatHour(hour: number): string;
}

/** Constructing an Intl.DateTimeFormat is slow on Hermes. */
const formatCache = new Map<string, Intl.DateTimeFormat>();

function formatWallClock(
  wallClock: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = locale + JSON.stringify(options);
  const format =
    formatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formatCache.set(cacheKey, format);
  return format.format(new Date(`${wallClock.slice(0, 16)}:00Z`));
}

export function createFormatters(locale: string, uses24HourClock: boolean): Formatters {
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  return {
    formatDate: (date, style = 'dayMonth') =>
      formatWallClock(`${date}T12:00`, locale, dateOptions[style]),
    formatTime: (timestamp) => formatWallClock(timestamp, locale, timeOptions),
    formatDateTime: (timestamp, style = 'dayMonth') =>
      formatWallClock(timestamp, locale, { ...dateOptions[style], ...timeOptions }),
    formatHour: (hour) =>
      formatWallClock(`2000-01-01T${String(hour).padStart(2, '0')}:00`, locale, timeOptions),
  };
}
