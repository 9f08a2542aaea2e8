import type { ApiClient } from './apiClient';
import { updateOrdersInBulk } from './staffOrders';
import { buildOrder } from '../../test/factories';

it.each([
  [800, [800]],
  [801, [800, 1]],
])('sends %i orders in requests of %j', async (orderCount, expectedSizes) => {
  const request = jest.fn(async ({ data }) => ({ updated: data.orders, skipped: [] }));
  const orders = Array(orderCount).fill(buildOrder());

  const { updated } = await updateOrdersInBulk({ request } as unknown as ApiClient, {
    action: 'advance',
    orders,
  });

  expect(request.mock.calls.map(([{ data }]) => data.orders.length)).toEqual(expectedSizes);
  expect(updated).toHaveLength(orderCount);
});
