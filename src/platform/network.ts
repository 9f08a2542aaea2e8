import { create as createAxios } from 'axios';

import { createConnectivity } from './connectivity';
import { openEventSocket } from './eventSocket';
import type { NetworkServices } from './types';

export function createNetworkServices(apiUrl: string): NetworkServices {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    httpClient: createAxios({ baseURL: baseUrl }),
    openEventSocket: (handlers) => openEventSocket(baseUrl, handlers),
    connectivity: createConnectivity(baseUrl),
  };
}
