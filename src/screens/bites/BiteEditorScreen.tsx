import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { DeleteBiteSheet } from '../../components/bites/DeleteBiteSheet';
import { DiscardChangesSheet } from '../../components/bites/DiscardChangesSheet';
import { MissingBite } from '../../components/bites/MissingBite';
import { PhotoField } from '../../components/bites/PhotoField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useServices } from '../../context/ServicesContext';
import {
  changeSubject,
  createDraftOfBite,
  createEmptyDraft,
  createSiblingDraft,
} from '../../data/bites/biteDraft';
import { selectBiteById } from '../../data/bites/biteSelectors';
import { listChecksOutsideWatch } from '../../data/bites/watch';
import { useBiteForm } from '../../hooks/bites/useBiteForm';
import { useLeaveGuard } from '../../hooks/bites/useLeaveGuard';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { DateTimeField } from './editor/DateTimeField';
import { LocationField } from './editor/LocationField';
import { OptionalFields } from './editor/OptionalFields';
import { SubjectField } from './editor/SubjectField';

function BiteEditor({ navigation, route }: ScreenProps<'BiteEditor'>): ReactElement {
  const { biteId, copyFromBiteId, stagedTickId } = route.params ?? {};
  const { t } = useTranslation(['bites', 'common']);
  const { clock } = useServices();
  const currentCountry = useCurrentCountry();
  const bite = useAppSelector((state) => selectBiteById(state, biteId));
  const siblingBite = useAppSelector((state) => selectBiteById(state, copyFromBiteId));
  const [isExpanded, setIsExpanded] = useState(Boolean(biteId ?? stagedTickId));
  const [isDeleting, setIsDeleting] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef({ location: 0, occurredAt: 0, removedAt: 0 });

  const { draft, errors, hasChanges, updateDraft, save } = useBiteForm({
    stagedTickId,
    createDraft() {
      const now = clock.getNow();
      if (bite) return createDraftOfBite(bite, now);
      return siblingBite
        ? createSiblingDraft(siblingBite, now)
        : createEmptyDraft(now, currentCountry);
    },
    onInvalid({ location, occurredAt }) {
      const offsets = sectionOffsets.current;
      if (location) scrollRef.current?.scrollTo({ y: offsets.location });
      else scrollRef.current?.scrollTo({ y: occurredAt ? offsets.occurredAt : offsets.removedAt });
    },
    onSaved(savedBiteId) {
      guard.allowLeaving();
      if (biteId) navigation.goBack();
      else navigation.replace('BiteAftercare', { biteId: savedBiteId, isNew: true });
    },
  });
  const isMissing = biteId !== undefined && !bite;
  const guard = useLeaveGuard(hasChanges && !isMissing);

  const occurredAt = draft.occurredAt.toISO();
  const outsideCheckCount = listChecksOutsideWatch({
    occurredAt,
    checks: bite?.checks ?? [],
  }).length;

  function renderSectionHeading(section: 'location' | 'occurredAt', title: string): ReactElement {
    return (
      <View
        onLayout={({ nativeEvent }) => (sectionOffsets.current[section] = nativeEvent.layout.y)}
      >
        <SectionHeading title={title} />
      </View>
    );
  }

  return (
    <>
      {isMissing ? (
        <MissingBite />
      ) : (
        <Screen
          scrollRef={scrollRef}
          header={<ScreenHeader title={biteId ? t('editor.editTitle') : t('editor.newTitle')} />}
          footer={
            <>
              {save.hasFailed && <SaveFailedNotice />}
              <Button
                label={t('common:actions.save')}
                isLoading={save.isPending}
                onPress={save.run}
              />
            </>
          }
        >
          <SectionHeading title={t('editor.who')} />
          <SubjectField
            subject={draft.subject}
            onChange={(subject) => updateDraft(changeSubject(draft, subject))}
          />

          {renderSectionHeading('location', t('editor.where'))}
          <LocationField
            isPet={draft.subject.kind === 'pet'}
            location={draft.location}
            error={errors.location && t(`editor.errors.${errors.location}`)}
            onChange={(location) => updateDraft({ location })}
          />

          {renderSectionHeading('occurredAt', t('editor.when'))}
          <DateTimeField
            label={t('facts.occurredAt')}
            value={draft.occurredAt}
            error={errors.occurredAt && t(`editor.errors.${errors.occurredAt}`)}
            onChange={(value) => updateDraft({ occurredAt: value })}
          />
          {outsideCheckCount > 0 && (
            <Notice message={t('editor.checksOutside', { count: outsideCheckCount })} />
          )}

          <SectionHeading title={t('editor.photo')} />
          <PhotoField photo={draft.photo} onChange={(photo) => updateDraft({ photo })} />

          <View
            onLayout={({ nativeEvent }) =>
              (sectionOffsets.current.removedAt = nativeEvent.layout.y)
            }
          >
            {isExpanded || errors.removedAt ? (
              <OptionalFields draft={draft} errors={errors} onChange={updateDraft} />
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

          {bite && (
            <Button
              variant="dangerPlain"
              icon="trash-can-outline"
              label={t('delete.action')}
              onPress={() => setIsDeleting(true)}
            />
          )}
        </Screen>
      )}
      <DiscardChangesSheet guard={guard} />
      {biteId !== undefined && (
        <DeleteBiteSheet
          biteId={biteId}
          isVisible={isDeleting}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => navigation.popToTop()}
        />
      )}
    </>
  );
}

/** Navigating to the open editor replaces its parameters, which must start a new form. */
export function BiteEditorScreen(props: ScreenProps<'BiteEditor'>): ReactElement {
  return <BiteEditor key={JSON.stringify(props.route.params)} {...props} />;
}
