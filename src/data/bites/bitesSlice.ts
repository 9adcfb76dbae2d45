import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import type { Bite } from './bite';
import type { StoredLog } from './biteRecords';

/** A result of the identifier, with the photo that it was made from. */
export interface IdentifiedTick extends Pick<Bite, 'genus' | 'genusConfidence'> {
  photo: UnsavedPhoto;
}

interface BitesState {
  /** `failed` means that the storage could not list its keys. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Newest first. Holds only what has been written to storage. */
  bites: Bite[];
  unreadableBiteIds: string[];
  /** Held in memory between the identifier and the editor. */
  stagedTick: (IdentifiedTick & { id: string }) | null;
  reminderStatus: 'scheduled' | 'notPermitted' | 'failed';
}

const initialState: BitesState = {
  loadStatus: 'loading',
  bites: [],
  unreadableBiteIds: [],
  stagedTick: null,
  reminderStatus: 'scheduled',
};

function compareNewestFirst(a: Bite, b: Bite): number {
  return (
    Date.parse(b.occurredAt) - Date.parse(a.occurredAt) ||
    Date.parse(b.createdAt) - Date.parse(a.createdAt)
  );
}

/** Dispatched after the first save of a bite. */
export const biteLogged = createAction('bites/biteLogged');

export const bitesSlice = createSlice({
  name: 'bites',
  initialState,
  reducers: {
    bitesLoaded(state, { payload }: PayloadAction<StoredLog>) {
      state.loadStatus = 'loaded';
      state.bites = [...payload.bites].sort(compareNewestFirst);
      state.unreadableBiteIds = payload.unreadableBiteIds;
    },
    bitesLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    biteSaved(state, { payload: bite }: PayloadAction<Bite>) {
      // Reading the original array avoids creating a draft of every bite.
      const bites = [...(original(state.bites) ?? [])];
      const index = bites.findIndex(({ id }) => id === bite.id);
      const isOrderUnchanged = bites[index]?.occurredAt === bite.occurredAt;
      bites[index < 0 ? bites.length : index] = bite;
      state.bites = isOrderUnchanged ? bites : bites.sort(compareNewestFirst);
    },
    bitesDeleted(state, { payload }: PayloadAction<string[]>) {
      const deletedIds = new Set(payload);
      state.bites = (original(state.bites) ?? []).filter(({ id }) => !deletedIds.has(id));
      state.unreadableBiteIds = state.unreadableBiteIds.filter((id) => !deletedIds.has(id));
    },
    stagedTickChanged(state, { payload }: PayloadAction<BitesState['stagedTick']>) {
      state.stagedTick = payload;
    },
    reminderStatusChanged(state, { payload }: PayloadAction<BitesState['reminderStatus']>) {
      state.reminderStatus = payload;
    },
  },
});

export const {
  biteSaved,
  bitesDeleted,
  bitesLoaded,
  bitesLoadFailed,
  reminderStatusChanged,
  stagedTickChanged,
} = bitesSlice.actions;
