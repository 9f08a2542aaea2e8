import { calculateBackoffDelayMs } from './backoff';

it('doubles with each failure up to 30 seconds', () => {
  const delays = [0, 1, 2, 3, 4, 5000].map((failureCount) =>
    calculateBackoffDelayMs(failureCount, 1),
  );

  expect(delays).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('is shortened by up to half by the jitter', () => {
  expect(calculateBackoffDelayMs(2, 0)).toBe(4000);
});
