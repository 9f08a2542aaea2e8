import { calculateBackoffDelayMs } from '@/lib/backoff';
import type { EventSocket, NetworkServices, Unsubscribe } from '@/platform/types';

import type { EventType, ServerEvent } from './generated';

export const UNAUTHORIZED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 10_000;

type EventSubscriptionOptions = Pick<NetworkServices, 'openEventSocket'> & {
  deviceId: string;
  token: string | null;
  onEvent: (type: EventType) => void;
  onDisconnect: () => void;
  onUnauthorized: () => void;
};

/** Keeps a socket to `WS /events` open, reconnecting with backoff until it is unsubscribed. */
export function subscribeToEvents(options: EventSubscriptionOptions): Unsubscribe {
  const { deviceId, token } = options;
  let activeSocket: EventSocket | null = null;
  let failureCount = 0;
  // Holds the handshake timeout while connecting, and the backoff delay while disconnected.
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    const socket = activeSocket;
    activeSocket = null;
    clearTimeout(timeoutId);
    socket?.close();
    options.onDisconnect();
  }

  function scheduleReconnect(): void {
    closeSocket();
    timeoutId = setTimeout(openSocket, calculateBackoffDelayMs(failureCount, Math.random()));
    failureCount += 1;
  }

  function handleMessage(data: string): void {
    const { type }: ServerEvent = JSON.parse(data);
    clearTimeout(timeoutId);
    failureCount = 0;
    options.onEvent(type);
  }

  function handleClose(code: number): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      closeSocket();
      options.onUnauthorized();
    } else {
      scheduleReconnect();
    }
  }

  function openSocket(): void {
    // A socket can still call its handlers after it has been replaced.
    const socket: EventSocket = options.openEventSocket({
      onOpen: () => {
        if (socket === activeSocket) socket.send(JSON.stringify({ token, deviceId }));
      },
      onMessage: (data) => {
        if (socket === activeSocket) handleMessage(data);
      },
      onClose: (code) => {
        if (socket === activeSocket) handleClose(code);
      },
    });
    activeSocket = socket;
    timeoutId = setTimeout(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
  }

  openSocket();
  return closeSocket;
}
