import type { AppThunk } from '../store';
import { selectSettings, settingsChanged } from './settingsSlice';
import { updateSettings } from './settingsThunks';

/** A full disk must not block first aid, so a failed write accepts until the next launch. */
export function acceptDisclaimer(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(updateSettings({ hasAcceptedDisclaimer: true }));
    } catch {
      dispatch(settingsChanged({ ...selectSettings(getState()), hasAcceptedDisclaimer: true }));
    }
  };
}
