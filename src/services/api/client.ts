import createClient, { type Client } from 'openapi-fetch';
import * as v from 'valibot';

import { ApiError } from './ApiError';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;
export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

const errorBodySchema = v.object({ code: v.string(), message: v.string() });

/** Buffers the body, so that the timeout also covers a response that stalls after its headers. */
async function fetchWithTimeout(fetch: Fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return new Response((await response.text()) || null, { status: response.status });
  } catch (error) {
    const description = `${request.method} ${request.url}`;
    throw controller.signal.aborted && !request.signal.aborted
      ? new ApiError('timeout', `${description} timed out after ${REQUEST_TIMEOUT_MS} ms.`)
      : new ApiError('network', `${description} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}

export function createApiClient(serverUrl: string, fetch: Fetch): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    fetch: (request) => fetchWithTimeout(fetch, request),
  });
}

/** Resolves to the body of a 2xx response, and rejects with an `ApiError` for any other status. */
export async function getResponseData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) return data as Data;
  const body = v.is(errorBodySchema, error) ? error : undefined;
  const message = body?.message ?? `The server responded with status ${response.status}.`;
  throw new ApiError('http', message, response.status, body?.code);
}
