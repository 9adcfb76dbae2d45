import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DeleteBiteSheet } from '../../components/bites/DeleteBiteSheet';
import { DiscardChangesSheet } from '../../components/bites/DiscardChangesSheet';
import { MissingBite } from '../../components/bites/MissingBite';
import { Button } from '../../components/Button';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import {
  createDraftOfBite,
  createEmptyDraft,
  createSiblingDraft,
  type DraftErrors,
} from '../../data/bites/biteDraft';
import { selectBiteById } from '../../data/bites/biteSelectors';
import { useBiteForm } from '../../hooks/bites/useBiteForm';
import { useLeaveGuard } from '../../hooks/bites/useLeaveGuard';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { BiteFields } from './editor/BiteFields';

function BiteEditor({ navigation, route }: ScreenProps<'BiteEditor'>): ReactElement {
  const { biteId, copyFromBiteId, stagedTickId } = route.params ?? {};
  const { t } = useTranslation(['bites', 'common']);
  const { clock } = useServices();
  const currentCountry = useCurrentCountry();
  const bite = useAppSelector((state) => selectBiteById(state, biteId));
  const siblingBite = useAppSelector((state) => selectBiteById(state, copyFromBiteId));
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

  function storeSectionOffset(field: keyof DraftErrors, offset: number): void {
    sectionOffsets.current[field] = offset;
  }

  const form = (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={biteId ? t('editor.editTitle') : t('editor.newTitle')} />}
      footer={
        <>
          {save.hasFailed && <SaveFailedNotice />}
          <Button label={t('common:actions.save')} isLoading={save.isPending} onPress={save.run} />
        </>
      }
    >
      <BiteFields
        draft={draft}
        errors={errors}
        bite={bite}
        isInitiallyExpanded={Boolean(biteId ?? stagedTickId)}
        onChange={updateDraft}
        onSectionLayout={storeSectionOffset}
      />
      {bite && (
        <Button
          variant="dangerPlain"
          icon="trash-can-outline"
          label={t('delete.action')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </Screen>
  );

  return (
    <>
      {isMissing ? <MissingBite /> : form}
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
