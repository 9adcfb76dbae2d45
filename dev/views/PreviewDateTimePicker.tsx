import type { DateTime } from 'luxon';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DateTimePickerProps } from '../../src/context/ServicesContext';
import { applyPickedFields } from '../../src/data/dates/wallClock';

const inputStyle = {
  font: '22px Inter-Regular',
  padding: 14,
  borderRadius: 16,
  border: '1px solid gray',
};

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { isVisible, mode, title, value, minimum, maximum, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  const formatValue = (dateTime?: DateTime<true>): string | undefined =>
    dateTime?.toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');

  function confirmInput(): void {
    const text = input.current?.value;
    if (!text) return;
    const picked = new Date(mode === 'date' ? `${text}T12:00` : `2000-01-01T${text}`);
    onConfirm(applyPickedFields(value, picked, mode));
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <input
        ref={input}
        aria-label={title}
        type={mode}
        defaultValue={formatValue(value)}
        min={mode === 'date' ? formatValue(minimum) : undefined}
        max={mode === 'date' ? formatValue(maximum) : undefined}
        style={inputStyle}
      />
      <Button label={t('actions.done')} onPress={confirmInput} />
    </Sheet>
  );
}
