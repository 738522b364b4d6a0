import { ApiError } from './apiError';
import type { ErrorBody } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type Fetch = (request: Request) => Promise<Response>;

async function readResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (status === 204 || status === 304) return new Response(null, { status });

  const retryAfterMs = Number(headers.get('Retry-After')) * 1000 || 0;
  // The API answers only in JSON. Anything else comes from a proxy or a Wi-Fi login page, whose
  // 401 or 404 must neither end the session nor discard a write.
  if (!headers.get('Content-Type')?.includes('application/json')) {
    throw new ApiError('network', { status, retryAfterMs });
  }

  const text = await response.text();
  // On Android, `text()` resolves with a partial body after a lost connection. Parsing rejects it.
  const body: unknown = JSON.parse(text);
  if (response.ok) return new Response(text, { status });

  const { code = 'network', fields } = body as Partial<ErrorBody>;
  throw new ApiError(code, { status, fields, retryAfterMs });
}

/**
 * Returns a successful response with its body already downloaded, so that the timeout covers the
 * body too. Throws an `ApiError` for every failure, unless the caller aborted `request`.
 */
export async function sendRequest(fetch: Fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await readResponse(await fetch(new Request(request, { signal: controller.signal })));
  } catch (error) {
    if (error instanceof ApiError || request.signal.aborted) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timeoutId);
  }
}
