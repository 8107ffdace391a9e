import type { Alert } from '../../src/services/api/types';
import { HttpDeviceRegistry } from '../../src/services/push/HttpDeviceRegistry';
import type { PushGateway } from '../../src/services/push/PushGateway';
import type { ApiClient } from '../../src/services/api/client';
import type { FakePushSystem } from './FakePushSystem';

/** Registers with the real server, and takes permission, token and pushes from `system`. */
export class FakePushGateway extends HttpDeviceRegistry implements PushGateway {
  constructor(
    api: ApiClient,
    private readonly system: FakePushSystem,
  ) {
    super(api);
  }

  async hasPermission(): Promise<boolean> {
    return this.system.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.system.permission === 'undetermined') await this.system.showPrompt();
    return this.hasPermission();
  }

  openSystemSettings(): void {
    this.system.openSettings();
  }

  async getToken(): Promise<string> {
    if (this.system.token === null) throw new Error('The device has no push token.');
    return this.system.token;
  }

  onTokenChange(handler: (token: string) => void): () => void {
    this.system.tokenHandlers.add(handler);
    return () => this.system.tokenHandlers.delete(handler);
  }

  onReceive(handler: (alert: Alert) => void): () => void {
    this.system.receiveHandlers.add(handler);
    return () => this.system.receiveHandlers.delete(handler);
  }

  onOpen(handler: (alert: Alert) => void): () => void {
    const { launchAlert } = this.system;
    this.system.launchAlert = null;
    if (launchAlert) handler(launchAlert);
    this.system.openHandlers.add(handler);
    return () => this.system.openHandlers.delete(handler);
  }

  async getPresentedAlerts(): Promise<Alert[]> {
    return this.system.tray;
  }

  async dismissPresentedAlerts(): Promise<void> {
    this.system.tray = [];
  }
}
