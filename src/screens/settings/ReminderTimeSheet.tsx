import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectSettings } from '../../data/settings/settingsSlice';
import { updateSettings } from '../../data/settings/settingsThunks';
import { spacing } from '../../data/theme/layout';
import { estimateTextWidth } from '../../data/theme/textWidth';
import { getTextStyle } from '../../data/theme/typography';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';

const hours = Array.from({ length: 24 }, (_, hour) => hour);
const MAX_COLUMN_COUNT = 4;
/** The padding and border of a Chip, and the gap beside it. */
const CELL_PADDING = 38;

interface HourGridProps {
  label: string;
  value: number;
  onChange(hour: number): void;
}

function HourGrid({ label, value, onChange }: HourGridProps): ReactElement {
  const theme = useTheme();
  const { formatHour } = useFormatters();
  const labelWidth = estimateTextWidth(formatHour(22)) * getTextStyle('callout', theme).fontSize;
  const fittingCount = Math.floor((theme.contentWidth + spacing.sm) / (labelWidth + CELL_PADDING));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {hours.map((hour) => (
        <View key={hour} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Chip
            label={formatHour(hour)}
            isSelected={hour === value}
            onPress={() => onChange(hour)}
          />
        </View>
      ))}
    </View>
  );
}

/** Offers whole hours. The system's time picker would accept minutes that are then discarded. */
export function ReminderTimeSheet({
  isVisible,
  onClose,
}: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { reminderHour } = useAppSelector(selectSettings);
  const permission = usePermission('notifications');
  const save = useAsyncAction(async (hour: number) => {
    await dispatch(updateSettings({ reminderHour: hour }));
    onClose();
  });
  return (
    <Sheet
      isVisible={isVisible}
      title={t('reminder.title')}
      onClose={onClose}
      footer={save.hasFailed && <SaveFailedNotice />}
    >
      <Text variant="callout" color="textSecondary">
        {t('reminder.message')}
      </Text>
      {permission.status === 'denied' && (
        <Notice tone="warning" icon="bell-off-outline" message={t('reminder.notificationsOff')}>
          <Button
            isCompact
            variant="surface"
            label={t('common:actions.openSettings')}
            onPress={permission.openSettings}
          />
        </Notice>
      )}
      <HourGrid label={t('reminder.title')} value={reminderHour} onChange={save.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
