import type { EventSocketHandlers } from '@/platform/types';

import { subscribeToEvents } from './events';

function createSubscription() {
  const sockets: (EventSocketHandlers & { send: jest.Mock; close: jest.Mock })[] = [];
  const listeners = { onEvent: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() };
  const unsubscribe = subscribeToEvents({
    ...listeners,
    deviceId: 'device-1',
    token: 'token-1',
    openEventSocket: (handlers) => {
      const socket = { ...handlers, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  });

  function measureReconnectDelayMs() {
    const closedAtMs = Date.now();
    sockets.at(-1)!.onClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  return { ...listeners, sockets, firstSocket: sockets[0]!, unsubscribe, measureReconnectDelayMs };
}

it('sends the token and device id as the first message', () => {
  const { firstSocket } = createSubscription();

  firstSocket.onOpen();

  expect(firstSocket.send.mock.calls).toEqual([['{"token":"token-1","deviceId":"device-1"}']]);
});

it('waits longer after each failed connection', () => {
  const { measureReconnectDelayMs } = createSubscription();

  expect(measureReconnectDelayMs()).toBeLessThan(2000);
  expect(measureReconnectDelayMs()).toBeGreaterThanOrEqual(2000);
  expect(measureReconnectDelayMs()).toBeGreaterThanOrEqual(4000);
});

it('resets the backoff once the server has answered', () => {
  const { sockets, measureReconnectDelayMs } = createSubscription();
  measureReconnectDelayMs();

  sockets.at(-1)!.onMessage('{"type":"connected"}');

  expect(measureReconnectDelayMs()).toBeLessThan(2000);
});

it('replaces a socket that is not answered within 10 seconds', () => {
  const { sockets, firstSocket } = createSubscription();

  jest.advanceTimersByTime(12_000);

  expect(firstSocket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a connected socket that receives no events', () => {
  const { sockets, firstSocket } = createSubscription();
  firstSocket.onMessage('{"type":"connected"}');

  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

it('reports close code 4401 and does not reconnect', () => {
  const { sockets, firstSocket, onUnauthorized } = createSubscription();

  firstSocket.onClose(4401);
  jest.advanceTimersByTime(60_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('ignores the socket after unsubscribing', () => {
  const { sockets, firstSocket, onEvent, unsubscribe } = createSubscription();

  unsubscribe();
  firstSocket.onMessage('{"type":"menu"}');
  firstSocket.onClose(1000);
  jest.advanceTimersByTime(60_000);

  expect(onEvent).not.toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
