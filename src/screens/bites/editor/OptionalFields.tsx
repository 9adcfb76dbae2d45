import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Deferred } from '../../../components/Deferred';
import { GenusTiles } from '../../../components/GenusTiles';
import { CountryPicker } from '../../../components/guide/CountryPicker';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { MAX_NOTES_LENGTH } from '../../../data/bites/bite';
import type { BiteDraft, DraftErrors } from '../../../data/bites/biteDraft';
import { spacing } from '../../../data/theme/layout';
import { AttachmentField } from './AttachmentField';
import { DateTimeField } from './DateTimeField';

interface OptionalFieldsProps {
  draft: BiteDraft;
  errors: DraftErrors;
  onChange(changes: Partial<BiteDraft>): void;
}

export function OptionalFields({ draft, errors, onChange }: OptionalFieldsProps): ReactElement {
  const { t } = useTranslation(['bites', 'countries']);
  const [isPickingCountry, setIsPickingCountry] = useState(false);

  function selectGenus(genus: BiteDraft['genus']): void {
    if (genus !== draft.genus) onChange({ genus, genusConfidence: null });
  }

  return (
    <View style={styles.fields}>
      <SectionHeading title={t('editor.removal')} />
      <DateTimeField
        label={t('facts.removedAt')}
        value={draft.removedAt ?? draft.occurredAt}
        error={errors.removedAt && t(`editor.errors.${errors.removedAt}`)}
        onChange={(removedAt) => onChange({ removedAt })}
      />

      <Deferred>
        <SectionHeading title={t('editor.attachment')} />
        <Text variant="callout" color="textSecondary">
          {t('editor.attachmentHint')}
        </Text>
        <AttachmentField
          value={draft.attachmentTime}
          onChange={(attachmentTime) => onChange({ attachmentTime })}
        />

        <SectionHeading title={t('editor.country')} />
        <Card isFlush>
          <ListRow
            icon="earth"
            title={t(`countries:${draft.country ?? 'other'}`)}
            onPress={() => setIsPickingCountry(true)}
          />
        </Card>
        <CountryPicker
          title={t('editor.country')}
          isVisible={isPickingCountry}
          value={draft.country}
          onChange={(country) => onChange({ country })}
          onClose={() => setIsPickingCountry(false)}
        />

        <SectionHeading title={t('editor.genus')} />
        <GenusTiles
          label={t('editor.genus')}
          unknownLabel={t('editor.unknown')}
          value={draft.genus}
          onChange={selectGenus}
        />

        <View style={styles.notes}>
          <TextField
            multiline
            label={t('facts.notes')}
            hint={t('editor.notesLength', {
              length: draft.notes.length,
              maxLength: MAX_NOTES_LENGTH,
            })}
            value={draft.notes}
            maxLength={MAX_NOTES_LENGTH}
            onChangeText={(notes) => onChange({ notes })}
          />
        </View>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md }, notes: { marginTop: spacing.md } });
