import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
  },
});

export const { appearanceChanged } = preferencesSlice.actions;
