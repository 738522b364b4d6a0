import { createErrorResponse, type ServerErrorCode } from '../../dev/fakes/errors';
import { createFakeFetch } from '../../dev/fakes/handlers';
import type { FakeServer } from '../../dev/fakes/server';

/** A string matches the start of "METHOD /path?query". */
type RequestPattern = string | RegExp;

/** `forward` passes the request on to the server. */
type Interceptor = (forward: () => Promise<Response>) => Response | Promise<Response>;

function matchesPattern(requestLine: string, pattern: RequestPattern): boolean {
  return typeof pattern === 'string' ? requestLine.startsWith(pattern) : pattern.test(requestLine);
}

function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** The link between the app and the fake server. Each fault returns the function that ends it. */
export class TestNetwork {
  /** Every request that the app attempted, as "METHOD /path?query". */
  readonly requests: string[] = [];
  isConnected = true;
  private readonly serverFetch;
  private rules: { pattern: RequestPattern; interceptor: Interceptor }[] = [];

  private resolveClosed = () => {};
  private readonly closed = new Promise<void>((resolve) => (this.resolveClosed = resolve));

  constructor(server: FakeServer) {
    this.serverFetch = createFakeFetch(server);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const { pathname, search } = new URL(request.url);
    const requestLine = `${request.method} ${pathname}${search}`;
    this.requests.push(requestLine);
    if (!this.isConnected) throwNetworkError();

    const forward = () => this.serverFetch(request);
    const rule = this.rules.find(({ pattern }) => matchesPattern(requestLine, pattern));
    if (!rule) return forward();
    return Promise.race([
      rule.interceptor(forward),
      rejectOnAbort(request.signal),
      this.closed.then(throwNetworkError),
    ]);
  };

  /** Fails the stalled requests, whose timeouts would otherwise keep Jest from exiting. */
  close(): void {
    this.resolveClosed();
  }

  getRequests(pattern: RequestPattern): string[] {
    return this.requests.filter((requestLine) => matchesPattern(requestLine, pattern));
  }

  interceptRequests(pattern: RequestPattern, interceptor: Interceptor): () => void {
    const rule = { pattern, interceptor };
    this.rules.unshift(rule);
    return () => {
      this.rules = this.rules.filter((other) => other !== rule);
    };
  }

  /** Answers with the API error `code`, or without one fails as an unreachable server does. */
  failRequests(pattern: RequestPattern, code?: ServerErrorCode, init?: ResponseInit): () => void {
    return this.interceptRequests(pattern, () =>
      code ? createErrorResponse(code, init) : throwNetworkError(),
    );
  }

  /** Lets the server handle the requests, and loses its replies. */
  dropReplies(pattern: RequestPattern): () => void {
    return this.interceptRequests(pattern, (forward) => forward().then(throwNetworkError));
  }

  /** Holds the requests back until the fault ends. */
  stallRequests(pattern: RequestPattern): () => void {
    return this.interceptUntilEnd(pattern, (forward, faultEnd) => faultEnd.then(forward));
  }

  /** Lets the server handle the requests, and holds its replies back until the fault ends. */
  stallReplies(pattern: RequestPattern): () => void {
    return this.interceptUntilEnd(pattern, async (forward, faultEnd) => {
      const [response] = await Promise.all([forward(), faultEnd]);
      return response;
    });
  }

  private interceptUntilEnd(
    pattern: RequestPattern,
    interceptor: (forward: () => Promise<Response>, faultEnd: Promise<void>) => Promise<Response>,
  ): () => void {
    let endFault = () => {};
    const faultEnd = new Promise<void>((resolve) => (endFault = resolve));
    const removeRule = this.interceptRequests(pattern, (forward) => interceptor(forward, faultEnd));
    return () => {
      removeRule();
      endFault();
    };
  }
}
