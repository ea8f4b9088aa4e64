import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
}

const initialState: Preferences = { theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
