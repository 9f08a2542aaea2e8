import { addEventListener, configure } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const API_URL = 'https://lunch.example';

function subscribeToConnectivity() {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);
  const emitState = (addEventListener as jest.Mock).mock.lastCall[0];
  return { listener, emitState };
}

it("probes the server's health endpoint", () => {
  createConnectivity(API_URL);

  expect(configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health`, useNativeReachability: false }),
  );
});

it.each([
  [204, true],
  [200, false],
])('treats a probe status of %i as reachable: %s', async (status, expected) => {
  createConnectivity(API_URL);
  const { reachabilityTest } = (configure as jest.Mock).mock.lastCall[0];

  expect(await reachabilityTest({ status })).toBe(expected);
});

it('does not report offline before the first probe ends', () => {
  const { listener, emitState } = subscribeToConnectivity();

  emitState({ isConnected: true, isInternetReachable: null });

  expect(listener).not.toHaveBeenCalled();
});

it('reports each change once', () => {
  const { listener, emitState } = subscribeToConnectivity();

  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
