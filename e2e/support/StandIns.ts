import type { APIRequestContext } from '@playwright/test';

import type { Alert } from '../../src/services/api/types';
import { CONTROL_URL } from './addresses';

/** Steers the stand-in server. Paths are relative to `/control/`; see `server/dev/upstream/`. */
export class StandIns {
  constructor(private readonly request: APIRequestContext) {}

  async get<Body>(path: string): Promise<Body> {
    const response = await this.request.get(`${CONTROL_URL}/control/${path}`, {
      failOnStatusCode: true,
    });
    return (await response.json()) as Body;
  }

  async post<Body = unknown>(path: string, data: object = {}): Promise<Body> {
    const response = await this.request.post(`${CONTROL_URL}/control/${path}`, {
      data,
      failOnStatusCode: true,
      timeout: 60_000,
    });
    const text = await response.text();
    return (text ? JSON.parse(text) : undefined) as Body;
  }

  /** Lists the pushes that the server sent to `token`, oldest first. */
  async listPushes(token: string): Promise<Alert[]> {
    const { items } = await this.get<{ items: { alert: Alert }[] }>(`push/messages?token=${token}`);
    return items.map(({ alert }) => alert);
  }

  async getServerTime(): Promise<number> {
    return (await this.get<{ time: number }>('clock')).time;
  }
}
