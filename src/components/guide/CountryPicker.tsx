import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLocale } from '../../data/content/i18n/languageSelectors';
import type { CountryCode } from '../../data/regions/countries';
import { searchCountries } from '../../data/regions/searchCountries';
import { useAppSelector } from '../../hooks/useStore';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface CountryListProps {
  /** Null is "Another country". */
  value: CountryCode | null;
  onChange(country: CountryCode | null): void;
}

function CountryList({ value, onChange }: CountryListProps): ReactElement {
  const { t } = useTranslation(['guide', 'countries']);
  const locale = useAppSelector(selectLocale);
  const [query, setQuery] = useState('');
  const getName = (country: CountryCode | null): string => t(`countries:${country ?? 'other'}`);
  const matches = searchCountries(query, getName, locale);
  // Without a query, the selected country comes first.
  const countries = new Set([...(query ? [] : [value]), ...matches, null]);
  return (
    <>
      <TextField
        label={t('country.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      {matches.length === 0 && (
        <Text variant="callout" color="textSecondary">
          {t('country.noMatch')}
        </Text>
      )}
      <ListGroup>
        {[...countries].map((country) => (
          <ListRow
            key={country}
            role="radio"
            title={getName(country)}
            isSelected={country === value}
            onPress={() => onChange(country)}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface CountryPickerProps extends CountryListProps {
  title: string;
  /** Says what the choice affects. */
  hint?: string;
  isVisible: boolean;
  /** Also called after `onChange`. */
  onClose(): void;
}

export function CountryPicker({
  title,
  hint,
  isVisible,
  value,
  onChange,
  onClose,
}: CountryPickerProps): ReactElement {
  function selectCountry(country: CountryCode | null): void {
    onChange(country);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      {hint ? (
        <Text variant="callout" color="textSecondary">
          {hint}
        </Text>
      ) : null}
      <CountryList value={value} onChange={selectCountry} />
    </Sheet>
  );
}
