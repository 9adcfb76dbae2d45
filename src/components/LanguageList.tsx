import type { ReactElement } from 'react';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../data/content/i18n/localeIndex';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

const sortedLanguages = [...LANGUAGES].sort((first, second) =>
  LANGUAGE_NAMES[first].localeCompare(LANGUAGE_NAMES[second], 'en'),
);

interface LanguageListProps {
  value: Language | null;
  onChange(language: Language): void;
}

export function LanguageList({ value, onChange }: LanguageListProps): ReactElement {
  return (
    <ListGroup>
      {sortedLanguages.map((language) => (
        <ListRow
          key={language}
          role="radio"
          title={LANGUAGE_NAMES[language]}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </ListGroup>
  );
}
