import { COUNTRY_CODES, type CountryCode } from './countries';

function removeAccentsAndCase(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the countries whose name contains `query`, in the alphabetical order of `locale`. */
export function searchCountries(
  query: string,
  getName: (country: CountryCode) => string,
  locale: string,
): CountryCode[] {
  const searchText = removeAccentsAndCase(query.trim());
  const collator = new Intl.Collator(locale);
  return COUNTRY_CODES.map((country) => ({ country, name: getName(country) }))
    .filter(({ name }) => removeAccentsAndCase(name).includes(searchText))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ country }) => country);
}
