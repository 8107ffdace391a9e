import { createStore } from 'zustand/vanilla';

import { getRetryDelayMs } from '../../utils/backoff';
import type { ErrorBody, Subscription } from '../api/types';
import { LIVE_EVENT_NAMES, type LiveEventHandlers, type LiveEvents, type Socket } from './socket';

export type SocketStatus = 'connecting' | 'live' | 'reconnecting';

export interface Subscriber {
  onEvent<Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]): void;
  /** Called with the server's reason for a refusal, or with null when it accepts. */
  onAcknowledge(refusal: ErrorBody | null): void;
}

interface Channel {
  subscription: Subscription;
  subscribers: Set<Subscriber>;
  refusal: ErrorBody | null;
}

const TOPIC_BY_EVENT: Record<keyof LiveEventHandlers, string | null> = {
  ticker: 'tickers',
  whale: 'whales',
  liquidation: 'whales',
  summary: 'summary',
  candle: null,
};

export function getChannelKey(subscription: Subscription): string {
  return 'topic' in subscription
    ? subscription.topic
    : `${subscription.symbol}:${subscription.interval}`;
}

/** Keeps one socket connected and shares each server subscription among its subscribers. */
export class LiveConnection {
  readonly statusStore = createStore<SocketStatus>(() => 'connecting');

  private readonly channels = new Map<string, Channel>();
  private isStarted = false;
  private hasMissedEvents = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** `onReconnect` is called after each connection that follows a period without events. */
  constructor(
    private readonly socket: Socket,
    private readonly onReconnect: () => void,
  ) {
    socket.on('connect', () => this.handleConnect());
    socket.on('connect_error', () => this.scheduleRetry());
    socket.on('disconnect', () => this.scheduleRetry());
    for (const name of LIVE_EVENT_NAMES) {
      socket.on(name, (payload: LiveEvents[typeof name]) => this.dispatchEvent(name, payload));
    }
  }

  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.failureCount = 0;
    this.socket.connect();
  }

  stop(): void {
    if (!this.isStarted) return;
    this.isStarted = false;
    this.hasMissedEvents = true;
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
    this.statusStore.setState('connecting');
  }

  /** Returns the function that removes `subscriber`. */
  subscribe(subscription: Subscription, subscriber: Subscriber): () => void {
    const key = getChannelKey(subscription);
    const channel = this.channels.get(key) ?? this.openChannel(subscription);
    channel.subscribers.add(subscriber);
    if (channel.refusal) subscriber.onAcknowledge(channel.refusal);

    return () => {
      if (!channel.subscribers.delete(subscriber) || channel.subscribers.size > 0) return;
      this.channels.delete(key);
      if (this.isLive) this.socket.emit('unsubscribe', subscription, () => {});
    };
  }

  private get isLive(): boolean {
    return this.statusStore.getState() === 'live';
  }

  private openChannel(subscription: Subscription): Channel {
    const channel: Channel = { subscription, subscribers: new Set(), refusal: null };
    this.channels.set(getChannelKey(subscription), channel);
    if (this.isLive) this.sendSubscribe(channel);
    else this.hasMissedEvents = true;
    return channel;
  }

  private sendSubscribe(channel: Channel): void {
    this.socket.emit('subscribe', channel.subscription, ({ error }) => {
      channel.refusal = error ?? null;
      channel.subscribers.forEach((subscriber) => subscriber.onAcknowledge(channel.refusal));
    });
  }

  private dispatchEvent<Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]) {
    const key = TOPIC_BY_EVENT[name] ?? getChannelKey(payload as LiveEvents['candle']);
    this.channels.get(key)?.subscribers.forEach((subscriber) => subscriber.onEvent(name, payload));
  }

  private handleConnect(): void {
    this.failureCount = 0;
    this.statusStore.setState('live');
    this.channels.forEach((channel) => this.sendSubscribe(channel));
    if (this.hasMissedEvents) this.onReconnect();
    this.hasMissedEvents = false;
  }

  private scheduleRetry(): void {
    if (!this.isStarted) return;
    const delayMs = getRetryDelayMs(this.failureCount);
    this.failureCount += 1;
    this.hasMissedEvents = true;
    this.statusStore.setState('reconnecting');
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.socket.connect(), delayMs);
  }
}
