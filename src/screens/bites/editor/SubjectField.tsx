import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { MAX_NAME_LENGTH, SUBJECT_KINDS, type Subject } from '../../../data/bites/bite';
import { selectNamedSubjects } from '../../../data/bites/biteSelectors';
import { useAppSelector } from '../../../hooks/useStore';

const MAX_SUGGESTION_COUNT = 8;

interface SubjectFieldProps {
  subject: Subject;
  onChange(subject: Subject): void;
}

export function SubjectField({ subject, onChange }: SubjectFieldProps): ReactElement {
  const { t } = useTranslation('bites');
  const suggestions = useAppSelector(selectNamedSubjects)
    .filter(({ kind }) => kind === subject.kind)
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <SegmentedControl
        label={t('editor.who')}
        options={SUBJECT_KINDS.map((kind) => ({ value: kind, label: t(`subjects.${kind}`) }))}
        value={subject.kind}
        onChange={(kind) => onChange(kind === subject.kind ? subject : { kind, name: '' })}
      />
      {subject.kind !== 'self' && (
        <TextField
          label={t('editor.name')}
          value={subject.name}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(name) => onChange({ ...subject, name })}
        />
      )}
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              isSelected={suggestion.name === subject.name}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
