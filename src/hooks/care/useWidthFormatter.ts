import { useTranslation } from 'react-i18next';
import { selectWidthUnit } from '../../data/care/careSelectors';
import { formatWidth, type WidthUnit } from '../../data/care/width';
import { selectLocale } from '../../data/content/i18n/languageSelectors';
import { useAppSelector } from '../useStore';

/** The returned function defaults to the user's unit. */
export function useWidthFormatter(): (millimetres: number, unit?: WidthUnit) => string {
  const { t } = useTranslation('care');
  const preferredUnit = useAppSelector(selectWidthUnit);
  const locale = useAppSelector(selectLocale);
  return (millimetres, unit = preferredUnit) => formatWidth(t, millimetres, unit, locale);
}
