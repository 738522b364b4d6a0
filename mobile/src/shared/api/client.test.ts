import { network, server } from '@test/environment';
import { FAKE_API_URL, mina } from '@test/fixtures';

import { createApiClient, getData, SLOW_REQUEST_MS } from './client';
import { REQUEST_TIMEOUT_MS } from './sendRequest';

function createTestClient() {
  const listeners = {
    onReachabilityChange: jest.fn(),
    onUnauthorized: jest.fn(),
    recordError: jest.fn(),
  };
  const { token } = server.accounts.createSession(mina);
  const api = createApiClient({ apiUrl: FAKE_API_URL, fetch: network.fetch, token, ...listeners });
  return { api, ...listeners };
}

function createHtmlResponse(status: number) {
  return new Response('<h1>Hotel Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });
}

describe('a request', () => {
  it('carries the session’s token', async () => {
    const { api } = createTestClient();
    await expect(getData(api.GET('/me'))).resolves.toEqual(mina);
  });

  it('rejects with the server’s status and error code', async () => {
    const { api } = createTestClient();
    const call = api.GET('/invites/{code}', { params: { path: { code: 'ABCDEFGHJK' } } });
    await expect(call).rejects.toMatchObject({ status: 410, code: 'invite_expired' });
  });

  it('times out without a response', async () => {
    jest.useFakeTimers();
    network.stallRequests('GET /me');
    const result = createTestClient()
      .api.GET('/me')
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(await result).toMatchObject({ code: 'timeout' });
  });

  it.each(['', '{"id": "0f'])('treats the partial body %p as no connection', async (body) => {
    const headers = { 'Content-Type': 'application/json' };
    network.interceptRequests('GET /me', () => new Response(body, { headers }));
    await expect(createTestClient().api.GET('/me')).rejects.toMatchObject({ code: 'network' });
  });

  it.each([200, 401, 404, 502])(
    'treats an HTML page with status %i as no connection',
    async (status) => {
      network.interceptRequests('GET /me', () => createHtmlResponse(status));
      await expect(createTestClient().api.GET('/me')).rejects.toMatchObject({ code: 'network' });
    },
  );
});

describe('the server', () => {
  it('counts as unreachable when a response is slow', async () => {
    jest.useFakeTimers();
    const { api, onReachabilityChange } = createTestClient();
    const endStall = network.stallRequests('GET /me');
    const call = api.GET('/me');
    await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS);
    jest.useRealTimers();
    endStall();
    await call;
    expect(onReachabilityChange.mock.calls).toEqual([[false]]);
  });

  it('counts as reachable when only its geocoder is down', async () => {
    const { api, onReachabilityChange } = createTestClient();
    network.failRequests('GET /geocode', 'geocoder_unavailable');
    await expect(api.GET('/geocode', { params: { query: { q: 'Jeju' } } })).rejects.toThrow();
    expect(onReachabilityChange.mock.calls).toEqual([[true]]);
  });

  it('does not count as unreachable when the caller aborts', async () => {
    const { api, onReachabilityChange } = createTestClient();
    const controller = new AbortController();
    network.interceptRequests(
      'GET /me',
      () => new Promise(() => setTimeout(() => controller.abort())),
    );
    await expect(api.GET('/me', { signal: controller.signal })).rejects.toBeDefined();
    expect(onReachabilityChange).not.toHaveBeenCalled();
  });
});

describe('a crash report', () => {
  it('names the route of a server error, without the invite code', async () => {
    const { api, recordError } = createTestClient();
    network.failRequests('GET /invites', 'unavailable', { status: 500 });
    await expect(
      api.GET('/invites/{code}', { params: { path: { code: 'ABCDEFGHJK' } } }),
    ).rejects.toThrow();
    expect(recordError.mock.calls).toEqual([
      [new Error('GET /invites/{code}: API request failed with status=500, code=unavailable.')],
    ]);
  });

  it('omits an email that the server’s error repeats', async () => {
    const { api, recordError } = createTestClient();
    const body = { code: 'invalid', detail: mina.email, fields: { email: [mina.email] } };
    network.interceptRequests('POST', () => Response.json(body, { status: 400 }));
    await expect(api.POST('/auth/request-code', { body: { email: mina.email } })).rejects.toThrow();
    const [report] = recordError.mock.calls[0];
    expect(JSON.stringify([report, report.stack, report.cause])).not.toContain(mina.email);
  });

  it.each([
    ['a missing connection', undefined],
    ['a full plan', 'item_limit'],
    ['a wrong sign-in code', 'code_incorrect'],
  ] as const)('is not made for %s', async (_, code) => {
    const { api, recordError } = createTestClient();
    network.failRequests('GET /me', code);
    await expect(api.GET('/me')).rejects.toThrow();
    expect(recordError).not.toHaveBeenCalled();
  });
});
