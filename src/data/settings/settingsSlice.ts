import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultSettings, type Settings } from './settingsRecord';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    settingsChanged: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
  selectors: { selectSettings: (state) => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
