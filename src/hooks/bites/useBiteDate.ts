import { useTheme } from '../../context/ThemeContext';
import type { Bite } from '../../data/bites/bite';
import { getCalendarDate } from '../../data/dates/calendarDate';
import { selectToday } from '../../data/device/deviceSlice';
import { useFormatters } from '../useFormatters';
import { useAppSelector } from '../useStore';

const NO_BREAK_SPACE = '\u00A0';

/** Returns the bite's own local date, with the year unless it is the current one. */
export function useBiteDate(bite: Bite): string {
  const { formatDate } = useFormatters();
  const { isLargeText } = useTheme();
  const currentYear = useAppSelector(selectToday).slice(0, 4);
  const date = getCalendarDate(bite.occurredAt);
  const text = formatDate(date, date.startsWith(currentYear) ? 'dayMonth' : 'full');
  // Keeps the day beside its month, unless the pair could be wider than a line.
  return isLargeText ? text : text.replace(' ', NO_BREAK_SPACE);
}
