import createClient, { type Client } from 'openapi-fetch';

import { ApiError, hasErrorCode, isConnectionError, isRejection } from './apiError';
import type { paths } from './schema';
import { sendRequest, type Fetch } from './sendRequest';

/** The server counts as unreachable once a request has waited this long. */
export const SLOW_REQUEST_MS = 5000;

/** Its methods reject with an `ApiError` instead of returning `error`. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  token?: string;
  onReachabilityChange?: (isReachable: boolean) => void;
  onUnauthorized?: () => void;
  recordError?: (error: Error) => void;
}

/** Returns `false` for the failures of normal use, such as no signal or a full plan. */
function isUnexpectedFailure(error: ApiError): boolean {
  if (error.code === 'network') return error.status >= 500;
  if (error.code === 'not_authenticated') return false;
  return hasErrorCode(error, 'invalid', 'too_large', 'conflict') || !isRejection(error);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, fetch, token, onReachabilityChange, onUnauthorized, recordError } = options;

  async function sendMonitoredRequest(request: Request): Promise<Response> {
    let isSlow = false;
    const slowTimerId = setTimeout(() => {
      isSlow = true;
      onReachabilityChange?.(false);
    }, SLOW_REQUEST_MS);
    try {
      const response = await sendRequest(fetch, request);
      if (!isSlow) onReachabilityChange?.(true);
      return response;
    } finally {
      clearTimeout(slowTimerId);
    }
  }

  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: sendMonitoredRequest,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    onError({ error, request, schemaPath }) {
      if (!(error instanceof ApiError)) return;
      const isServiceDown = error.code === 'unavailable' && error.status === 503;
      onReachabilityChange?.(!isConnectionError(error) && !isServiceDown);
      if (error.code === 'not_authenticated') onUnauthorized?.();
      // `schemaPath` is the route's template, so the report holds no invite code or search text.
      if (isUnexpectedFailure(error)) {
        recordError?.(new Error(`${request.method} ${schemaPath}: ${error.message}`));
      }
    },
  });
  return client;
}

/** Returns the body of the response to an `ApiClient` call. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('getData was called for a response without a body.');
  return data;
}
