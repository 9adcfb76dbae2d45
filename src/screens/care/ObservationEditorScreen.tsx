import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/bites/PhotoField';
import { Button } from '../../components/Button';
import { BiteLoader } from '../../components/care/BiteLoader';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { MAX_NOTES_LENGTH, type Bite } from '../../data/bites/bite';
import { deleteObservation } from '../../data/bites/observationThunks';
import { getLatestObservationDate } from '../../data/care/observationDraft';
import { selectToday } from '../../data/device/deviceSlice';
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
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const form = useObservationForm({
    biteId: bite.id,
    observation: bite.observations.find(({ id }) => id === observationId),
    defaultDate: date,
    onSaved: () => setIsFinished(true),
  });
  const deletion = useAsyncAction(async (id: string) => {
    await dispatch(deleteObservation(bite.id, id));
    setIsFinished(true);
  });

  usePreventRemove(form.hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  // The timeline shows the saved entry, and the prompt if its width has grown.
  useEffect(() => {
    if (isFinished) navigation.popTo('BiteTimeline', { biteId: bite.id });
  }, [bite.id, isFinished, navigation]);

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
    <Screen header={<ScreenHeader title={t('entry.title')} />} footer={footer}>
      <ObservationDateField
        bite={bite}
        date={form.draft.date}
        onChange={(nextDate) => form.changeDraft({ date: nextDate })}
      />
      <PhotoField photo={form.draft.photo} onChange={(photo) => form.changeDraft({ photo })} />
      <WidthField
        text={form.widthText}
        unit={form.unit}
        error={form.error === 'empty' ? undefined : form.error}
        onChangeText={(width) => form.changeDraft({ width })}
        onChangeUnit={form.changeUnit}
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
          >
            {deletion.hasFailed && <SaveFailedNotice />}
          </ConfirmSheet>
        </>
      )}
      <ConfirmSheet
        isDestructive
        isVisible={blockedAction !== undefined}
        title={t('entry.discardTitle')}
        message={t('entry.discardMessage')}
        confirmLabel={t('entry.discard')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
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
