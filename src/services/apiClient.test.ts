import { AxiosError, create as createAxios, type AxiosAdapter } from 'axios';

import { createApiClient } from './apiClient';
import { ConnectionError } from './errors';

function createAdapter(status: number, data: unknown, contentType = 'application/json') {
  const headers = { 'content-type': contentType };
  return jest.fn(async (config) => ({ config, status, statusText: '', data, headers }));
}

function createClient(adapter: AxiosAdapter, token: string | null = 'token-1') {
  const listeners = {
    onResponse: jest.fn(),
    onConnectionError: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const httpClient = createAxios({ adapter });
  return {
    ...listeners,
    api: createApiClient({ httpClient, deviceId: 'device-1', token, ...listeners }),
  };
}

it('resolves to the parsed body', async () => {
  const { api } = createClient(createAdapter(200, '{"orders":[]}'));

  expect(await api.request({ url: '/orders/mine' })).toEqual({ orders: [] });
});

it.each([
  ['token-1', 'Bearer token-1'],
  [null, undefined],
])('sends token %s as the authorization %s', async (token, expected) => {
  const adapter = createAdapter(204, '');

  await createClient(adapter, token).api.request({ url: '/health' });

  expect(adapter.mock.lastCall![0].headers.toJSON().Authorization).toBe(expected);
});

it('sends the device id', async () => {
  const adapter = createAdapter(204, '');

  await createClient(adapter).api.request({ url: '/health' });

  expect(adapter.mock.lastCall![0].headers['X-Device-Id']).toBe('device-1');
});

it('rejects with the body of an API error', async () => {
  const { api } = createClient(createAdapter(409, '{"code":"limit"}'));

  await expect(api.request({ url: '/orders' })).rejects.toMatchObject({ body: { code: 'limit' } });
});

it.each([
  ["a captive portal's page", createAdapter(200, '<html></html>', 'text/html')],
  ["a proxy's 502 page", createAdapter(502, '<html></html>', 'text/html')],
  ["a proxy's JSON error", createAdapter(502, '{"error":"Bad Gateway"}')],
  ["a captive portal's 401", createAdapter(401, '<html></html>', 'text/html')],
  ['a truncated JSON body', createAdapter(200, '{"items":[')],
])('treats %s as no connection', async (_description, adapter) => {
  const { api, onConnectionError, onUnauthorized } = createClient(adapter);

  await expect(api.request({ url: '/menu' })).rejects.toThrow(ConnectionError);

  expect(onConnectionError).toHaveBeenCalledTimes(1);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('treats a request that is unanswered for 10 seconds as no connection', async () => {
  const timeoutError = new AxiosError('Timeout', AxiosError.ECONNABORTED);
  const { api } = createClient(
    ({ timeout }) => new Promise((_resolve, reject) => setTimeout(reject, timeout, timeoutError)),
  );
  const onRejected = jest.fn();
  api.request({ url: '/menu' }).catch(onRejected);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.any(ConnectionError));
});

it.each([
  ['unauthorized', 1],
  ['invalid_code', 0],
])('answers a 401 with code %s by expiring the token %i times', async (code, expectedCount) => {
  const { api, onUnauthorized } = createClient(createAdapter(401, JSON.stringify({ code })));

  await expect(api.request({ url: '/account' })).rejects.toThrow(code);

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});

it('reads the API error of a failed download', async () => {
  const { buffer } = Uint8Array.from(new TextEncoder().encode('{"code":"forbidden"}'));
  const { api } = createClient(createAdapter(403, buffer));

  await expect(api.downloadCsv({ url: '/staff/menu/export' })).rejects.toThrow('forbidden');
});
