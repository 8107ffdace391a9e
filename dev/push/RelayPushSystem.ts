import { onlineManager } from '@tanstack/react-query';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Alert } from '../../src/services/api/types';
import { createPersistedStore } from '../../src/services/storage/createPersistedStore';
import { FakePushSystem, type Permission, type PushIdentity } from './FakePushSystem';

const POLL_INTERVAL_MS = 1000;

interface OverlayState {
  dialog: { kind: 'prompt' | 'settings'; onAnswer: (permission: Permission) => void } | null;
  banner: Alert | null;
}

function createToken(): string {
  return Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16)).join('');
}

/** Receives the dev server's pushes by polling its relay. `PushSystemOverlay` is its UI. */
export class RelayPushSystem extends FakePushSystem {
  readonly overlayStore = createStore<OverlayState>(() => ({ dialog: null, banner: null }));

  private cursor: number | undefined;

  constructor(private readonly controlUrl: string) {
    super(
      createPersistedStore<PushIdentity>({
        name: 'devPushIdentity',
        version: 1,
        schema: v.object({
          permission: v.picklist(['undetermined', 'granted', 'denied']),
          token: v.string(),
        }),
        initialState: { permission: 'undetermined', token: createToken() },
      }),
    );
    void this.pollForever();
  }

  override showPrompt(): Promise<void> {
    return this.showDialog('prompt');
  }

  override openSettings(): void {
    void this.showDialog('settings');
  }

  private async showDialog(kind: 'prompt' | 'settings'): Promise<void> {
    const permission = await new Promise<Permission>((onAnswer) =>
      this.overlayStore.setState({ dialog: { kind, onAnswer } }),
    );
    this.overlayStore.setState({ dialog: null });
    this.setPermission(permission);
    // The first poll only sets the cursor, so it must precede the registration.
    await this.poll();
  }

  private async pollForever(): Promise<void> {
    await this.poll();
    setTimeout(() => void this.pollForever(), POLL_INTERVAL_MS);
  }

  private async poll(): Promise<void> {
    if (this.permission !== 'granted' || !onlineManager.isOnline()) return;
    const cursorQuery = this.cursor === undefined ? '' : `&cursor=${this.cursor}`;
    try {
      const response = await fetch(
        `${this.controlUrl}/push/messages?token=${this.token}${cursorQuery}`,
      );
      const { items, cursor }: { items: Alert[]; cursor: number } = await response.json();
      this.cursor = cursor;
      for (const alert of items) {
        this.deliverPush(alert);
        if (!alert.isSilent) this.overlayStore.setState({ banner: alert });
      }
    } catch {
      // The dev server is starting or restarting; the next poll retries.
    }
  }
}
