import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** True when the server, not the partner, ended the last session. */
  hasExpired: boolean;
  isOffline: boolean;
}

const initialState: SessionState = { status: 'restoring', hasExpired: false, isOffline: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: state => {
      state.status = 'signedIn';
      state.hasExpired = false;
    },
    signedOut: (state, action: PayloadAction<{ hasExpired: boolean }>) => {
      state.status = 'signedOut';
      state.hasExpired = action.payload.hasExpired;
    },
    reachabilityChanged: (state, action: PayloadAction<boolean>) => {
      state.isOffline = !action.payload;
    },
  },
});

export const { signedIn, signedOut, reachabilityChanged } = sessionSlice.actions;
