import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './authenticationSlice';

type Mode = 'client' | 'staff';

/** The view that a staff member has chosen. It has no effect for a client. */
export const modeSlice = createSlice({
  name: 'mode',
  initialState: 'staff' as Mode,
  reducers: {
    modeSelected: (_state, { payload }: PayloadAction<Mode>) => payload,
  },
  extraReducers: builder => builder.addCase(signedOut, (): Mode => 'staff'),
});

export const { modeSelected } = modeSlice.actions;
