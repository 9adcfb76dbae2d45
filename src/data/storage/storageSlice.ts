import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { unreadableKeys: [] as string[] },
  reducers: {
    recordUnreadable(state, { payload: key }: PayloadAction<string>) {
      if (!state.unreadableKeys.includes(key)) state.unreadableKeys.push(key);
    },
    /** The key was read successfully, or removed. */
    recordReadable(state, { payload: key }: PayloadAction<string>) {
      const index = state.unreadableKeys.indexOf(key);
      if (index >= 0) state.unreadableKeys.splice(index, 1);
    },
  },
  selectors: { selectUnreadableKeys: (state) => state.unreadableKeys },
});

export const { recordReadable, recordUnreadable } = storageSlice.actions;
export const { selectUnreadableKeys } = storageSlice.selectors;
