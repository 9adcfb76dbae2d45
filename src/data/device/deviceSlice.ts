import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '../dates/calendarDate';
import type { DevicePreferences } from '../services';

export interface DeviceSnapshot extends DevicePreferences {
  today: CalendarDate;
  timeZone: string;
}

interface DeviceState extends DeviceSnapshot {
  isLaunched: boolean;
}

/** Replaced by `launchApp` before the first screen renders. */
const initialState: DeviceState = {
  isLaunched: false,
  today: '1970-01-01',
  timeZone: 'UTC',
  localeTags: [],
  uses24HourClock: true,
  usesMetricSystem: true,
  fontScale: 1,
};

/** Dispatched when the app returns to the foreground and at local midnight, after `deviceRead`. */
export const appResumed = createAction('device/appResumed');

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceRead(state, { payload }: PayloadAction<DeviceSnapshot>) {
      const { localeTags, ...scalarFields } = payload;
      Object.assign(state, scalarFields);
      // An equal array keeps its identity, so that selectors do not recompute on every resume.
      if (state.localeTags.join() !== localeTags.join()) state.localeTags = localeTags;
    },
    /** Settings, the cached entitlement and the language are loaded. */
    appLaunched(state) {
      state.isLaunched = true;
    },
  },
  selectors: {
    selectIsLaunched: (state) => state.isLaunched,
    selectToday: (state) => state.today,
    selectTimeZone: (state) => state.timeZone,
    selectLocaleTags: (state) => state.localeTags,
    selectUses24HourClock: (state) => state.uses24HourClock,
    selectUsesMetricSystem: (state) => state.usesMetricSystem,
    selectFontScale: (state) => state.fontScale,
  },
});

export const { appLaunched, deviceRead } = deviceSlice.actions;
export const {
  selectFontScale,
  selectIsLaunched,
  selectLocaleTags,
  selectTimeZone,
  selectToday,
  selectUses24HourClock,
  selectUsesMetricSystem,
} = deviceSlice.selectors;
