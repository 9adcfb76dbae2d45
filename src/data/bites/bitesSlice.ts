import { createSlice } from '@reduxjs/toolkit';

export const bitesSlice = createSlice({ name: 'bites', initialState: {}, reducers: {} });
