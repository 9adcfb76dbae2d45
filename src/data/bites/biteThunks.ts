import { v4 as createUuid } from 'uuid';
import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import { recordReadable } from '../storage/storageSlice';
import type { AppThunk } from '../store';
import { getPhotoFileNames, getSubjectKey, type Bite, type BiteDetails } from './bite';
import { BITE_KEY_PREFIX, getBiteKey, listBiteIds } from './biteRecords';
import { selectActiveBites, selectBiteById } from './biteSelectors';
import {
  biteDeleted,
  biteLogged,
  bitesLoaded,
  stagedTickChanged,
  type IdentifiedTick,
} from './bitesSlice';
import {
  commitBite,
  createPhotoFile,
  discardPhotos,
  enqueueBiteTask,
  requireBite,
} from './biteTransactions';
import { filterSiblings, inheritSharedAnswers } from './checks';

/** Returns `bite` with the general answers that its subject has given on other running watches. */
function addSharedAnswers(bite: Bite): AppThunk<Bite> {
  return (_dispatch, getState, { services }) => {
    const siblings = filterSiblings(bite, selectActiveBites(getState()));
    return bite.isClosed ? bite : inheritSharedAnswers(bite, siblings, services.clock.getNow());
  };
}

/**
 * Creates or updates the bite `details.id`, so that a repeated call adds no second bite.
 * `photo` replaces the bite's photo, null removes it, and undefined keeps it.
 */
export function saveBite(
  details: BiteDetails,
  photo?: UnsavedPhoto | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(async () => {
      const previous = selectBiteById(getState(), details.id);
      const newPhoto = photo ? createPhotoFile(details.id, photo) : undefined;
      const bite: Bite = {
        schemaVersion: 1,
        photoFileName: null,
        isClosed: false,
        checks: [],
        observations: [],
        createdAt: services.clock.getNow().toISO(),
        ...previous,
        ...details,
      };
      if (photo !== undefined) bite.photoFileName = newPhoto?.fileName ?? null;
      if (previous && getSubjectKey(previous) !== getSubjectKey(bite)) {
        // Copies of the previous subject's answers stay only with the bites that they came from.
        const sources = filterSiblings(previous, getState().bites.bites);
        bite.checks = bite.checks.filter(
          ({ date, isSkinChecked }) =>
            isSkinChecked || !sources.some(({ checks }) => checks.some((c) => c.date === date)),
        );
      }
      await dispatch(commitBite(dispatch(addSharedAnswers(bite)), newPhoto));
      if (!previous) dispatch(biteLogged());
    });
}

export function setWatchClosed(biteId: string, isClosed: boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    enqueueBiteTask(() => {
      const bite = { ...requireBite(getState(), biteId), isClosed };
      return dispatch(commitBite(dispatch(addSharedAnswers(bite))));
    });
}

/** Sets the genus. The photo becomes the bite's photo, or an observation if it already has one. */
export function attachIdentifiedTick(
  biteId: string,
  { photo, genus, genusConfidence }: IdentifiedTick,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(() => {
      const bite = { ...requireBite(getState(), biteId), genus, genusConfidence };
      const newPhoto = createPhotoFile(biteId, photo);
      if (bite.photoFileName === null) {
        return dispatch(commitBite({ ...bite, photoFileName: newPhoto.fileName }, newPhoto));
      }
      const now = services.clock.getNow();
      const observation = {
        id: createUuid(),
        date: now.toISODate(),
        photoFileName: newPhoto.fileName,
        widthMillimetres: null,
        note: '',
        createdAt: now.toISO(),
      };
      const observations = [...bite.observations, observation];
      return dispatch(commitBite({ ...bite, observations }, newPhoto));
    });
}

/** Keeps `tick` in memory and returns the `stagedTickId` parameter of the BiteEditor route. */
export function stageIdentifiedTick(tick: IdentifiedTick): AppThunk<string> {
  return (dispatch) => {
    const id = createUuid();
    dispatch(stagedTickChanged({ ...tick, id }));
    return id;
  };
}

export function deleteBite(biteId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(async () => {
      const bite = selectBiteById(getState(), biteId);
      if (!bite) return;
      await services.storage.removeItem(getBiteKey(biteId));
      dispatch(biteDeleted(biteId));
      await dispatch(discardPhotos(getPhotoFileNames(bite)));
    });
}

/** Deletes every record, unreadable ones included, and every photo. Rejects if any remains. */
export function deleteAllBites(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { storage, photoStorage } }) =>
    enqueueBiteTask(async () => {
      for (const biteId of await listBiteIds(storage)) {
        await storage.removeItem(getBiteKey(biteId));
        dispatch(biteDeleted(biteId));
        dispatch(recordReadable(getBiteKey(biteId)));
      }
      dispatch(bitesLoaded({ bites: [], unreadableBiteIds: [] }));
      dispatch(recordReadable(BITE_KEY_PREFIX));
      for (const fileName of await photoStorage.listPhotos()) {
        await photoStorage.deletePhoto(fileName);
      }
    });
}
