import { io } from 'socket.io-client';

import type {
  Acknowledgement,
  CandleUpdate,
  Liquidation,
  MarketSummary,
  Subscription,
  TickerUpdate,
  WhaleTrade,
} from '../api/types';

export interface LiveEvents {
  ticker: TickerUpdate[];
  candle: CandleUpdate;
  whale: WhaleTrade;
  liquidation: Liquidation;
  summary: MarketSummary;
}

export type LiveEventHandlers = {
  [Name in keyof LiveEvents]?: (payload: LiveEvents[Name]) => void;
};

export const LIVE_EVENT_NAMES = ['ticker', 'candle', 'whale', 'liquidation', 'summary'] as const;

/** The part of a Socket.IO client that `LiveConnection` uses. */
export interface Socket {
  connect(): void;
  disconnect(): void;
  on(event: string, listener: (payload: never) => void): void;
  emit(
    event: 'subscribe' | 'unsubscribe',
    subscription: Subscription,
    onAcknowledge: (acknowledgement: Acknowledgement) => void,
  ): void;
}

const CONNECT_TIMEOUT_MS = 10_000;

export function createSocket(serverUrl: string): Socket {
  // Socket.IO reads a path in the address as a namespace, so a proxy's prefix moves to `path`.
  const { origin, pathname } = new URL(serverUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    timeout: CONNECT_TIMEOUT_MS,
    // The built-in reconnection does not retry after the server disconnects the client.
    reconnection: false,
  });
}
