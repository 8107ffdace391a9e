import { FakeSocket } from '../../../test/fakes/FakeSocket';
import type { CandleUpdate } from '../api/types';
import { LiveConnection } from './LiveConnection';

const WHALES = { topic: 'whales' } as const;

function startConnection() {
  jest.useFakeTimers();
  const socket = new FakeSocket();
  const onReconnect = jest.fn();
  const connection = new LiveConnection(socket, onReconnect);
  connection.start();
  return { socket, connection, onReconnect };
}

function createSubscriber() {
  return { onEvent: jest.fn(), onAcknowledge: jest.fn() };
}

function measureNextRetryDelay(): number {
  const startTime = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

test('retries at 1, 2, 4, 8, 16 and then every 30 s', () => {
  const { socket, connection } = startConnection();

  socket.drop();
  const delays = Array.from({ length: 7 }, measureNextRetryDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  expect(socket.connectCount).toBe(8);
  expect(connection.statusStore.getState()).toBe('reconnecting');
});

test('a successful connection resets the retry delay', () => {
  const { socket } = startConnection();
  socket.drop();
  jest.advanceTimersByTime(1000);
  socket.restore();
  jest.advanceTimersByTime(2000);

  socket.drop();

  expect(measureNextRetryDelay()).toBe(1000);
});

test('resubscribes and reports the reconnection', () => {
  const { socket, connection, onReconnect } = startConnection();
  connection.subscribe(WHALES, createSubscriber());
  expect(onReconnect).not.toHaveBeenCalled();

  socket.drop();
  socket.restore();
  jest.advanceTimersByTime(1000);

  expect(socket.subscriptions).toEqual([WHALES]);
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('reports a first connection that follows a subscription', () => {
  const onReconnect = jest.fn();
  const connection = new LiveConnection(new FakeSocket(), onReconnect);
  connection.subscribe(WHALES, createSubscriber());

  connection.start();

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('keeps a subscription until its last subscriber leaves', () => {
  const { socket, connection } = startConnection();
  const unsubscribeFirst = connection.subscribe(WHALES, createSubscriber());
  const unsubscribeSecond = connection.subscribe(WHALES, createSubscriber());

  unsubscribeFirst();
  expect(socket.subscriptions).toEqual([WHALES]);
  unsubscribeSecond();
  expect(socket.subscriptions).toEqual([]);
});

test('delivers a candle only to the subscribers of its symbol and interval', () => {
  const { socket, connection } = startConnection();
  const minuteSubscriber = createSubscriber();
  const monthSubscriber = createSubscriber();
  connection.subscribe({ symbol: 'BTCUSDT', interval: '1m' }, minuteSubscriber);
  connection.subscribe({ symbol: 'BTCUSDT', interval: '1M' }, monthSubscriber);
  const candle = { symbol: 'BTCUSDT', interval: '1m' } as CandleUpdate;

  socket.emitFromServer('candle', candle);

  expect(minuteSubscriber.onEvent).toHaveBeenCalledWith('candle', candle);
  expect(monthSubscriber.onEvent).not.toHaveBeenCalled();
});

test('does not retry after it is stopped', () => {
  const { socket, connection } = startConnection();
  socket.drop();

  connection.stop();
  jest.advanceTimersByTime(60_000);

  expect(socket.connectCount).toBe(1);
});
