import type { AppThunk } from '../store';
import { defaultSettings, settingsRecord, type Settings } from './settingsRecord';
import { selectSettings, settingsChanged } from './settingsSlice';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(settingsChanged(await dispatch(settingsRecord.load())));
  };
}

/** Rejects, and changes nothing, when the write fails. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const settings = await dispatch(
      settingsRecord.update((stored) => ({
        ...stored,
        // The state alone holds an acceptance whose write failed.
        hasAcceptedDisclaimer:
          stored.hasAcceptedDisclaimer || selectSettings(getState()).hasAcceptedDisclaimer,
        ...changes,
      })),
    );
    dispatch(settingsChanged(settings));
  };
}

export function resetSettings(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(settingsRecord.remove());
    dispatch(settingsChanged(defaultSettings));
  };
}
