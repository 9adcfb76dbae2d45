import { createInstance, type BackendModule, type i18n } from 'i18next';
import { localeLoaders, NAMESPACES, type Language, type Namespace } from './localeIndex';
import { FALLBACK_LANGUAGE } from './resolveLanguage';

/** Evaluates a language's files only when that language is first used. */
const bundledLocales: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read(language: Language, namespace: Namespace, callback) {
    localeLoaders[language][namespace]().then(
      (file) => callback(null, file.default),
      (error: Error) => callback(error, null),
    );
  },
};

export function createI18n(): i18n {
  return createInstance().use(bundledLocales);
}

/** `locale` is a tag such as de-CH: its language selects the texts, and all of it formats numbers. */
export async function initializeI18n(instance: i18n, locale: string): Promise<void> {
  await instance.init({
    lng: locale,
    load: 'languageOnly',
    fallbackLng: FALLBACK_LANGUAGE,
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // Interpolated values are users' own text: it is neither escaped nor expanded again.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}
