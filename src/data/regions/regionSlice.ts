import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CountryCode } from './countries';

export type LocationOutcome = 'found' | 'denied' | 'unavailable' | 'uncovered';

export interface CountryChoice {
  country: CountryCode | null;
  /** The device's time zone when the user chose. The choice applies only there. */
  timeZone: string;
}

/** Not stored: a country chosen on holiday must not decide the emergency number at home. */
interface RegionState {
  isLocating: boolean;
  locationOutcome: LocationOutcome | null;
  countryChoice: CountryChoice | null;
}

const initialState: RegionState = { isLocating: false, locationOutcome: null, countryChoice: null };

export const regionSlice = createSlice({
  name: 'region',
  initialState,
  reducers: {
    locatingStarted(state) {
      state.isLocating = true;
    },
    locatingFinished(state, { payload }: PayloadAction<LocationOutcome | null>) {
      state.isLocating = false;
      state.locationOutcome = payload;
    },
    locationOutcomeCleared(state) {
      state.locationOutcome = null;
    },
    countryChosen(state, { payload }: PayloadAction<CountryChoice>) {
      state.countryChoice = payload;
    },
  },
  selectors: {
    selectIsLocating: (state) => state.isLocating,
    selectLocationOutcome: (state) => state.locationOutcome,
    selectCountryChoice: (state) => state.countryChoice,
  },
});

export const { countryChosen, locatingFinished, locatingStarted, locationOutcomeCleared } =
  regionSlice.actions;
export const { selectCountryChoice, selectIsLocating, selectLocationOutcome } =
  regionSlice.selectors;
