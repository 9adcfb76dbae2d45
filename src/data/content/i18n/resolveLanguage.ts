import { parseLocaleTag } from '../../device/parseLocaleTag';
import { LANGUAGES, type Language } from './localeIndex';

export const FALLBACK_LANGUAGE: Language = 'en';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first of the device's languages that the app has. */
export function resolveLanguage(localeTags: string[]): Language {
  const codes = localeTags.map((tag) => parseLocaleTag(tag).language);
  return codes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}

/** Returns the tag that formats dates and numbers: `language`, as written in the device's region. */
export function resolveLocale(language: Language, localeTags: string[]): string {
  const locales = localeTags.map(parseLocaleTag);
  const region = (locales.find((locale) => locale.language === language) ?? locales[0])?.region;
  return region ? `${language}-${region}` : language;
}
