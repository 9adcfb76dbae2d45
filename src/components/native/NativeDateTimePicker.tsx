import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { applyPickedFields, toLocalDate } from '../../data/dates/wallClock';
import { selectUses24HourClock } from '../../data/device/deviceSlice';
import { spacing } from '../../data/theme/layout';
import { useAppSelector } from '../../hooks/useStore';

export function NativeDateTimePicker({
  isVisible,
  mode,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={toLocalDate(value)}
      minimumDate={minimum && toLocalDate(minimum)}
      maximumDate={maximum && toLocalDate(maximum)}
      locale={i18n.language}
      is24Hour={uses24HourClock}
      isDarkModeEnabled={isDark}
      buttonTextColorIOS={colors.primary}
      // The library infers the bottom inset from a list of screen heights that lacks newer iPhones.
      modalStyleIOS={{ marginBottom: Math.max(insets.bottom, spacing.md) }}
      confirmTextIOS={t('actions.done')}
      cancelTextIOS={t('actions.cancel')}
      onConfirm={(picked) => onConfirm(applyPickedFields(value, picked, mode))}
      onCancel={onCancel}
    />
  );
}
