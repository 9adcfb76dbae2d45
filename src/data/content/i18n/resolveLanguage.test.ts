import fc from 'fast-check';
import { resolveLanguage, resolveLocale } from './resolveLanguage';

test.each([
  [['de_CH'], 'de'],
  [['en-DE'], 'en'],
  [['sv'], 'sv'],
  [['FI_fi.UTF-8'], 'fi'],
  [['nb-NO'], 'en'],
  [['zh_Hans'], 'en'],
  [['fil-PH'], 'en'],
  [['nb-NO', 'sv-SE'], 'sv'],
  [[], 'en'],
])('the locale tags %j resolve to the language %s', (localeTags, expected) => {
  expect(resolveLanguage(localeTags)).toBe(expected);
});

test.each([
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['en', ['nb-NO'], 'en-NO'],
  ['es', ['es-419'], 'es-419'],
  ['sv', ['sv-u-ca-gregory'], 'sv'],
])('the language %s on a device with %j formats as %s', (language, localeTags, expected) => {
  expect(resolveLocale(language, localeTags)).toBe(expected);
});

test('any locale tag resolves to a locale that Intl accepts', () => {
  const tags = fc.oneof(fc.string(), fc.stringMatching(/^[a-z]{2,3}([-_][a-zA-Z0-9]{1,5}){0,3}$/));
  fc.assert(
    fc.property(fc.array(tags), (localeTags) => {
      const locale = resolveLocale(resolveLanguage(localeTags), localeTags);
      expect(Intl.getCanonicalLocales(locale)).toHaveLength(1);
    }),
    { seed: 20270110 },
  );
});
