import { selectLocale } from '../data/content/i18n/languageSelectors';
import { createFormatters, type Formatters } from '../data/dates/formatters';
import { selectUses24HourClock } from '../data/device/deviceSlice';
import { useAppSelector } from './useStore';

export function useFormatters(): Formatters {
  const locale = useAppSelector(selectLocale);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  return createFormatters(locale, uses24HourClock);
}
