import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { Bite } from '../../data/bites/bite';
import { selectWidthUnit } from '../../data/care/careSelectors';
import { selectLanguage } from '../../data/content/i18n/languageSelectors';
import type { Language } from '../../data/content/i18n/localeIndex';
import { resolveLocale } from '../../data/content/i18n/resolveLanguage';
import {
  selectLocaleTags,
  selectToday,
  selectUses24HourClock,
} from '../../data/device/deviceSlice';
import type { SummaryOptions } from '../../data/summary/biteSummary';
import { shareSummary } from '../../data/summary/shareSummary';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useAppSelector } from '../useStore';

interface BiteSummaryState {
  options: SummaryOptions;
  language: Language;
  /** Changes the summary's language, and leaves the app's as it is. */
  changeLanguage(language: Language): Promise<void>;
  share: AsyncAction<[{ includesPhotos: boolean }]>;
}

export function useBiteSummary(bite: Bite): BiteSummaryState {
  const { i18n } = useTranslation();
  const services = useServices();
  const appLanguage = useAppSelector(selectLanguage);
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const language = chosenLanguage ?? appLanguage;
  const locale = resolveLocale(language, useAppSelector(selectLocaleTags));
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const widthUnit = useAppSelector(selectWidthUnit);
  const today = useAppSelector(selectToday);
  const options = { i18n, locale, uses24HourClock, widthUnit, today };
  const share = useAsyncAction(({ includesPhotos }: { includesPhotos: boolean }) =>
    shareSummary(services, bite, { ...options, includesPhotos }),
  );

  async function changeLanguage(nextLanguage: Language): Promise<void> {
    await i18n.loadLanguages(nextLanguage);
    startTransition(() => setChosenLanguage(nextLanguage));
  }

  return { options, language, changeLanguage, share };
}
