import { createSlice } from '@reduxjs/toolkit';

export const sightingsSlice = createSlice({ name: 'sightings', initialState: {}, reducers: {} });
