import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { BiteLoader } from '../../components/bites/BiteLoader';
import { DiscardChangesSheet } from '../../components/bites/DiscardChangesSheet';
import { PhotoField } from '../../components/bites/PhotoField';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { MAX_NOTES_LENGTH, type Bite } from '../../data/bites/bite';
import { deleteObservation } from '../../data/bites/observationThunks';
import { getLatestObservationDate } from '../../data/care/observationDraft';
import { selectToday } from '../../data/device/deviceSlice';
import { useLeaveGuard } from '../../hooks/bites/useLeaveGuard';
import { useObservationForm } from '../../hooks/care/useObservationForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { ObservationDateField } from './ObservationDateField';
import { WidthField } from './WidthField';

type EditorProps = ScreenProps<'ObservationEditor'>;

function ObservationEditor({
  bite,
  navigation,
  route,
}: EditorProps & { bite: Bite }): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { observationId, date = getLatestObservationDate(bite, today) } = route.params;
  const observation = bite.observations.find(({ id }) => id === observationId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const widthFieldOffset = useRef(0);
  const form = useObservationForm({
    biteId: bite.id,
    observation,
    defaultDate: date,
    onInvalid: () => scrollRef.current?.scrollTo({ y: widthFieldOffset.current, animated: false }),
    onSaved: openTimeline,
  });
  const guard = useLeaveGuard(form.hasChanges);
  const deletion = useAsyncAction(async (id: string) => {
    await dispatch(deleteObservation(bite.id, id));
    setIsConfirmingDelete(false);
  });

  /** The timeline shows the result, and the prompt if a width has grown. */
  function openTimeline(): void {
    guard.allowLeaving();
    navigation.popTo('BiteTimeline', { biteId: bite.id });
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
        <>
          <Button
            variant="dangerPlain"
            icon="trash-can-outline"
            label={t('entry.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
          <ConfirmSheet
            isDestructive
            isVisible={isConfirmingDelete}
            title={t('entry.delete')}
            message={t('entry.deleteMessage')}
            confirmLabel={t('common:actions.delete')}
            isPending={deletion.isPending}
            onConfirm={() => deletion.run(observationId)}
            onClose={() => setIsConfirmingDelete(false)}
            onHidden={observation ? undefined : openTimeline}
          >
            {deletion.hasFailed && <SaveFailedNotice />}
          </ConfirmSheet>
        </>
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

export function ObservationEditorScreen(props: EditorProps): ReactElement {
  return (
    <BiteLoader biteId={props.route.params.biteId}>
      {(bite) => <ObservationEditor bite={bite} {...props} />}
    </BiteLoader>
  );
}
