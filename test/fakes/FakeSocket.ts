import { act } from '@testing-library/react-native';

import type { Acknowledgement, ErrorBody, Subscription } from '../../src/services/api/types';
import { getChannelKey } from '../../src/services/socket/LiveConnection';
import type { LiveEvents, Socket } from '../../src/services/socket/socket';

/** A Socket.IO client and its server in one object. */
export class FakeSocket implements Socket {
  /** What the server currently holds for this client. */
  subscriptions: Subscription[] = [];
  isConnected = false;
  /** While false, each connection attempt fails. */
  isReachable = true;
  connectCount = 0;

  private readonly listeners = new Map<string, (payload: never) => void>();
  private refusal: ErrorBody | null = null;

  connect(): void {
    this.connectCount += 1;
    this.isConnected = this.isReachable;
    this.notifyClient(this.isConnected ? 'connect' : 'connect_error');
  }

  disconnect(): void {
    if (!this.isConnected) return;
    this.isConnected = false;
    this.subscriptions = [];
    this.notifyClient('disconnect');
  }

  on(event: string, listener: (payload: never) => void): void {
    this.listeners.set(event, listener);
  }

  emit(
    event: 'subscribe' | 'unsubscribe',
    subscription: Subscription,
    onAcknowledge: (acknowledgement: Acknowledgement) => void,
  ): void {
    const key = getChannelKey(subscription);
    const error = event === 'subscribe' ? this.refusal : null;
    this.subscriptions = this.subscriptions.filter((other) => getChannelKey(other) !== key);
    if (event === 'subscribe' && error === null) this.subscriptions.push(subscription);
    onAcknowledge({ ok: error === null, error });
  }

  emitFromServer<Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]): void {
    act(() => this.notifyClient(name, payload));
  }

  /** Refuses every later `subscribe` with `error`; null accepts them again. */
  refuseSubscriptions(error: ErrorBody | null): void {
    this.refusal = error;
  }

  /** Closes the connection from the server's side. Retries fail until `restore` is called. */
  drop(): void {
    this.isReachable = false;
    act(() => this.disconnect());
  }

  /** Lets the client's next retry succeed. */
  restore(): void {
    this.isReachable = true;
  }

  private notifyClient(event: string, payload?: unknown): void {
    this.listeners.get(event)?.(payload as never);
  }
}
