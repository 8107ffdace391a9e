import { Platform } from 'react-native';

import { isNotFoundError } from '../api/ApiError';
import { getResponseData, type ApiClient } from '../api/client';
import type { AlertSettings, DeviceRecord, DeviceRegistration } from '../api/types';
import type { DeviceRegistry } from './PushGateway';

function createHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function createBody(settings: AlertSettings): DeviceRegistration {
  return { platform: Platform.OS === 'android' ? 'android' : 'ios', settings };
}

export class HttpDeviceRegistry implements DeviceRegistry {
  constructor(private readonly api: ApiClient) {}

  register(token: string, settings: AlertSettings): Promise<DeviceRecord> {
    return getResponseData(
      this.api.POST('/v1/device', { headers: createHeaders(token), body: createBody(settings) }),
    );
  }

  update(token: string, settings: AlertSettings): Promise<DeviceRecord> {
    return getResponseData(
      this.api.PUT('/v1/device', { headers: createHeaders(token), body: createBody(settings) }),
    );
  }

  async unregister(token: string): Promise<void> {
    await getResponseData(this.api.DELETE('/v1/device', { headers: createHeaders(token) }));
  }

  async getRecord(token: string): Promise<DeviceRecord | null> {
    try {
      return await getResponseData(this.api.GET('/v1/device', { headers: createHeaders(token) }));
    } catch (error) {
      if (isNotFoundError(error)) return null;
      throw error;
    }
  }

  async sendTestNotification(token: string): Promise<void> {
    await getResponseData(
      this.api.POST('/v1/device/test-notification', { headers: createHeaders(token) }),
    );
  }
}
