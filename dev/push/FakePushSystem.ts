import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Alert } from '../../src/services/api/types';

export type Permission = 'undetermined' | 'granted' | 'denied';

export interface PushIdentity {
  permission: Permission;
  /** Null makes the token request fail. */
  token: string | null;
}

/** The operating system's side of push notifications. It outlives a launch of the app. */
export class FakePushSystem {
  /** The user's answer to the permission prompt. */
  promptAnswer: Permission = 'granted';
  promptCount = 0;
  settingsOpenCount = 0;
  tray: Alert[] = [];
  launchAlert: Alert | null = null;

  readonly tokenHandlers = new Set<(token: string) => void>();
  readonly receiveHandlers = new Set<(alert: Alert) => void>();
  readonly openHandlers = new Set<(alert: Alert) => void>();

  constructor(
    readonly identityStore: StoreApi<PushIdentity> = createStore<PushIdentity>(() => ({
      permission: 'undetermined',
      token: 'a'.repeat(64),
    })),
  ) {}

  get permission(): Permission {
    return this.identityStore.getState().permission;
  }

  get token(): string | null {
    return this.identityStore.getState().token;
  }

  setPermission(permission: Permission): void {
    this.identityStore.setState({ permission });
  }

  async showPrompt(): Promise<void> {
    this.promptCount += 1;
    this.setPermission(this.promptAnswer);
  }

  openSettings(): void {
    this.settingsOpenCount += 1;
  }

  setToken(token: string | null): void {
    this.identityStore.setState({ token });
    if (token !== null) this.tokenHandlers.forEach((handler) => handler(token));
  }

  /** Puts `alert` in the tray, in place of one with the same id, and tells a running app. */
  deliverPush(alert: Alert): void {
    this.tray = [alert, ...this.tray.filter(({ id }) => id !== alert.id)];
    this.receiveHandlers.forEach((handler) => handler(alert));
  }

  /** If the app is closed, its next launch receives `alert`. */
  tapNotification(alert: Alert): void {
    this.tray = this.tray.filter(({ id }) => id !== alert.id);
    if (this.openHandlers.size === 0) this.launchAlert = alert;
    this.openHandlers.forEach((handler) => handler(alert));
  }
}
