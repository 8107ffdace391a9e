import { expect, type APIRequestContext } from '@playwright/test';

import type { Indicator, IndicatorCode, ReleaseRecord } from '../../src/services/api/types';
import { API_URL } from './addresses';

/** For a result that passes through several of the server's periodic tasks. */
export const PIPELINE_TIMEOUT = { timeout: 120_000 };

/** Reads the server's state through its public API. */
export class ServerApi {
  constructor(private readonly request: APIRequestContext) {}

  async listItems<Item>(path: string): Promise<Item[]> {
    const response = await this.request.get(API_URL + path, { failOnStatusCode: true });
    return ((await response.json()) as { items: Item[] }).items;
  }

  /** Returns 200 if the server holds a record for `token`, and 404 if it does not. */
  async getRecordStatus(token: string): Promise<number> {
    const headers = { Authorization: `Bearer ${token}` };
    return (await this.request.get(`${API_URL}/v1/device`, { headers })).status();
  }

  async getNextReleaseTime(code: IndicatorCode): Promise<number | null | undefined> {
    const indicators = await this.listItems<Indicator>('/v1/indicators');
    return indicators.find((indicator) => indicator.code === code)?.nextReleaseAt;
  }

  /** A new database measures BTC's moves after it has the values. */
  async waitForReactions(code: IndicatorCode): Promise<void> {
    const countMeasuredReleases = async () => {
      const records = await this.listItems<ReleaseRecord>(`/v1/indicators/${code}/releases`);
      return records.filter(({ btcPre60Pct }) => btcPre60Pct !== null).length;
    };
    await expect.poll(countMeasuredReleases, PIPELINE_TIMEOUT).toBe(12);
  }
}
