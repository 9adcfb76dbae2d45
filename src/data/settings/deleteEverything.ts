import { deleteAllBites } from '../bites/biteThunks';
import { deleteSightingData } from '../sightings/deleteSightingData';
import type { AppThunk } from '../store';
import { resetSettings } from './settingsThunks';

/** Deletes all of the user's data. The cached entitlement stays, so premium still works offline. */
export function deleteEverything(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(deleteAllBites());
    await dispatch(deleteSightingData());
    // Last, because it returns the app to the welcome screen, where no failure could be shown.
    await dispatch(resetSettings());
  };
}
