import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { selectObservationById } from '../../data/bites/biteSelectors';
import { saveObservation } from '../../data/bites/observationThunks';
import { selectWidthUnit } from '../../data/care/careSelectors';
import {
  createObservationDraft,
  validateObservationDraft,
  type ObservationDraft,
  type ObservationError,
} from '../../data/care/observationDraft';
import { formatWidthNumber, type WidthUnit } from '../../data/care/width';
import { selectLocale } from '../../data/content/i18n/languageSelectors';
import type { CalendarDate } from '../../data/dates/calendarDate';
import { updateSettings } from '../../data/settings/settingsThunks';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useAppDispatch, useAppSelector, useAppStore } from '../useStore';

interface ObservationForm {
  draft: ObservationDraft;
  unit: WidthUnit;
  widthText: string;
  /** Set by a refused save, until the next change. */
  error: ObservationError | undefined;
  hasChanges: boolean;
  changeDraft(changes: Partial<ObservationDraft>): void;
  changeUnit(unit: WidthUnit): void;
  save: AsyncAction<[]>;
}

interface ObservationFormOptions {
  biteId: string;
  /** Undefined for a new observation. */
  observationId: string | undefined;
  defaultDate: CalendarDate;
  onInvalid(): void;
  onSaved(): void;
}

export function useObservationForm({
  biteId,
  observationId,
  defaultDate,
  onInvalid,
  onSaved,
}: ObservationFormOptions): ObservationForm {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [observation] = useState(() =>
    selectObservationById(store.getState(), biteId, observationId),
  );
  const locale = useAppSelector(selectLocale);
  const [unit, setUnit] = useState(useAppSelector(selectWidthUnit));
  const [id] = useState(() => observation?.id ?? createUuid());
  const [initialDraft] = useState(() => createObservationDraft(observation, defaultDate));
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<ObservationError>();

  const formatDraftWidth = ({ width }: ObservationDraft): string =>
    typeof width === 'string' ? width : formatWidthNumber(width, unit, locale);

  const save = useAsyncAction(async () => {
    const result = validateObservationDraft(draft, unit);
    if ('error' in result) {
      setError(result.error);
      onInvalid();
      return;
    }
    const isWidthChanged = result.widthMillimetres !== observation?.widthMillimetres;
    const details = { id, ...result, ...(isWidthChanged && { isGrowthDismissed: false }) };
    const newPhoto = typeof draft.photo === 'string' ? undefined : draft.photo;
    await dispatch(saveObservation(biteId, details, newPhoto));
    onSaved();
  });

  return {
    draft,
    unit,
    widthText: formatDraftWidth(draft),
    error,
    save,
    hasChanges:
      draft.date !== initialDraft.date ||
      draft.photo !== initialDraft.photo ||
      draft.note !== initialDraft.note ||
      formatDraftWidth(draft) !== formatDraftWidth(initialDraft),
    changeDraft(changes) {
      setDraft((previous) => ({ ...previous, ...changes }));
      setError(undefined);
    },
    changeUnit(widthUnit) {
      setUnit(widthUnit);
      setError(undefined);
      // The form keeps its own unit, so a failed write only loses the default for next time.
      dispatch(updateSettings({ widthUnit })).catch(() => undefined);
    },
  };
}
