import { selectTimeZone } from '../device/deviceSlice';
import { requestPosition } from '../device/requestPosition';
import { selectSettings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AppThunk, RootState } from '../store';
import type { CountryCode } from './countries';
import type { RegionId } from './regions';
import {
  countryChosen,
  locatingFinished,
  locatingStarted,
  locationOutcomeCleared,
  selectIsLocating,
  type LocationOutcome,
} from './regionSlice';

const NO_POSITION = { lastAutoRegionId: null, lastAutoCountry: null, lastAutoTimeZone: null };

function selectIsAutomatic(state: RootState): boolean {
  return selectSettings(state).regionMode === 'auto';
}

/** Stores the position's country and region, and never the position itself. */
function storeAutomaticRegion(canPrompt: boolean): AppThunk<Promise<LocationOutcome | null>> {
  return async (dispatch, getState, { services }) => {
    const canRequest =
      canPrompt || (await services.permissions.checkPermission('location')) === 'granted';
    const result = canRequest ? await requestPosition(services) : { status: 'denied' as const };
    // The user may have chosen a region while the request was pending.
    if (!selectIsAutomatic(getState())) return null;
    if (result.status === 'denied') await dispatch(updateSettings(NO_POSITION));
    if (result.status !== 'found') return result.status;

    const { reverseGeocode } = await import('./reverseGeocode');
    const geocoded = reverseGeocode(result.position);
    await dispatch(
      updateSettings({
        lastAutoRegionId: geocoded?.regionId ?? null,
        lastAutoCountry: geocoded?.country ?? null,
        lastAutoTimeZone: selectTimeZone(getState()),
      }),
    );
    return geocoded?.regionId ? 'found' : 'uncovered';
  };
}

/** Updates the automatic region, and does nothing in manual mode. It always resolves. */
export function locateRegion({ canPrompt }: { canPrompt: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsAutomatic(getState()) || selectIsLocating(getState())) return;
    dispatch(locatingStarted());
    const outcome = await dispatch(storeAutomaticRegion(canPrompt)).catch(
      () => 'unavailable' as const,
    );
    dispatch(locatingFinished(outcome));
  };
}

/** Resolves once the choice is stored. Locating continues in the background. */
export function chooseRegion(choice: RegionId | 'auto'): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      choice === 'auto'
        ? updateSettings({ ...NO_POSITION, regionMode: 'auto' })
        : updateSettings({ ...NO_POSITION, regionMode: 'manual', regionId: choice }),
    );
    dispatch(locationOutcomeCleared());
    void dispatch(locateRegion({ canPrompt: true }));
  };
}

export function chooseCountry(country: CountryCode | null): AppThunk {
  return (dispatch, getState) => {
    dispatch(countryChosen({ country, timeZone: selectTimeZone(getState()) }));
  };
}
