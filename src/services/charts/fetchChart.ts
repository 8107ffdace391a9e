import { ApiError } from '../api/ApiError';
import { getResponseData, type ApiClient } from '../api/client';
import type { Chart, Interval } from '../api/types';

const PENDING_RETRY_DELAY_MS = 1000;
const MAX_PENDING_RETRY_COUNT = 20;

interface ChartRequest {
  symbol: string;
  interval: Interval;
  before?: number;
}

/** Repeats `request` while the server answers that it is still fetching the candles. */
export async function retryWhileHistoryPending<Data>(
  request: () => Promise<Data>,
  signal: AbortSignal,
): Promise<Data> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await request();
    } catch (error) {
      const isPending = error instanceof ApiError && error.code === 'history_pending';
      if (!isPending || retryCount === MAX_PENDING_RETRY_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, PENDING_RETRY_DELAY_MS));
      if (signal.aborted) throw error;
    }
  }
}

/** Fetches the server's default page of 500 candles, the size that it caches for all clients. */
export function fetchChart(
  api: ApiClient,
  { symbol, ...query }: ChartRequest,
  signal: AbortSignal,
): Promise<Chart> {
  const options = { params: { path: { symbol }, query }, signal };
  return retryWhileHistoryPending(
    () => getResponseData(api.GET('/v1/symbols/{symbol}/chart', options)),
    signal,
  );
}
