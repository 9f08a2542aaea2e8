import { openEventSocket } from './eventSocket';

function openFakeSocket(apiUrl = 'https://lunch.example') {
  const FakeWebSocket = jest.fn();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  openEventSocket(apiUrl, handlers);
  return { handlers, socket: FakeWebSocket.mock.instances[0], url: FakeWebSocket.mock.lastCall[0] };
}

it.each([
  ['https://lunch.example', 'wss://lunch.example/events'],
  ['http://localhost:8000', 'ws://localhost:8000/events'],
])('derives the socket address from %s', (apiUrl, expectedUrl) => {
  expect(openFakeSocket(apiUrl).url).toBe(expectedUrl);
});

it("passes a message's text to onMessage", () => {
  const { handlers, socket } = openFakeSocket();

  socket.onmessage({ data: '{"type":"menu"}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"menu"}');
});

it('passes the close code to onClose', () => {
  const { handlers, socket } = openFakeSocket();

  socket.onclose({ code: 4401 });

  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});
