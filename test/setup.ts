import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_NOW } from './schoolTime';

let consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  consoleMessages.push(format(...values));
}

beforeEach(async () => {
  // React's scheduler and promises stay real. Everything else waits for a test to advance time.
  jest.useFakeTimers({
    now: new Date(DEFAULT_NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  await AsyncStorage.clear();
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `The test called console.error or console.warn:\n${consoleMessages.join('\n\n')}`,
    );
  }
});
