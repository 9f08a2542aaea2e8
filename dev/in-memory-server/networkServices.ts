import type { NetworkServices } from '@/platform/types';
import { create as createAxios, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { InMemoryServer } from './InMemoryServer';
import type { ApiRequest, ApiResponse } from './types';

const JSON_CONTENT_TYPE = 'application/json';

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const { method = 'get', url = '', params = {}, data, headers } = config;
  return {
    method: method.toUpperCase(),
    path: url,
    query: params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    deviceId: headers['X-Device-Id'],
    token: headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    idempotencyKey: headers['Idempotency-Key'] ?? null,
  };
}

function buildAxiosResponse(
  config: InternalAxiosRequestConfig,
  { status, body, contentType = JSON_CONTENT_TYPE }: ApiResponse,
): AxiosResponse {
  // Serialized, so that the app never holds a reference to the server's state.
  const data = contentType === JSON_CONTENT_TYPE ? JSON.stringify(body) : body;
  return { config, status, statusText: '', headers: { 'content-type': contentType }, data };
}

export function createInMemoryNetworkServices(server: InMemoryServer): NetworkServices {
  return {
    httpClient: createAxios({
      adapter: async (config) =>
        buildAxiosResponse(config, await server.handleRequest(parseRequest(config))),
    }),
    openEventSocket: (handlers) => server.openEventSocket(handlers),
    connectivity: { subscribe: () => () => undefined, refresh: () => undefined },
  };
}
