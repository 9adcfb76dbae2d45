import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  findDraftErrors,
  hasDraftChanged,
  parseDraft,
  type BiteDraft,
  type DraftErrors,
} from '../../data/bites/biteDraft';
import { stagedTickChanged } from '../../data/bites/bitesSlice';
import { saveBite } from '../../data/bites/biteThunks';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useNow } from '../useNow';
import { useAppDispatch, useAppSelector } from '../useStore';

interface BiteFormOptions {
  /** Called once. */
  createDraft(): BiteDraft;
  stagedTickId: string | undefined;
  onInvalid(errors: DraftErrors): void;
  onSaved(biteId: string): void;
}

interface BiteForm {
  draft: BiteDraft;
  errors: DraftErrors;
  hasChanges: boolean;
  updateDraft(changes: Partial<BiteDraft>): void;
  save: AsyncAction<[]>;
}

export function useBiteForm({
  createDraft,
  stagedTickId,
  onInvalid,
  onSaved,
}: BiteFormOptions): BiteForm {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const stagedTick = useAppSelector(({ bites }) =>
    bites.stagedTick?.id === stagedTickId ? bites.stagedTick : null,
  );
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState<BiteDraft>({
    ...initialDraft,
    ...stagedTick,
    id: initialDraft.id,
  });
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    if (stagedTick) dispatch(stagedTickChanged(null));
  }, [dispatch, stagedTick]);

  const save = useAsyncAction(async () => {
    const now = clock.getNow();
    const details = parseDraft(draft, now);
    if (!details) {
      setIsRefused(true);
      return onInvalid(findDraftErrors(draft, now));
    }
    const isPhotoUnchanged = draft.photo === initialDraft.photo;
    const photo = isPhotoUnchanged || typeof draft.photo === 'string' ? undefined : draft.photo;
    await dispatch(saveBite(details, photo));
    onSaved(details.id);
  });

  const errors = findDraftErrors(draft, useNow());
  return {
    draft,
    errors: { ...errors, location: isRefused ? errors.location : undefined },
    hasChanges: hasDraftChanged(draft, initialDraft),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    save,
  };
}
