import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { addDays, countDaysBetween, type CalendarDate } from '../../data/dates/calendarDate';
import { selectToday } from '../../data/device/deviceSlice';
import { MAX_REPORT_AGE_DAYS } from '../../data/sightings/contract/limits';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { Chip, ChipGroup } from '../Chip';

interface ReportDateFieldProps {
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function ReportDateField({ date, onChange }: ReportDateFieldProps): ReactElement {
  const { t } = useTranslation('map');
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = useAppSelector(selectToday);
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;
  const now = useNow();
  return (
    <>
      <ChipGroup>
        <Chip
          label={t('report.today')}
          isSelected={date === today}
          onPress={() => onChange(today)}
        />
        <Chip
          label={t('report.yesterday')}
          isSelected={date === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          icon="calendar-blank-outline"
          label={isOtherDate ? formatDate(date, 'weekday') : t('report.otherDate')}
          isSelected={isOtherDate}
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipGroup>
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        title={t('report.dateHeading')}
        value={now.minus({ days: countDaysBetween(date, today) })}
        minimum={now.minus({ days: MAX_REPORT_AGE_DAYS }).startOf('day')}
        maximum={now.endOf('day')}
        onConfirm={(value) => {
          setIsPickerVisible(false);
          onChange(value.toISODate());
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
