import type { KeyValueStorage } from '../../services/storage';
import { isRecord, parseJson } from '../../utils/json';
import type { CachedResponse } from './responseCacheSlice';

const KEY_PREFIX = 'response:';
/** Raise it when a screen needs a field that older cached responses lack. */
const FORMAT_VERSION = 1;

export interface CacheStorage {
  /** Returns the account's responses, and deletes corrupt entries and those of other accounts. */
  load(accountKey: string | undefined): Promise<CachedResponse[]>;
  save(accountKey: string, response: CachedResponse): Promise<void>;
  remove(accountKey: string, responses: CachedResponse[]): Promise<void>;
  clear(): Promise<void>;
}

const buildKey = (accountKey: string, { url }: CachedResponse): string =>
  `${KEY_PREFIX}v${FORMAT_VERSION}:${accountKey}:${url}`;

const isCachedResponse = (value: unknown): value is CachedResponse =>
  isRecord(value) &&
  typeof value.queryKey === 'string' &&
  typeof value.fetchedAt === 'number' &&
  typeof value.size === 'number' &&
  isRecord(value.data);

export const createCacheStorage = (storage: KeyValueStorage): CacheStorage => {
  const listKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));

  return {
    load: async accountKey => {
      const responses: CachedResponse[] = [];
      const invalidKeys: string[] = [];
      for (const [key, text] of Object.entries(await storage.getMany(await listKeys()))) {
        const response = parseJson(text);
        if (accountKey && isCachedResponse(response) && key === buildKey(accountKey, response)) {
          responses.push(response);
        } else {
          invalidKeys.push(key);
        }
      }
      await storage.removeMany(invalidKeys);
      return responses;
    },
    save: (accountKey, response) =>
      storage.setItem(buildKey(accountKey, response), JSON.stringify(response)),
    remove: (accountKey, responses) =>
      storage.removeMany(responses.map(response => buildKey(accountKey, response))),
    clear: async () => storage.removeMany(await listKeys()),
  };
};
