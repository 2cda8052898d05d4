import { isRecord } from '../../utils/json';

/** `status` is null when no response arrived. `message` is null unless the server sent one. */
export interface ApiError {
  status: number | null;
  field: string | null;
  code: string;
  message: string | null;
}

export const UNREACHABLE_ERROR: ApiError = {
  status: null,
  field: null,
  code: 'unreachable',
  message: null,
};

/** A proxy's error page has no `{field, code, message}`. */
export const createApiError = (status: number, body: unknown): ApiError =>
  isRecord(body) && typeof body.code === 'string' && typeof body.message === 'string'
    ? {
        status,
        field: typeof body.field === 'string' ? body.field : null,
        code: body.code,
        message: body.message,
      }
    : { status, field: null, code: 'unexpected', message: null };

export const isApiError = (error: unknown): error is ApiError =>
  isRecord(error) && 'status' in error && 'code' in error;

export const toApiError = (error: unknown): ApiError =>
  isApiError(error) ? error : createApiError(0, undefined);

/** True when the same request may succeed later. */
export const isTransientError = ({ status }: ApiError): boolean => status === null || status >= 500;
