import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { i18n } from '../../i18n/i18n';
import { getRetryDelayMs } from '../../utils/backoff';
import { withTimeout } from '../../utils/withTimeout';
import { isNotFoundError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/client';
import type { AlertSettings, DeviceRecord, IndicatorAlert } from '../api/types';
import type { PushGateway } from '../push/PushGateway';
import { addAlerts } from './alertHistory';
import {
  buildAlertSettings,
  mergeIndicatorAlert,
  updateAlertPreferences,
  useAlertPreferences,
} from './alertPreferences';
import {
  confirmTokenDeletion,
  getRegistration,
  queueTokenDeletion,
  replaceRegistration,
  updateRegistration,
  useDeviceState,
} from './deviceState';
import { recoverAlerts } from './recoverAlerts';

export type EnableResult = 'enabled' | 'denied' | 'unavailable' | 'failed';

/** Several quick edits become one request. */
const EDIT_DEBOUNCE_MS = 400;

/**
 * Keeps the server's record of this device equal to the user's choices, and the history complete.
 * Device calls run one at a time, so a late update can never follow a deletion.
 */
export class DeviceSync {
  readonly statusStore = createStore(() => ({ hasUnsavedChanges: false, hasFailed: false }));

  private queue: Promise<unknown> = Promise.resolve();
  private syncTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isStarted = false;
  private currentToken: string | null = null;
  /** The JSON of the settings that the server is known to hold. Unknown after each launch. */
  private confirmedJson: string | null = null;

  constructor(
    private readonly gateway: PushGateway,
    private readonly api: ApiClient,
  ) {}

  /** Syncs now and after every relevant change. Returns the function that stops it. */
  start(): () => void {
    const handleEdit = () => this.scheduleSync(EDIT_DEBOUNCE_MS);
    i18n.on('languageChanged', handleEdit);
    const cleanups = [
      () => i18n.off('languageChanged', handleEdit),
      useAlertPreferences.subscribe(handleEdit),
      // Also on leaving the foreground, where a debounced edit would not be sent.
      focusManager.subscribe(() => void this.sync()),
      onlineManager.subscribe((isOnline) => isOnline && void this.sync()),
      this.gateway.onReceive((alert) => addAlerts([alert])),
      this.gateway.onTokenChange((token) => {
        if (token === this.currentToken) return;
        this.currentToken = token;
        void this.sync();
      }),
    ];
    this.isStarted = true;
    void this.sync();

    return () => {
      this.isStarted = false;
      clearTimeout(this.syncTimer);
      cleanups.forEach((cleanup) => cleanup());
    };
  }

  async enable(): Promise<EnableResult> {
    let token: string;
    try {
      const isGranted = await this.gateway.requestPermission();
      useDeviceState.setState({ isBlocked: !isGranted });
      if (!isGranted) return 'denied';
      if (!onlineManager.isOnline()) return 'failed';
      token = await this.getToken();
    } catch {
      return 'unavailable';
    }

    try {
      await this.enqueue(async () => {
        const settings = buildAlertSettings();
        const { updatedAt } = await this.createRecord(token, settings);
        replaceRegistration({ token, settings, effectiveAt: updatedAt, recoveredUntil: updatedAt });
      });
      return 'enabled';
    } catch {
      void this.sync();
      return 'failed';
    }
  }

  /** Takes effect at once. The deletion is retried until the server confirms it. */
  disable(): Promise<void> {
    replaceRegistration(null);
    return this.sync();
  }

  /** Changes the preferences only if the server accepts `alert` within the request timeout. */
  async saveIndicatorAlert(alert: IndicatorAlert): Promise<void> {
    if (getRegistration() !== null) {
      const saving = this.enqueue(async () => {
        await recoverAlerts(this.api).catch(() => this.scheduleRetry());
        await this.saveSettings(buildAlertSettings(mergeIndicatorAlert(alert)));
      });
      try {
        await withTimeout(saving, REQUEST_TIMEOUT_MS);
      } catch (error) {
        // The update may still reach the server; this sync then restores the previous values.
        void this.sync();
        throw error;
      }
    }
    updateAlertPreferences(mergeIndicatorAlert(alert));
  }

  sendTestNotification(): Promise<void> {
    return this.enqueue(async () => {
      await this.saveSettings(buildAlertSettings());
      const registration = getRegistration();
      if (registration) await this.gateway.sendTestNotification(registration.token);
    });
  }

  /** Resolves to null without a request if the server cannot hold a record of this device. */
  fetchRecord(): Promise<DeviceRecord | null> {
    return this.enqueue(async () => {
      const token = getRegistration()?.token ?? useDeviceState.getState().tokensToDelete[0];
      return token === undefined ? null : this.gateway.getRecord(token);
    });
  }

  /** Never rejects: a failure shows in `statusStore` and is retried with backoff. */
  sync(): Promise<void> {
    clearTimeout(this.syncTimer);
    return this.enqueue(async () => {
      // History is recovered before a new token or new settings replace the old ones.
      const steps = [
        () => this.checkPermission(),
        async () => addAlerts(await this.gateway.getPresentedAlerts()),
        () => recoverAlerts(this.api),
        () => this.replaceRotatedToken(),
        () => this.queueLostRegistration(),
        () => this.deleteQueuedTokens(),
        () => this.saveSettings(buildAlertSettings()),
      ];
      let hasFailed = false;
      for (const step of steps) await step().catch(() => (hasFailed = true));

      const registeredSettings = getRegistration()?.settings;
      const hasUnsavedChanges =
        hasFailed &&
        registeredSettings !== undefined &&
        JSON.stringify(registeredSettings) !== JSON.stringify(buildAlertSettings());
      this.statusStore.setState({ hasFailed, hasUnsavedChanges });
      if (hasFailed) this.scheduleRetry();
      else this.retryCount = 0;
    });
  }

  private enqueue<Value>(operation: () => Promise<Value>): Promise<Value> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => {});
    return result;
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.syncTimer);
    if (this.isStarted) this.syncTimer = setTimeout(() => void this.sync(), delayMs);
  }

  private scheduleRetry(): void {
    this.scheduleSync(getRetryDelayMs(this.retryCount));
    this.retryCount += 1;
  }

  private async getToken(): Promise<string> {
    // iOS leaves the token request pending while it cannot reach APNs.
    this.currentToken ??= await withTimeout(this.gateway.getToken(), REQUEST_TIMEOUT_MS);
    return this.currentToken;
  }

  private async checkPermission(): Promise<void> {
    if (getRegistration() === null && !useDeviceState.getState().isBlocked) return;
    const isBlocked = !(await this.gateway.hasPermission());
    useDeviceState.setState({ isBlocked });
    if (isBlocked) replaceRegistration(null);
  }

  private async replaceRotatedToken(): Promise<void> {
    if (getRegistration() === null) return;
    const token = await this.getToken();
    const registration = getRegistration();
    if (registration === null || registration.token === token) return;
    const { updatedAt: effectiveAt } = await this.createRecord(token, registration.settings);
    if (getRegistration() !== null) replaceRegistration({ ...registration, token, effectiveAt });
  }

  private async queueLostRegistration(): Promise<void> {
    if (!useDeviceState.getState().isRegistrationLost) return;
    if (getRegistration() === null && (await this.gateway.hasPermission())) {
      queueTokenDeletion(await this.getToken());
    }
    useDeviceState.setState({ isRegistrationLost: false });
  }

  private async deleteQueuedTokens(): Promise<void> {
    for (const token of useDeviceState.getState().tokensToDelete) {
      await this.gateway.unregister(token);
      confirmTokenDeletion(token);
    }
  }

  private async createRecord(token: string, settings: AlertSettings): Promise<DeviceRecord> {
    // A request that times out may still create the record, so it is queued for deletion first.
    queueTokenDeletion(token);
    const record = await this.gateway.register(token, settings);
    this.confirmedJson = JSON.stringify(settings);
    return record;
  }

  private async saveSettings(settings: AlertSettings): Promise<void> {
    const token = getRegistration()?.token;
    const json = JSON.stringify(settings);
    if (token === undefined || json === this.confirmedJson) return;
    this.confirmedJson = null;
    const { updatedAt } = await this.gateway.update(token, settings).catch((error: unknown) => {
      // The server deletes the record of a token that the platform reports as unregistered.
      if (!isNotFoundError(error) || getRegistration() === null) throw error;
      return this.gateway.register(token, settings);
    });
    this.confirmedJson = json;
    updateRegistration({ settings, effectiveAt: updatedAt });
  }
}
