import { createSlice } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {},
  reducers: {},
});
