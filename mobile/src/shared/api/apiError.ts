import type { ErrorBody } from './types';

/** `network`: no response came from the API. `timeout`: none came in time. */
export type ErrorCode = ErrorBody['code'] | 'network' | 'timeout';

interface ApiErrorDetails {
  status?: number;
  fields?: ErrorBody['fields'];
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  /** The HTTP status, or 0 without a response. */
  readonly status: number;
  /** The validation messages of an `invalid` request, by field name. */
  readonly fields: NonNullable<ErrorBody['fields']>;
  readonly retryAfterMs: number;

  constructor(
    code: ErrorCode,
    { status = 0, fields = {}, retryAfterMs = 0 }: ApiErrorDetails = {},
  ) {
    super(`API request failed with status=${status}, code=${code}.`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout');
}

/** Returns whether the server refused the request itself, so that sending it again cannot help. */
export function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || isConnectionError(error)) return false;
  return error.status < 500 && ![401, 408, 429].includes(error.status);
}
