import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoField } from '../../../components/bites/PhotoField';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Bite } from '../../../data/bites/bite';
import { changeSubject, type BiteDraft, type DraftErrors } from '../../../data/bites/biteDraft';
import { listChecksOutsideWatch } from '../../../data/bites/watch';
import { DateTimeField } from './DateTimeField';
import { LocationField } from './LocationField';
import { OptionalFields } from './OptionalFields';
import { SubjectField } from './SubjectField';

interface BiteFieldsProps {
  draft: BiteDraft;
  errors: DraftErrors;
  /** The stored bite, when one is being edited. */
  bite: Bite | undefined;
  isInitiallyExpanded: boolean;
  onChange(changes: Partial<BiteDraft>): void;
  /** Reports the vertical offset of the section that can show the error of `field`. */
  onSectionLayout(field: keyof DraftErrors, offset: number): void;
}

export function BiteFields({
  draft,
  errors,
  bite,
  isInitiallyExpanded,
  onChange,
  onSectionLayout,
}: BiteFieldsProps): ReactElement {
  const { t } = useTranslation('bites');
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const outsideCheckCount = listChecksOutsideWatch({
    occurredAt: draft.occurredAt.toISO(),
    checks: bite?.checks ?? [],
  }).length;

  return (
    <>
      <SectionHeading title={t('editor.who')} />
      <SubjectField
        subject={draft.subject}
        onChange={(subject) => onChange(changeSubject(draft, subject))}
      />

      <View onLayout={({ nativeEvent }) => onSectionLayout('location', nativeEvent.layout.y)}>
        <SectionHeading title={t('editor.where')} />
      </View>
      <LocationField
        isPet={draft.subject.kind === 'pet'}
        location={draft.location}
        error={errors.location && t(`editor.errors.${errors.location}`)}
        onChange={(location) => onChange({ location })}
      />

      <View onLayout={({ nativeEvent }) => onSectionLayout('occurredAt', nativeEvent.layout.y)}>
        <SectionHeading title={t('editor.when')} />
      </View>
      <DateTimeField
        label={t('facts.occurredAt')}
        value={draft.occurredAt}
        error={errors.occurredAt && t(`editor.errors.${errors.occurredAt}`)}
        onChange={(occurredAt) => onChange({ occurredAt })}
      />
      {outsideCheckCount > 0 && (
        <Notice message={t('editor.checksOutside', { count: outsideCheckCount })} />
      )}

      <SectionHeading title={t('editor.photo')} />
      <PhotoField photo={draft.photo} onChange={(photo) => onChange({ photo })} />

      <View onLayout={({ nativeEvent }) => onSectionLayout('removedAt', nativeEvent.layout.y)}>
        {isExpanded || errors.removedAt ? (
          <OptionalFields draft={draft} errors={errors} onChange={onChange} />
        ) : (
          <Card isFlush>
            <ListRow
              icon="playlist-plus"
              title={t('editor.more')}
              subtitle={t('editor.moreHint')}
              onPress={() => setIsExpanded(true)}
            />
          </Card>
        )}
      </View>
    </>
  );
}
