import { useTranslation } from 'react-i18next';
import { getContentPack } from '../data/content/getContentPack';
import type { ContentPack } from '../data/content/contentPack';

export function useContentPack(): ContentPack {
  const { i18n } = useTranslation();
  return getContentPack(i18n, i18n.language);
}
