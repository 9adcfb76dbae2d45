// Generated from the locales directory by `npm run content:index`.
import type bites from '../locales/en/bites.json';
import type care from '../locales/en/care.json';
import type common from '../locales/en/common.json';
import type countries from '../locales/en/countries.json';
import type diseases from '../locales/en/diseases.json';
import type guide from '../locales/en/guide.json';
import type identify from '../locales/en/identify.json';
import type legal from '../locales/en/legal.json';
import type map from '../locales/en/map.json';
import type native from '../locales/en/native.json';
import type paywall from '../locales/en/paywall.json';
import type regions from '../locales/en/regions.json';
import type removal from '../locales/en/removal.json';
import type settings from '../locales/en/settings.json';
import type species from '../locales/en/species.json';

export const LANGUAGES = [
  'cs',
  'de',
  'en',
  'es',
  'fi',
  'fr',
  'it',
  'ja',
  'ko',
  'nl',
  'pl',
  'sv',
] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  cs: 'Čeština',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fi: 'Suomi',
  fr: 'Français',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
};

export interface Resources {
  bites: typeof bites;
  care: typeof care;
  common: typeof common;
  countries: typeof countries;
  diseases: typeof diseases;
  guide: typeof guide;
  identify: typeof identify;
  legal: typeof legal;
  map: typeof map;
  native: typeof native;
  paywall: typeof paywall;
  regions: typeof regions;
  removal: typeof removal;
  settings: typeof settings;
  species: typeof species;
}

export type Namespace = keyof Resources;

export const NAMESPACES: Namespace[] = [
  'bites',
  'care',
  'common',
  'countries',
  'diseases',
  'guide',
  'identify',
  'legal',
  'map',
  'native',
  'paywall',
  'regions',
  'removal',
  'settings',
  'species',
];

export const localeLoaders: Record<
  Language,
  Record<Namespace, () => Promise<{ default: object }>>
> = {
  cs: {
    bites: () => import('../locales/cs/bites.json'),
    care: () => import('../locales/cs/care.json'),
    common: () => import('../locales/cs/common.json'),
    countries: () => import('../locales/cs/countries.json'),
    diseases: () => import('../locales/cs/diseases.json'),
    guide: () => import('../locales/cs/guide.json'),
    identify: () => import('../locales/cs/identify.json'),
    legal: () => import('../locales/cs/legal.json'),
    map: () => import('../locales/cs/map.json'),
    native: () => import('../locales/cs/native.json'),
    paywall: () => import('../locales/cs/paywall.json'),
    regions: () => import('../locales/cs/regions.json'),
    removal: () => import('../locales/cs/removal.json'),
    settings: () => import('../locales/cs/settings.json'),
    species: () => import('../locales/cs/species.json'),
  },
  de: {
    bites: () => import('../locales/de/bites.json'),
    care: () => import('../locales/de/care.json'),
    common: () => import('../locales/de/common.json'),
    countries: () => import('../locales/de/countries.json'),
    diseases: () => import('../locales/de/diseases.json'),
    guide: () => import('../locales/de/guide.json'),
    identify: () => import('../locales/de/identify.json'),
    legal: () => import('../locales/de/legal.json'),
    map: () => import('../locales/de/map.json'),
    native: () => import('../locales/de/native.json'),
    paywall: () => import('../locales/de/paywall.json'),
    regions: () => import('../locales/de/regions.json'),
    removal: () => import('../locales/de/removal.json'),
    settings: () => import('../locales/de/settings.json'),
    species: () => import('../locales/de/species.json'),
  },
  en: {
    bites: () => import('../locales/en/bites.json'),
    care: () => import('../locales/en/care.json'),
    common: () => import('../locales/en/common.json'),
    countries: () => import('../locales/en/countries.json'),
    diseases: () => import('../locales/en/diseases.json'),
    guide: () => import('../locales/en/guide.json'),
    identify: () => import('../locales/en/identify.json'),
    legal: () => import('../locales/en/legal.json'),
    map: () => import('../locales/en/map.json'),
    native: () => import('../locales/en/native.json'),
    paywall: () => import('../locales/en/paywall.json'),
    regions: () => import('../locales/en/regions.json'),
    removal: () => import('../locales/en/removal.json'),
    settings: () => import('../locales/en/settings.json'),
    species: () => import('../locales/en/species.json'),
  },
  es: {
    bites: () => import('../locales/es/bites.json'),
    care: () => import('../locales/es/care.json'),
    common: () => import('../locales/es/common.json'),
    countries: () => import('../locales/es/countries.json'),
    diseases: () => import('../locales/es/diseases.json'),
    guide: () => import('../locales/es/guide.json'),
    identify: () => import('../locales/es/identify.json'),
    legal: () => import('../locales/es/legal.json'),
    map: () => import('../locales/es/map.json'),
    native: () => import('../locales/es/native.json'),
    paywall: () => import('../locales/es/paywall.json'),
    regions: () => import('../locales/es/regions.json'),
    removal: () => import('../locales/es/removal.json'),
    settings: () => import('../locales/es/settings.json'),
    species: () => import('../locales/es/species.json'),
  },
  fi: {
    bites: () => import('../locales/fi/bites.json'),
    care: () => import('../locales/fi/care.json'),
    common: () => import('../locales/fi/common.json'),
    countries: () => import('../locales/fi/countries.json'),
    diseases: () => import('../locales/fi/diseases.json'),
    guide: () => import('../locales/fi/guide.json'),
    identify: () => import('../locales/fi/identify.json'),
    legal: () => import('../locales/fi/legal.json'),
    map: () => import('../locales/fi/map.json'),
    native: () => import('../locales/fi/native.json'),
    paywall: () => import('../locales/fi/paywall.json'),
    regions: () => import('../locales/fi/regions.json'),
    removal: () => import('../locales/fi/removal.json'),
    settings: () => import('../locales/fi/settings.json'),
    species: () => import('../locales/fi/species.json'),
  },
  fr: {
    bites: () => import('../locales/fr/bites.json'),
    care: () => import('../locales/fr/care.json'),
    common: () => import('../locales/fr/common.json'),
    countries: () => import('../locales/fr/countries.json'),
    diseases: () => import('../locales/fr/diseases.json'),
    guide: () => import('../locales/fr/guide.json'),
    identify: () => import('../locales/fr/identify.json'),
    legal: () => import('../locales/fr/legal.json'),
    map: () => import('../locales/fr/map.json'),
    native: () => import('../locales/fr/native.json'),
    paywall: () => import('../locales/fr/paywall.json'),
    regions: () => import('../locales/fr/regions.json'),
    removal: () => import('../locales/fr/removal.json'),
    settings: () => import('../locales/fr/settings.json'),
    species: () => import('../locales/fr/species.json'),
  },
  it: {
    bites: () => import('../locales/it/bites.json'),
    care: () => import('../locales/it/care.json'),
    common: () => import('../locales/it/common.json'),
    countries: () => import('../locales/it/countries.json'),
    diseases: () => import('../locales/it/diseases.json'),
    guide: () => import('../locales/it/guide.json'),
    identify: () => import('../locales/it/identify.json'),
    legal: () => import('../locales/it/legal.json'),
    map: () => import('../locales/it/map.json'),
    native: () => import('../locales/it/native.json'),
    paywall: () => import('../locales/it/paywall.json'),
    regions: () => import('../locales/it/regions.json'),
    removal: () => import('../locales/it/removal.json'),
    settings: () => import('../locales/it/settings.json'),
    species: () => import('../locales/it/species.json'),
  },
  ja: {
    bites: () => import('../locales/ja/bites.json'),
    care: () => import('../locales/ja/care.json'),
    common: () => import('../locales/ja/common.json'),
    countries: () => import('../locales/ja/countries.json'),
    diseases: () => import('../locales/ja/diseases.json'),
    guide: () => import('../locales/ja/guide.json'),
    identify: () => import('../locales/ja/identify.json'),
    legal: () => import('../locales/ja/legal.json'),
    map: () => import('../locales/ja/map.json'),
    native: () => import('../locales/ja/native.json'),
    paywall: () => import('../locales/ja/paywall.json'),
    regions: () => import('../locales/ja/regions.json'),
    removal: () => import('../locales/ja/removal.json'),
    settings: () => import('../locales/ja/settings.json'),
    species: () => import('../locales/ja/species.json'),
  },
  ko: {
    bites: () => import('../locales/ko/bites.json'),
    care: () => import('../locales/ko/care.json'),
    common: () => import('../locales/ko/common.json'),
    countries: () => import('../locales/ko/countries.json'),
    diseases: () => import('../locales/ko/diseases.json'),
    guide: () => import('../locales/ko/guide.json'),
    identify: () => import('../locales/ko/identify.json'),
    legal: () => import('../locales/ko/legal.json'),
    map: () => import('../locales/ko/map.json'),
    native: () => import('../locales/ko/native.json'),
    paywall: () => import('../locales/ko/paywall.json'),
    regions: () => import('../locales/ko/regions.json'),
    removal: () => import('../locales/ko/removal.json'),
    settings: () => import('../locales/ko/settings.json'),
    species: () => import('../locales/ko/species.json'),
  },
  nl: {
    bites: () => import('../locales/nl/bites.json'),
    care: () => import('../locales/nl/care.json'),
    common: () => import('../locales/nl/common.json'),
    countries: () => import('../locales/nl/countries.json'),
    diseases: () => import('../locales/nl/diseases.json'),
    guide: () => import('../locales/nl/guide.json'),
    identify: () => import('../locales/nl/identify.json'),
    legal: () => import('../locales/nl/legal.json'),
    map: () => import('../locales/nl/map.json'),
    native: () => import('../locales/nl/native.json'),
    paywall: () => import('../locales/nl/paywall.json'),
    regions: () => import('../locales/nl/regions.json'),
    removal: () => import('../locales/nl/removal.json'),
    settings: () => import('../locales/nl/settings.json'),
    species: () => import('../locales/nl/species.json'),
  },
  pl: {
    bites: () => import('../locales/pl/bites.json'),
    care: () => import('../locales/pl/care.json'),
    common: () => import('../locales/pl/common.json'),
    countries: () => import('../locales/pl/countries.json'),
    diseases: () => import('../locales/pl/diseases.json'),
    guide: () => import('../locales/pl/guide.json'),
    identify: () => import('../locales/pl/identify.json'),
    legal: () => import('../locales/pl/legal.json'),
    map: () => import('../locales/pl/map.json'),
    native: () => import('../locales/pl/native.json'),
    paywall: () => import('../locales/pl/paywall.json'),
    regions: () => import('../locales/pl/regions.json'),
    removal: () => import('../locales/pl/removal.json'),
    settings: () => import('../locales/pl/settings.json'),
    species: () => import('../locales/pl/species.json'),
  },
  sv: {
    bites: () => import('../locales/sv/bites.json'),
    care: () => import('../locales/sv/care.json'),
    common: () => import('../locales/sv/common.json'),
    countries: () => import('../locales/sv/countries.json'),
    diseases: () => import('../locales/sv/diseases.json'),
    guide: () => import('../locales/sv/guide.json'),
    identify: () => import('../locales/sv/identify.json'),
    legal: () => import('../locales/sv/legal.json'),
    map: () => import('../locales/sv/map.json'),
    native: () => import('../locales/sv/native.json'),
    paywall: () => import('../locales/sv/paywall.json'),
    regions: () => import('../locales/sv/regions.json'),
    removal: () => import('../locales/sv/removal.json'),
    settings: () => import('../locales/sv/settings.json'),
    species: () => import('../locales/sv/species.json'),
  },
};
