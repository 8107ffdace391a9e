import type { Alert, DeviceRecord } from '../../src/services/api/types';
import { buildAlertConditions } from '../fixtures/alerts';
import { createErrorResponse, FakeApi, type RecordedRequest } from './FakeApi';

function getToken({ headers }: RecordedRequest): string {
  return headers.authorization?.replace('Bearer ', '') ?? '';
}

/** A `FakeApi` that keeps device records and serves `alerts` as the matches of any settings. */
export class FakeAlertApi extends FakeApi {
  readonly recordsByToken = new Map<string, DeviceRecord>();
  alerts: Alert[] = [];

  constructor() {
    super();
    this.restoreRoutes();
  }

  /** The only record, or undefined if there is none. */
  get record(): DeviceRecord | undefined {
    return [...this.recordsByToken.values()][0];
  }

  /** Undoes `fail` and `stall` on the alert routes. */
  restoreRoutes(): void {
    const notFound = () => createErrorResponse(404, 'unknown_device');
    this.on('GET', '/v1/alert-conditions', buildAlertConditions());
    this.on('POST', '/v1/device', (request) => this.saveRecord(request));
    this.on('PUT', '/v1/device', (request) =>
      this.recordsByToken.has(getToken(request)) ? this.saveRecord(request) : notFound(),
    );
    this.on(
      'GET',
      '/v1/device',
      (request) => this.recordsByToken.get(getToken(request)) ?? notFound(),
    );
    this.on(
      'DELETE',
      '/v1/device',
      (request) => void this.recordsByToken.delete(getToken(request)),
    );
    this.on('POST', '/v1/device/test-notification', () => undefined);
    this.on('POST', '/v1/alert-matches', ({ body }) => {
      const matches = this.alerts.filter(({ time }) => time >= body.since);
      return { items: matches.slice(0, body.limit), totalCount: matches.length, until: Date.now() };
    });
  }

  private saveRecord(request: RecordedRequest): DeviceRecord {
    const token = getToken(request);
    const registeredAt = this.recordsByToken.get(token)?.registeredAt ?? Date.now();
    const record = { ...request.body, registeredAt, testedAt: null, updatedAt: Date.now() };
    this.recordsByToken.set(token, record);
    return record;
  }
}
