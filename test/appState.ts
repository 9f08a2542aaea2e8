import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './timers';

const listeners = new Set<(state: AppStateStatus) => void>();

export function mockAppState(): void {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await flushUpdates(() => listeners.forEach((listener) => listener(state)));
}
