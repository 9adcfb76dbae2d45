import { useTranslation } from 'react-i18next';
import type { TimelineEntry } from '../../data/care/timeline';
import { useFormatters } from '../useFormatters';

/** The returned function gives a heading such as "14 May · Day 12". */
export function useEntryHeading(): (entry: Pick<TimelineEntry, 'date' | 'day'>) => string {
  const { t } = useTranslation('care');
  const { formatDate } = useFormatters();
  return ({ date, day }) => t('dateWithDay', { date: formatDate(date, 'short'), day });
}
