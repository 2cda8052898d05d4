// These bypass RTK Query, which would keep the password in the store.
import type { PasswordChangeRequest, PasswordRequest } from '../api';
import type { DataThunk } from '../dependencies';

export const changePassword =
  (body: PasswordChangeRequest): DataThunk<Promise<void>> =>
  (_dispatch, _getState, { httpClient }) =>
    httpClient.request({ url: '/auth/password', method: 'PUT', body });

export const reauthenticateWithPassword =
  (body: PasswordRequest): DataThunk<Promise<void>> =>
  (_dispatch, _getState, { httpClient }) =>
    httpClient.request({ url: '/auth/reauthenticate/password', method: 'POST', body });
