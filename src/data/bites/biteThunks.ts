import { v4 as createUuid } from 'uuid';
import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import type { AppThunk } from '../store';
import { getPhotoFileNames, getSubjectKey, type Bite, type BiteDetails } from './bite';
import { getBiteKey, listBiteIds } from './biteRecords';
import { selectActiveBites, selectAllBites, selectBiteById } from './biteSelectors';
import { biteLogged, bitesDeleted, stagedTickChanged, type IdentifiedTick } from './bitesSlice';
import {
  commitBite,
  createPhotoFile,
  discardPhotos,
  enqueueBiteTask,
  requireBite,
} from './biteTransactions';
import { filterSiblings, inheritSharedAnswers, removeSharedAnswers } from './checks';
import { replaceLog } from './loadBites';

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
        bite.checks = removeSharedAnswers(
          previous,
          filterSiblings(previous, selectAllBites(getState())),
        ).checks;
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

/** Sets the genus, if any. The photo becomes the bite's, or an observation if the bite has one. */
export function attachIdentifiedTick(
  biteId: string,
  { photo, genus, genusConfidence }: IdentifiedTick,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(() => {
      const bite = { ...requireBite(getState(), biteId), ...(genus && { genus, genusConfidence }) };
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
      dispatch(bitesDeleted([biteId]));
      await dispatch(discardPhotos(getPhotoFileNames(bite)));
    });
}

/** Deletes every record, unreadable ones included, and every photo. Rejects if any remains. */
export function deleteAllBites(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { storage, photoStorage } }) =>
    enqueueBiteTask(async () => {
      const deletedIds: string[] = [];
      try {
        for (const biteId of await listBiteIds(storage)) {
          await storage.removeItem(getBiteKey(biteId));
          deletedIds.push(biteId);
        }
        dispatch(replaceLog({ bites: [], unreadableBiteIds: [] }));
      } finally {
        dispatch(bitesDeleted(deletedIds));
      }
      for (const fileName of await photoStorage.listPhotos()) {
        await photoStorage.deletePhoto(fileName);
      }
    });
}
