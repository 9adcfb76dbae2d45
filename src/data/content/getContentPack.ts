import { lruMemoize } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import { assembleContentPack } from './contentPack';

/** Returns one pack for all callers until the locale changes, so that they share its cache. */
export const getContentPack = lruMemoize((instance: i18n, locale: string) =>
  assembleContentPack(instance.getFixedT(locale, 'guide'), locale),
);
