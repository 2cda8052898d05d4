import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios from 'axios';
import type { Dependencies } from '../dependencies';
import { toApiError, type ApiError } from '../network/apiError';
import type { HttpRequest } from '../network/httpClient';

/** Present on a successful GET: where the response cache stores it. */
export interface ResponseMeta {
  cacheUrl?: string;
}

export type AppBaseQuery = BaseQueryFn<HttpRequest, unknown, ApiError, object, ResponseMeta>;

const baseQuery: AppBaseQuery = async (request, { extra, signal }) => {
  try {
    const data = await (extra as Dependencies).httpClient.request({ ...request, signal });
    const isGet = (request.method ?? 'GET') === 'GET';
    const cacheUrl = axios.getUri({ url: request.url, params: request.params });
    return { data, meta: isGet ? { cacheUrl } : {} };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
});
