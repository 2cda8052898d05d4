import { nanoid } from 'nanoid';
import type { SecureStorage } from '../../services/storage';
import { isRecord, parseJson } from '../../utils/json';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface StoredSession {
  formatVersion: 1;
  /** Random for each sign-in. It scopes the response cache to one account. */
  accountKey: string;
  tokens: Tokens;
}

/** Holds the tokens in memory and in the keychain; they never enter Redux. */
export interface TokenStore {
  restore(): Promise<void>;
  getTokens(): Tokens | undefined;
  getAccountKey(): string | undefined;
  start(tokens: Tokens): Promise<void>;
  replaceTokens(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

const STORAGE_KEY = 'session';

const isStoredSession = (value: unknown): value is StoredSession =>
  isRecord(value) && typeof value.accountKey === 'string' && isRecord(value.tokens);

export const createTokenStore = (secureStorage: SecureStorage): TokenStore => {
  let session: StoredSession | undefined;

  const save = (accountKey: string, { accessToken, refreshToken }: Tokens): Promise<void> => {
    session = { formatVersion: 1, accountKey, tokens: { accessToken, refreshToken } };
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  };

  return {
    restore: async () => {
      const stored = parseJson(await secureStorage.getItem(STORAGE_KEY));
      session = isStoredSession(stored) ? stored : undefined;
    },
    getTokens: () => session?.tokens,
    getAccountKey: () => session?.accountKey,
    start: tokens => save(nanoid(), tokens),
    replaceTokens: async tokens => session && save(session.accountKey, tokens),
    clear: () => {
      session = undefined;
      return secureStorage.removeItem(STORAGE_KEY);
    },
  };
};
