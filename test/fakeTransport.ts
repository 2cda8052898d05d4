import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export type FakeResponse = { status?: number; data?: unknown } | 'unreachable';
export type FakeHandler = (
  request: InternalAxiosRequestConfig,
) => FakeResponse | Promise<FakeResponse>;

/** An axios transport that answers from `handleRequest` and fails as the real ones do. */
export const createFakeTransport =
  (handleRequest: FakeHandler): AxiosAdapter =>
  async config => {
    const result = await handleRequest(config);
    if (result === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status: 200, data: '', statusText: '', headers: {}, config, ...result };
    if (response.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
