import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { MAX_WIDTH_MILLIMETRES } from '../bites/bite';

export const WIDTH_UNITS = ['centimetres', 'inches'] as const;
export type WidthUnit = (typeof WIDTH_UNITS)[number];

export const MIN_WIDTH_MILLIMETRES = 1;

const UNIT_SCALES: Record<WidthUnit, { millimetres: number; fractionDigits: number }> = {
  centimetres: { millimetres: 10, fractionDigits: 1 },
  inches: { millimetres: 25.4, fractionDigits: 2 },
};

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

export type WidthError = 'notANumber' | 'outOfRange';
export type ParsedWidth = { millimetres: number | null } | { error: WidthError };

/** Accepts a decimal comma or point, and full-width digits. Blank `text` is no width. */
export function parseWidth(text: string, unit: WidthUnit): ParsedWidth {
  const decimal = text.normalize('NFKC').trim().replace(',', '.');
  if (decimal === '') return { millimetres: null };
  if (!DECIMAL_PATTERN.test(decimal)) return { error: 'notANumber' };
  const millimetres = Number((Number(decimal) * UNIT_SCALES[unit].millimetres).toFixed(2));
  const isInRange = millimetres >= MIN_WIDTH_MILLIMETRES && millimetres <= MAX_WIDTH_MILLIMETRES;
  return isInRange ? { millimetres } : { error: 'outOfRange' };
}

/** Constructing an Intl.NumberFormat is slow on Hermes. */
const getNumberFormat = weakMapMemoize(
  (locale: string, maximumFractionDigits: number) =>
    new Intl.NumberFormat(locale, { maximumFractionDigits }),
);

/** Returns the number without its unit, as `parseWidth` reads it. */
export function formatWidthNumber(millimetres: number, unit: WidthUnit, locale: string): string {
  const scale = UNIT_SCALES[unit];
  return getNumberFormat(locale, scale.fractionDigits).format(millimetres / scale.millimetres);
}

export function formatWidth(
  t: TFunction<'care'>,
  millimetres: number,
  unit: WidthUnit,
  locale: string,
): string {
  return t(`width.values.${unit}`, { value: formatWidthNumber(millimetres, unit, locale) });
}
