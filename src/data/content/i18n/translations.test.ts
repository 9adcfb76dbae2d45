import { readdirSync } from 'node:fs';
import {
  LOCALES_DIRECTORY,
  PLURAL_SUFFIX,
  readLocaleMessages,
} from '../../../../test/readLocaleMessages';
import { COUNTRIES } from '../../regions/countries';
import { FIGURES } from '../figures';
import { LANGUAGES } from './localeIndex';

/** Each language writes as many of these as its readers need. */
const REGION_PRECAUTION_KEY = /^regions:\w+\.precautions\.\d+$/;
/** Places and species may be spelled as in English. */
const PROPER_NAME_KEY = /^countries:|^(species|regions):.*\.name$/;
const PLACEHOLDER = /\{\{(\w+)[^}]*\}\}/g;

const english = readLocaleMessages('en');
const phoneNumbers = Object.values(COUNTRIES).flatMap((country) =>
  `${country.emergencyNumber} ${country.nonEmergencyNumber}`.split(/\D+/),
);

const getEnglishText = (key) => english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
const listPlaceholders = (text) =>
  [...new Set([...text.matchAll(PLACEHOLDER)].map((match) => match[1]))].sort();
const listPluralKeys = (messages) => [...messages.keys()].filter((key) => PLURAL_SUFFIX.test(key));

function listBaseKeys(messages) {
  const keys = [...messages.keys()].map((key) =>
    key.replace(REGION_PRECAUTION_KEY.test(key) ? /\.\d+$/ : PLURAL_SUFFIX, ''),
  );
  return [...new Set(keys)].sort();
}

test('the locale index lists every language directory', () => {
  expect(LANGUAGES).toEqual(readdirSync(LOCALES_DIRECTORY).sort());
});

describe.each(LANGUAGES)('language %s', (language) => {
  const messages = readLocaleMessages(language);
  const findKeys = (predicate) =>
    [...messages].filter(([key, text]) => predicate(key, text)).map(([key]) => key);

  test('has exactly the keys of English', () => {
    expect(listBaseKeys(messages)).toEqual(listBaseKeys(english));
  });

  test('has no empty text', () => {
    expect(findKeys((_key, text) => text.trim() === '')).toEqual([]);
  });

  test('has each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listPluralKeys(english).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(new Set(listPluralKeys(messages))).toEqual(new Set(expectedKeys));
  });

  test('uses the placeholders of English', () => {
    // A singular may spell out its count, as in "one report".
    const describePlaceholders = (key, text) =>
      listPlaceholders(text)
        .filter((name) => !(name === 'count' && key.endsWith('_one')))
        .join();
    const mismatchedKeys = findKeys(
      (key, text) =>
        !REGION_PRECAUTION_KEY.test(key) &&
        describePlaceholders(key, text) !== describePlaceholders(key, getEnglishText(key)),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('quotes only known figures in regional precautions', () => {
    const keysWithUnknownFigures = findKeys(
      (key, text) =>
        REGION_PRECAUTION_KEY.test(key) &&
        listPlaceholders(text).some((name) => !(name in FIGURES)),
    );

    expect(keysWithUnknownFigures).toEqual([]);
  });

  test('writes no figure of its own', () => {
    // Japanese and Korean write "a day" as "1 day", so single digits are not figures.
    const keysWithOwnFigures = findKeys((key, text) =>
      (text.match(/\d{2,}/g) ?? []).some(
        (digits) => !getEnglishText(key).includes(digits) && !phoneNumbers.includes(digits),
      ),
    );

    expect(keysWithOwnFigures).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'language %s has no prose left in English',
  (language) => {
    const isProse = (text) =>
      (text.replace(PLACEHOLDER, '').match(/\b[a-z]{2,}\b/g) ?? []).length >= 2;
    const identicalKeys = [...readLocaleMessages(language)]
      .filter(
        ([key, text]) => !PROPER_NAME_KEY.test(key) && isProse(text) && text === english.get(key),
      )
      .map(([key]) => key);

    expect(identicalKeys).toEqual([]);
  },
);
