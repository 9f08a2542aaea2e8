import type { EventSocket, EventSocketHandlers } from '@/platform/types';
import { UNAUTHORIZED_CLOSE_CODE } from '@/services/events';
import type { EventType, ServerEvent, User } from '@/services/generated';

import type { Caller } from './types';

const NORMAL_CLOSE_CODE = 1000;

type SocketCredentials = { token: string | null; deviceId: string };

function sendEvent(handlers: EventSocketHandlers, event: ServerEvent): void {
  setTimeout(() => handlers.onMessage(JSON.stringify(event)));
}

/** Implements `WS /events`. Handlers are called asynchronously, as a WebSocket calls them. */
export class EventBroker {
  private readonly callersBySocket = new Map<EventSocketHandlers, Caller>();

  constructor(private readonly usersByToken: Map<string, User>) {}

  openSocket(handlers: EventSocketHandlers): EventSocket {
    const openTimeoutId = setTimeout(handlers.onOpen);
    return {
      send: (data) => this.authenticateSocket(handlers, JSON.parse(data)),
      close: () => {
        clearTimeout(openTimeoutId);
        this.closeSocket(handlers, NORMAL_CLOSE_CODE);
      },
    };
  }

  publishEvent(type: EventType, isRecipient: (caller: Caller) => boolean = () => true): void {
    this.callersBySocket.forEach((caller, handlers) => {
      if (isRecipient(caller)) sendEvent(handlers, { type });
    });
  }

  closeSockets(code: number): void {
    this.callersBySocket.forEach((_caller, handlers) => this.closeSocket(handlers, code));
  }

  private closeSocket(handlers: EventSocketHandlers, code: number): void {
    this.callersBySocket.delete(handlers);
    setTimeout(() => handlers.onClose(code));
  }

  private authenticateSocket(
    handlers: EventSocketHandlers,
    { token, deviceId }: SocketCredentials,
  ): void {
    const user = token === null ? null : this.usersByToken.get(token);
    if (user === undefined) {
      this.closeSocket(handlers, UNAUTHORIZED_CLOSE_CODE);
      return;
    }
    this.callersBySocket.set(handlers, { deviceId, user });
    sendEvent(handlers, { type: 'connected' });
  }
}
