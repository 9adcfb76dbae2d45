import { useFormatters } from '../useFormatters';

type MonthFormatter = (monthIndex: number, style?: 'month' | 'monthInitial') => string;

/** Returns a function that names a month, where `monthIndex` 0 is January. */
export function useMonthFormatter(): MonthFormatter {
  const { formatDate } = useFormatters();
  return (monthIndex, style = 'month') =>
    formatDate(`2000-${String(monthIndex + 1).padStart(2, '0')}-15`, style);
}
