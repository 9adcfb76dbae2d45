import type { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';

type PickerMode = 'date' | 'time';

const ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' } as const;

interface DateTimeFieldProps {
  /** Names the field for screen readers and titles the picker. */
  label: string;
  value: DateTime<true>;
  error: string | undefined;
  onChange(value: DateTime<true>): void;
}

export function DateTimeField({ label, value, error, onChange }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation('bites');
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const [mode, setMode] = useState<PickerMode>('date');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const texts = { date: formatDate(value.toISODate(), 'full'), time: formatTime(value.toISO()) };
  const now = useNow().setZone(value.zone) as DateTime<true>;

  function renderButton(buttonMode: PickerMode): ReactElement {
    return (
      <Button
        variant="surface"
        icon={ICONS[buttonMode]}
        label={texts[buttonMode]}
        spokenLabel={`${label}, ${t(`editor.${buttonMode}`)}, ${texts[buttonMode]}`}
        onPress={() => {
          setMode(buttonMode);
          setIsPickerVisible(true);
        }}
      />
    );
  }

  return (
    <>
      <ButtonRow>
        {renderButton('date')}
        {renderButton('time')}
      </ButtonRow>
      {error ? <Notice isAlert tone="warning" message={error} /> : null}
      <DateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        title={label}
        value={value}
        maximum={mode === 'date' ? now.endOf('day') : undefined}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={(picked) => {
          setIsPickerVisible(false);
          onChange(picked);
        }}
      />
    </>
  );
}
