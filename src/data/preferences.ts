import {
  createSlice,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { isRecord, parseJson } from '../utils/json';
import type { DataThunk, Dependencies } from './dependencies';

/** Settings of this phone. They outlast sign-out. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
}

const STORAGE_KEY = 'preferences:v1';
const initialState: Preferences = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export const restorePreferences =
  (): DataThunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    const stored = parseJson(await services.storage.getItem(STORAGE_KEY).catch(() => null));
    if (isRecord(stored)) {
      dispatch(preferencesChanged(stored));
    }
  };

export const savePreferences =
  (
    changes: Partial<Preferences>,
  ): ThunkAction<Promise<void>, { preferences: Preferences }, Dependencies, UnknownAction> =>
  (dispatch, getState, { services }) => {
    dispatch(preferencesChanged(changes));
    return services.storage.setItem(STORAGE_KEY, JSON.stringify(getState().preferences));
  };
