import type { Fetch } from '../../src/services/api/client';
import type { paths } from '../../src/services/api/schema';
import { buildSourceList } from '../fixtures/sources';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';
type Path = keyof paths;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  params: Record<string, string>;
  headers: Record<string, string>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows its route's body
  body: any;
}

/** Returns a JSON body, a `Response`, or undefined for 204. It may return a promise of these. */
type Handler = (request: RecordedRequest) => unknown;

export function createErrorResponse(status: number, code = 'error'): Response {
  return new Response(JSON.stringify({ code, message: `Status ${status}.` }), { status });
}

function matchPath(template: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

/** An in-memory HTTP server behind `fetch`. A route without a handler responds with 404. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails as it does without a network. */
  isReachable = true;

  private readonly routes: { method: Method; path: Path; handler: Handler }[] = [];

  constructor() {
    this.on('GET', '/v1/sources', buildSourceList());
  }

  /** Sets the response of a route, replacing an earlier one. */
  on(method: Method, path: Path, response: Handler | object): this {
    const handler = typeof response === 'function' ? (response as Handler) : () => response;
    this.routes.unshift({ method, path, handler });
    return this;
  }

  fail(method: Method, path: Path, status = 500, code?: string): this {
    return this.on(method, path, () => createErrorResponse(status, code));
  }

  /** Makes a route never respond. */
  stall(method: Method, path: Path): this {
    return this.on(method, path, () => new Promise(() => {}));
  }

  getRequests(method: Method, path: Path): RecordedRequest[] {
    return this.requests.filter(
      (request) => request.method === method && matchPath(path, request.path),
    );
  }

  readonly fetch: Fetch = async (request, { signal }) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const path = decodeURIComponent(url.pathname);
    const route = this.routes.find(
      (candidate) => candidate.method === request.method && matchPath(candidate.path, path),
    );
    const text = await request.text();
    const recordedRequest: RecordedRequest = {
      method: request.method,
      path,
      query: Object.fromEntries(url.searchParams),
      params: (route && matchPath(route.path, path)) ?? {},
      headers: Object.fromEntries(request.headers),
      body: text ? JSON.parse(text) : undefined,
    };
    this.requests.push(recordedRequest);
    if (route === undefined) return createErrorResponse(404, 'not_found');

    const result = await Promise.race([route.handler(recordedRequest), rejectOnAbort(signal)]);
    if (result instanceof Response) return result;
    if (result === undefined) return new Response(null, { status: 204 });
    return new Response(JSON.stringify(result));
  };
}
