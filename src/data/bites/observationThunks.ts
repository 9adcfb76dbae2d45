import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import type { AppThunk } from '../store';
import type { Observation } from './bite';
import { commitBite, createPhotoFile, enqueueBiteTask, requireBite } from './biteTransactions';

export type ObservationDetails = Omit<Observation, 'photoFileName' | 'createdAt'>;

function compareOldestFirst(a: Observation, b: Observation): number {
  return (
    Date.parse(a.date) - Date.parse(b.date) || Date.parse(a.createdAt) - Date.parse(b.createdAt)
  );
}

/**
 * Creates or updates the observation `details.id`, on any date and in any watch status.
 * `photo` replaces the observation's photo, null removes it, and undefined keeps it.
 */
export function saveObservation(
  biteId: string,
  details: ObservationDetails,
  photo?: UnsavedPhoto | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(() => {
      const bite = requireBite(getState(), biteId);
      const previous = bite.observations.find(({ id }) => id === details.id);
      const newPhoto = photo ? createPhotoFile(biteId, photo) : undefined;
      const observation: Observation = {
        photoFileName: null,
        createdAt: services.clock.getNow().toISO(),
        ...previous,
        ...details,
      };
      if (photo !== undefined) observation.photoFileName = newPhoto?.fileName ?? null;
      const others = bite.observations.filter((other) => other !== previous);
      const observations = [...others, observation].sort(compareOldestFirst);
      return dispatch(commitBite({ ...bite, observations }, newPhoto));
    });
}

export function deleteObservation(biteId: string, observationId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    enqueueBiteTask(() => {
      const bite = requireBite(getState(), biteId);
      const observations = bite.observations.filter(({ id }) => id !== observationId);
      return dispatch(commitBite({ ...bite, observations }));
    });
}
