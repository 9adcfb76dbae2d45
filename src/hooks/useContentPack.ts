import { useContext } from 'react';
import { I18nContext, useTranslation } from 'react-i18next';
import type { ContentPack } from '../data/content/contentPack';
import { getContentPack } from '../data/content/getContentPack';

export function useContentPack(): ContentPack {
  // useTranslation returns a separate copy of the instance to each caller, which is no cache key.
  const { i18n } = useContext(I18nContext);
  return getContentPack(i18n, useTranslation().i18n.language);
}
