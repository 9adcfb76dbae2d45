import { readFileSync } from 'node:fs';
import { NAMESPACES } from '../src/data/content/i18n/localeIndex';

export const LOCALES_DIRECTORY = 'src/data/content/locales';

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(value, key) {
  if (typeof value === 'string') return [[key, value]];
  const separator = key.endsWith(':') ? '' : '.';
  return Object.entries(value).flatMap(([name, child]) =>
    flattenMessages(child, key + separator + name),
  );
}

/** Returns a Map from keys such as `guide:home.species` to their texts. */
export function readLocaleMessages(language) {
  return new Map(
    NAMESPACES.flatMap((namespace) => {
      const text = readFileSync(`${LOCALES_DIRECTORY}/${language}/${namespace}.json`, 'utf8');
      return flattenMessages(JSON.parse(text), `${namespace}:`);
    }),
  );
}
