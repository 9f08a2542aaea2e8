import { ContractClient, type ContractServer } from './ContractClient';
import { InMemoryServer } from '../../../dev/in-memory-server/InMemoryServer';
import type { ApiRequest, ApiResponse } from '../../../dev/in-memory-server/types';
import { DEFAULT_NOW } from '../../../test/schoolTime';
import { test as baseTest } from '../../support/fixtures';
import { TestServer } from '../../support/TestServer';

async function fetchResponse(serverUrl: string, request: ApiRequest): Promise<ApiResponse> {
  const { method, path, query, body, deviceId, token, idempotencyKey } = request;
  const headers = new Headers({ 'Content-Type': 'application/json', 'X-Device-Id': deviceId });
  if (token) headers.set('Authorization', `Bearer ${token}`);
  if (idempotencyKey) headers.set('Idempotency-Key', idempotencyKey);

  const url = `${serverUrl}${path}?${new URLSearchParams(query as Record<string, string>)}`;
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
}

async function connectRealServer(serverUrl: string): Promise<ContractServer> {
  const server = new TestServer(serverUrl);
  await server.resetData('menu', DEFAULT_NOW);
  return {
    handleRequest: (request) => fetchResponse(serverUrl, request),
    setTime: (now) => server.setTime(now),
  };
}

function createInMemoryServer(): ContractServer {
  const server = new InMemoryServer(DEFAULT_NOW);
  return {
    handleRequest: async (request) => structuredClone(await server.handleRequest(request)),
    setTime: async (now) => server.clock.setTime(now),
  };
}

type Fixtures = {
  isInMemory: boolean;
  contractServer: ContractServer;
  guest: ContractClient;
  student: ContractClient;
  staff: ContractClient;
};

export const test = baseTest.extend<Fixtures>({
  isInMemory: [false, { option: true }],
  contractServer: async ({ isInMemory, serverUrl }, provide) =>
    provide(isInMemory ? createInMemoryServer() : await connectRealServer(serverUrl)),
  guest: ({ contractServer }, provide) => provide(new ContractClient(contractServer)),
  student: async ({ contractServer }, provide) =>
    provide(await new ContractClient(contractServer).signIn('student')),
  staff: async ({ contractServer }, provide) =>
    provide(await new ContractClient(contractServer).signIn('staff')),
});

/** Declares each test twice, so that the in-memory server cannot drift from the real one. */
export function describeBothServers(declareTests: () => void): void {
  for (const isInMemory of [false, true]) {
    test.describe(isInMemory ? 'in-memory server' : 'real server', () => {
      test.use({ isInMemory });
      declareTests();
    });
  }
}

export { expect } from '../../support/fixtures';
