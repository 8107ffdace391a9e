import type { Alert, AlertSettings, DeviceRecord } from '../api/types';

/** This device's record on the server. The push token is its only credential. */
export interface DeviceRegistry {
  /** Creates or replaces the record. */
  register(token: string, settings: AlertSettings): Promise<DeviceRecord>;
  /** Replaces the record, and rejects with status 404 if there is none. */
  update(token: string, settings: AlertSettings): Promise<DeviceRecord>;
  /** Deletes the record with all its indicator alerts. */
  unregister(token: string): Promise<void>;
  getRecord(token: string): Promise<DeviceRecord | null>;
  sendTestNotification(token: string): Promise<void>;
}

/** Each `on…` method returns the function that removes its handler. */
export interface PushGateway extends DeviceRegistry {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): void;
  /** Rejects if this build or device cannot receive pushes. */
  getToken(): Promise<string>;
  onTokenChange(handler: (token: string) => void): () => void;
  /** Reports pushes that arrive while the app runs. */
  onReceive(handler: (alert: Alert) => void): () => void;
  /** Reports each tapped notification once, including the one that launched the app. */
  onOpen(handler: (alert: Alert) => void): () => void;
  /** Returns the alerts in the notification tray. */
  getPresentedAlerts(): Promise<Alert[]>;
  dismissPresentedAlerts(): Promise<void>;
}
