import { QueryObserver, type QueryKey } from '@tanstack/react-query';

import { createEventInvalidator } from './eventInvalidation';
import type { EventType } from './generated';
import { createQueryClient } from './queryCache';

const LATENCY_MS = 2000;

/** Observes a slow query whose response holds the number of events sent before its request. */
function observeQuery(queryKey: QueryKey) {
  const queryClient = createQueryClient();
  const invalidateQueries = createEventInvalidator(queryClient);
  let eventCount = 0;
  const queryFn = jest.fn(
    () => new Promise<number>((resolve) => setTimeout(resolve, LATENCY_MS, eventCount)),
  );
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  async function sendEvent(type: EventType, waitMs = 5 * LATENCY_MS) {
    eventCount += 1;
    invalidateQueries(type);
    await jest.advanceTimersByTimeAsync(waitMs);
  }

  return { queryFn, sendEvent, getData: () => queryClient.getQueryData<number>(queryKey) };
}

it.each<[EventType, QueryKey]>([
  ['connected', ['staff', 'members']],
  ['menu', ['menu']],
  ['menu', ['staff', 'menu', 'specials']],
  ['availability', ['availability']],
  ['availability', ['staff', 'schedule', 'settings']],
  ['my_orders', ['orders', 'guest']],
  ['staff_orders', ['staff', 'orders', '2027-01-13']],
  ['staff_orders', ['staff', 'reports', 'sales']],
  ['account', ['account', 'user-1']],
])('refetches on a %s event during the first fetch of %j', async (type, queryKey) => {
  const { sendEvent, getData } = observeQuery(queryKey);

  await sendEvent(type);

  expect(getData()).toBe(1);
});

it.each(['my_orders', 'added_by_a_newer_server'])(
  'does not refetch the menu on %s',
  async (type) => {
    const { queryFn, sendEvent } = observeQuery(['menu']);

    await sendEvent(type as EventType);

    expect(queryFn).toHaveBeenCalledTimes(1);
  },
);

describe('during 100 events in 10 seconds', () => {
  async function sendBurst() {
    const query = observeQuery(['staff', 'orders']);
    for (let index = 0; index < 100; index += 1) await query.sendEvent('staff_orders', 100);
    return query;
  }

  it('has one request in flight at a time', async () => {
    const { queryFn } = await sendBurst();

    expect(queryFn.mock.calls.length).toBeLessThanOrEqual(10_000 / LATENCY_MS);
  });

  it('delivers data before the burst ends', async () => {
    const { getData } = await sendBurst();

    expect(getData()).toBeGreaterThan(50);
  });

  it('refetches after the last event', async () => {
    const { getData } = await sendBurst();

    await jest.advanceTimersByTimeAsync(3 * LATENCY_MS);

    expect(getData()).toBe(100);
  });
});
