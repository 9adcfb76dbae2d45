import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { getDayNumber, type DatedBite } from '../../data/bites/watch';
import { getLatestObservationDate } from '../../data/care/observationDraft';
import {
  countDaysBetween,
  getCalendarDate,
  type CalendarDate,
} from '../../data/dates/calendarDate';
import { useEntryHeading } from '../../hooks/care/useEntryHeading';
import { useNow } from '../../hooks/useNow';

interface ObservationDateFieldProps {
  bite: DatedBite;
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** Offers every day from the bite to today, also after the watch has ended. */
export function ObservationDateField({
  bite,
  date,
  onChange,
}: ObservationDateFieldProps): ReactElement {
  const { t } = useTranslation('care');
  const { DateTimePicker } = useServices();
  const getHeading = useEntryHeading();
  const [isPicking, setIsPicking] = useState(false);
  const noon = useNow().startOf('day').set({ hour: 12 });
  const today = noon.toISODate();
  const getNoonOf = (day: CalendarDate): typeof noon =>
    noon.plus({ days: countDaysBetween(today, day) });
  return (
    <Card isFlush>
      <ListRow
        icon="calendar-outline"
        title={t('entry.date')}
        subtitle={getHeading({ date, day: getDayNumber(bite, date) })}
        onPress={() => setIsPicking(true)}
      />
      <DateTimePicker
        isVisible={isPicking}
        mode="date"
        title={t('entry.date')}
        value={getNoonOf(date)}
        minimum={getNoonOf(getCalendarDate(bite.occurredAt)).startOf('day')}
        maximum={getNoonOf(getLatestObservationDate(bite, today)).endOf('day')}
        onConfirm={(value) => {
          setIsPicking(false);
          onChange(value.toISODate());
        }}
        onCancel={() => setIsPicking(false)}
      />
    </Card>
  );
}
