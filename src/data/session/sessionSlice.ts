import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** True when the server, not the partner, ended the last session. */
  hasExpired: boolean;
  /** The phone's own report. A response that was already in flight does not override it. */
  isDisconnected: boolean;
  /** True while disconnected, or when the latest request got no response. */
  isOffline: boolean;
}

const initialState: SessionState = {
  status: 'restoring',
  hasExpired: false,
  isDisconnected: false,
  isOffline: false,
};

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
      state.isOffline = state.isDisconnected || !action.payload;
    },
    connectivityChanged: (state, action: PayloadAction<boolean>) => {
      state.isDisconnected = !action.payload;
      state.isOffline = !action.payload;
    },
  },
});

export const { signedIn, signedOut, reachabilityChanged, connectivityChanged } =
  sessionSlice.actions;
