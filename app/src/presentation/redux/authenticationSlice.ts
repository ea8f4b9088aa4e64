import { createSlice } from '@reduxjs/toolkit';

interface AuthenticationState {
  status: 'restoring' | 'signedOut' | 'signedIn';
}

const initialState: AuthenticationState = { status: 'restoring' };

export const authenticationSlice = createSlice({
  name: 'authentication',
  initialState,
  reducers: {
    signedIn(state) {
      state.status = 'signedIn';
    },
    signedOut(state) {
      state.status = 'signedOut';
    },
  },
});

export const { signedIn, signedOut } = authenticationSlice.actions;
