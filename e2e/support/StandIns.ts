import type { APIRequestContext } from '@playwright/test';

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

  async getServerTime(): Promise<number> {
    return (await this.get<{ time: number }>('clock')).time;
  }
}
