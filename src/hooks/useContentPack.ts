import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { assembleContentPack, type ContentPack } from '../data/content/contentPack';
import { selectLocale } from '../data/content/i18n/languageSelectors';
import { useAppSelector } from './useStore';

export function useContentPack(): ContentPack {
  const { t } = useTranslation('guide');
  const locale = useAppSelector(selectLocale);
  return useMemo(() => assembleContentPack(t, locale), [t, locale]);
}
