import type { EventSocket, EventSocketHandlers } from './types';

export function openEventSocket(apiUrl: string, handlers: EventSocketHandlers): EventSocket {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(event.data);
  socket.onclose = (event) => handlers.onClose(event.code);
  return socket;
}
