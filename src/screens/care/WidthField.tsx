import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { MAX_WIDTH_MILLIMETRES } from '../../data/bites/bite';
import {
  MIN_WIDTH_MILLIMETRES,
  WIDTH_UNITS,
  type WidthError,
  type WidthUnit,
} from '../../data/care/width';
import { spacing } from '../../data/theme/layout';
import { useWidthFormatter } from '../../hooks/care/useWidthFormatter';

const EXAMPLE_WIDTH = 2.5;

interface WidthFieldProps extends Pick<ViewProps, 'onLayout'> {
  text: string;
  unit: WidthUnit;
  error: WidthError | undefined;
  onChangeText(text: string): void;
  onChangeUnit(unit: WidthUnit): void;
}

export function WidthField({
  text,
  unit,
  error,
  onChangeText,
  onChangeUnit,
  onLayout,
}: WidthFieldProps): ReactElement {
  const { t } = useTranslation('care');
  const formatWidth = useWidthFormatter();
  const errorMessages: Record<WidthError, string> = {
    notANumber: t('entry.errors.notANumber', { example: EXAMPLE_WIDTH }),
    outOfRange: t('entry.errors.outOfRange', {
      min: formatWidth(MIN_WIDTH_MILLIMETRES, unit),
      max: formatWidth(MAX_WIDTH_MILLIMETRES, unit),
    }),
  };
  return (
    <View onLayout={onLayout} style={styles.field}>
      <TextField
        label={t('entry.width')}
        hint={t('entry.widthHint')}
        error={error && errorMessages[error]}
        inputMode="decimal"
        value={text}
        onChangeText={onChangeText}
      />
      <SegmentedControl
        label={t('entry.unit')}
        options={WIDTH_UNITS.map((value) => ({ value, label: t(`width.units.${value}`) }))}
        value={unit}
        onChange={onChangeUnit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
