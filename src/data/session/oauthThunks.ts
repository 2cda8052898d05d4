import { createPkcePair, VERIFIER_BYTE_COUNT } from '../../domain/pkce';
import { isRecord, parseJson } from '../../utils/json';
import type { Authorization, OAuthIntent, Provider } from '../api';
import type { DataThunk } from '../dependencies';
import { requestSession } from './sessionThunks';

export interface OAuthAttempt {
  provider: Provider;
  intent: OAuthIntent;
  codeVerifier: string;
}

const STORAGE_KEY = 'oauthAttempt';

const isAttempt = (value: unknown): value is OAuthAttempt =>
  isRecord(value) && typeof value.codeVerifier === 'string';

/** The attempt goes in the keychain, because the system can kill the app behind the browser. */
export const openProviderPage =
  (provider: Provider, intent: OAuthIntent, onClose: () => void): DataThunk<Promise<void>> =>
  async (_dispatch, _getState, { httpClient, services }) => {
    const randomBytes = services.secureRandom.getRandomBytes(VERIFIER_BYTE_COUNT);
    const { codeVerifier, codeChallenge } = createPkcePair(randomBytes);
    const { authorizationUrl } = await httpClient.request<Authorization>({
      url: `/auth/oauth/${provider}`,
      method: 'POST',
      body: { codeChallenge, intent },
    });
    const attempt: OAuthAttempt = { provider, intent, codeVerifier };
    await services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(attempt));
    await services.systemBrowser.open(authorizationUrl, onClose);
  };

/** Closes the browser and removes the stored attempt. Returns null if none has `intent`. */
export const consumeOauthAttempt =
  (intent: OAuthIntent): DataThunk<Promise<OAuthAttempt | null>> =>
  async (_dispatch, _getState, { services }) => {
    const attempt = parseJson(await services.secureStorage.getItem(STORAGE_KEY));
    if (!isAttempt(attempt) || attempt.intent !== intent) {
      return null;
    }
    services.systemBrowser.close();
    await services.secureStorage.removeItem(STORAGE_KEY);
    return attempt;
  };

/** Signs in, or renews the current session's sign-in, with the deep link's `code`. */
export const exchangeOauthCode =
  ({ provider, intent, codeVerifier }: OAuthAttempt, code: string): DataThunk<Promise<void>> =>
  (dispatch, _, { httpClient }) =>
    intent === 'sign_in'
      ? dispatch(requestSession(`/auth/oauth/${provider}/token`, { code, codeVerifier }))
      : httpClient.request({
          url: '/auth/reauthenticate/oauth',
          method: 'POST',
          body: { provider, code, codeVerifier },
        });
