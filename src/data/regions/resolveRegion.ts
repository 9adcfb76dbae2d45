import { getTimezone } from 'countries-and-timezones';
import { parseLocaleTag } from '../device/parseLocaleTag';
import { isCountryCode, type CountryCode } from './countries';
import { findCountryRegion } from './countryRegions';
import type { RegionId } from './regions';
import { getUsRegionInTimeZone } from './usRegions';

export interface DeviceLocale {
  localeTags: string[];
  timeZone: string;
}

export interface RegionSettings {
  regionMode: 'auto' | 'manual';
  /** The manual choice. Null until the user makes one. */
  regionId: RegionId | null;
  /** The last position's region. Null if the guide covers no region there. */
  lastAutoRegionId: RegionId | null;
  lastAutoCountry: string | null;
  /** The device's time zone when the last position was found. */
  lastAutoTimeZone: string | null;
}

/** The country to assume for a tag without a region subtag, where the language points to one. */
// prettier-ignore
const LANGUAGE_COUNTRIES: Record<string, CountryCode> = {
  cs: 'CZ', da: 'DK', de: 'DE', fi: 'FI', fr: 'FR', it: 'IT', ja: 'JP', ko: 'KR', nb: 'NO',
  nl: 'NL', nn: 'NO', no: 'NO', pl: 'PL', sv: 'SE',
};

function getTimeZoneCountry(timeZone: string): string | undefined {
  return getTimezone(timeZone)?.countries[0];
}

function getLocaleCountry({ localeTags, timeZone }: DeviceLocale): string | undefined {
  const { language, region } = parseLocaleTag(localeTags[0] ?? '');
  // A numeric region, such as 419 for Latin America, names no country.
  if (region?.length === 2) return region;
  return getTimeZoneCountry(timeZone) ?? LANGUAGE_COUNTRIES[language];
}

export function resolveLocaleRegion(locale: DeviceLocale): RegionId {
  const localeCountry = getLocaleCountry(locale);
  // Phones everywhere default to en-US, so that tag counts only in a US time zone.
  const country = localeCountry === 'US' ? getTimeZoneCountry(locale.timeZone) : localeCountry;
  if (country === 'US') {
    return getUsRegionInTimeZone(getTimezone(locale.timeZone)?.aliasOf ?? locale.timeZone);
  }
  return findCountryRegion(country ?? '') ?? 'general';
}

/** Returns the region that the guide shows: the manual choice, the position's, or the locale's. */
export function resolveRegion(settings: RegionSettings, locale: DeviceLocale): RegionId {
  const regionId = settings.regionMode === 'manual' ? settings.regionId : settings.lastAutoRegionId;
  return regionId ?? resolveLocaleRegion(locale);
}

/**
 * Returns the country that the user is in: the position's, the time zone's, or the locale's.
 * Null means a country that the guide does not cover, where another country's numbers would be wrong.
 */
export function resolveCurrentCountry(
  settings: RegionSettings,
  locale: DeviceLocale,
): CountryCode | null {
  // A changed time zone means that the user has travelled since the last position.
  const isPositionCurrent =
    settings.regionMode === 'auto' && settings.lastAutoTimeZone === locale.timeZone;
  const country =
    (isPositionCurrent ? settings.lastAutoCountry : null) ??
    getTimeZoneCountry(locale.timeZone) ??
    getLocaleCountry(locale);
  return country && isCountryCode(country) ? country : null;
}
