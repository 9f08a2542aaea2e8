import { act } from '@testing-library/react-native';

/** React renders when `act` exits, so each request that depends on a render needs another pass. */
const FLUSH_PASS_COUNT = 8;
const FLUSH_STEP_MS = 1;
const ADVANCE_STEP_MS = 500;

/** Runs `action`, then the requests and renders that follow from it without a delay. */
export async function flushUpdates(action?: () => void): Promise<void> {
  await act(async () => action?.());
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

/** Advances the device's and the server's clocks, running timers and renders on the way. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= ADVANCE_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, ADVANCE_STEP_MS)));
  }
  await flushUpdates();
}
