import axios, { isAxiosError, isCancel, type AxiosAdapter } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../constants/timing';
import type { Tokens, TokenStore } from '../session/tokenStore';
import { createApiError, isApiError, UNREACHABLE_ERROR } from './apiError';

export interface HttpRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  signal?: AbortSignal;
}

/** Its methods reject with an `ApiError`. */
export interface HttpClient {
  baseUrl: string;
  request<Data>(request: HttpRequest): Promise<Data>;
  /** Runs `send` with the access token and, if it rejects with 401, again with a refreshed one. */
  authorize<Result>(send: (accessToken: string | undefined) => Promise<Result>): Promise<Result>;
}

interface Options {
  baseUrl: string;
  tokenStore: TokenStore;
  adapter?: AxiosAdapter;
  onReachabilityChange(isReachable: boolean): void;
  onSessionExpired(): void;
}

const isUnauthorized = (error: unknown): boolean => isApiError(error) && error.status === 401;

export const createHttpClient = (options: Options): HttpClient => {
  const { baseUrl, tokenStore, adapter, onReachabilityChange, onSessionExpired } = options;
  const instance = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  let pendingRefresh: Promise<void> | null = null;

  const send = async <Data>(
    { body, headers, ...request }: HttpRequest,
    accessToken?: string,
  ): Promise<Data> => {
    try {
      const response = await instance.request<Data>({
        ...request,
        data: body,
        headers: { ...headers, Authorization: accessToken && `Bearer ${accessToken}` },
      });
      onReachabilityChange(true);
      return response.data;
    } catch (error) {
      if (isCancel(error) || !isAxiosError(error)) {
        throw error;
      }
      onReachabilityChange(error.response !== undefined);
      throw error.response
        ? createApiError(error.response.status, error.response.data)
        : UNREACHABLE_ERROR;
    }
  };

  /** Only a refusal ends the session: the server accepts the same token after a lost response. */
  const refreshTokens = async (refreshToken: string): Promise<void> => {
    const isCurrentSession = () => tokenStore.getTokens()?.refreshToken === refreshToken;
    try {
      const body = { refreshToken };
      const tokens = await send<Tokens>({ url: '/auth/refresh', method: 'POST', body });
      if (isCurrentSession()) {
        await tokenStore.replaceTokens(tokens);
      }
    } catch (error) {
      if (isUnauthorized(error) && isCurrentSession()) {
        onSessionExpired();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  };

  const authorize: HttpClient['authorize'] = async sendWithToken => {
    const accountKey = tokenStore.getAccountKey();
    const usedTokens = tokenStore.getTokens();
    try {
      return await sendWithToken(usedTokens?.accessToken);
    } catch (error) {
      if (!isUnauthorized(error) || !usedTokens || tokenStore.getAccountKey() !== accountKey) {
        throw error;
      }
      if (tokenStore.getTokens() === usedTokens) {
        pendingRefresh ??= refreshTokens(usedTokens.refreshToken);
        await pendingRefresh;
      }
      return sendWithToken(tokenStore.getTokens()?.accessToken);
    }
  };

  return { baseUrl, authorize, request: request => authorize(token => send(request, token)) };
};
