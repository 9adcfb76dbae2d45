import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DiscardChangesSheet } from '../../components/bites/DiscardChangesSheet';
import { MissingBite } from '../../components/bites/MissingBite';
import { PhotoField } from '../../components/bites/PhotoField';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { MAX_NOTES_LENGTH } from '../../data/bites/bite';
import { selectBiteById } from '../../data/bites/biteSelectors';
import type { DatedBite } from '../../data/bites/watch';
import { getLatestObservationDate } from '../../data/care/observationDraft';
import { selectToday } from '../../data/device/deviceSlice';
import { useLeaveGuard } from '../../hooks/bites/useLeaveGuard';
import { useObservationForm } from '../../hooks/care/useObservationForm';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { DeleteObservationButton } from './DeleteObservationButton';
import { ObservationDateField } from './ObservationDateField';
import { WidthField } from './WidthField';

type EditorProps = ScreenProps<'ObservationEditor'>;

function ObservationEditor({
  bite,
  navigation,
  route,
}: EditorProps & { bite: DatedBite }): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const today = useAppSelector(selectToday);
  const { biteId, observationId, date = getLatestObservationDate(bite, today) } = route.params;
  const scrollRef = useRef<ScrollView>(null);
  const widthFieldOffset = useRef(0);
  const form = useObservationForm({
    biteId,
    observationId,
    defaultDate: date,
    onInvalid: () => scrollRef.current?.scrollTo({ y: widthFieldOffset.current, animated: false }),
    onSaved: openTimeline,
  });
  const guard = useLeaveGuard(form.hasChanges);

  /** The timeline shows the result, and the prompt if a width has grown. */
  function openTimeline(): void {
    guard.allowLeaving();
    navigation.popTo('BiteTimeline', { biteId });
  }

  const footer = (
    <>
      {form.error === 'empty' && (
        <Notice isAlert tone="warning" message={t('entry.errors.empty')} />
      )}
      {form.save.hasFailed && <SaveFailedNotice />}
      <Button
        label={t('common:actions.save')}
        isLoading={form.save.isPending}
        onPress={form.save.run}
      />
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('entry.title')} />}
      footer={footer}
    >
      <ObservationDateField
        bite={bite}
        date={form.draft.date}
        onChange={(nextDate) => form.changeDraft({ date: nextDate })}
      />
      <PhotoField photo={form.draft.photo} onChange={(photo) => form.changeDraft({ photo })} />
      {!form.draft.photo && <Footnote text={t('entry.photoHint')} />}
      <WidthField
        text={form.widthText}
        unit={form.unit}
        error={form.error === 'empty' ? undefined : form.error}
        onChangeText={(width) => form.changeDraft({ width })}
        onChangeUnit={form.changeUnit}
        onLayout={({ nativeEvent }) => (widthFieldOffset.current = nativeEvent.layout.y)}
      />
      <TextField
        multiline
        label={t('entry.note')}
        value={form.draft.note}
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={(note) => form.changeDraft({ note })}
      />
      {observationId && (
        <DeleteObservationButton
          biteId={biteId}
          observationId={observationId}
          onDeleted={openTimeline}
        />
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

/** Selects only the bite's date, so that saving does not render the form once more as it closes. */
export function ObservationEditorScreen(props: EditorProps): ReactElement {
  const { biteId } = props.route.params;
  const occurredAt = useAppSelector((state) => selectBiteById(state, biteId)?.occurredAt);
  if (!occurredAt) return <MissingBite />;
  return <ObservationEditor key={biteId} bite={{ occurredAt }} {...props} />;
}
