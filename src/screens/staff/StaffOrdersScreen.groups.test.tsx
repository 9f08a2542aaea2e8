import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/formActions';
import { renderKitchen } from '../../../test/renderKitchen';
import { buildSchoolInstant } from '../../../test/schoolTime';

const TWO_PICKUP_TIMES = [{}, {}, { pickupStartsAt: buildSchoolInstant('12:05') }];

it("starts one pickup time's orders in one request", async () => {
  const { server, orders } = await renderKitchen('StaffOrders', TWO_PICKUP_TIMES);

  await pressButton('Start all, Pickup 12:00');
  await pressButton('Start 2 orders');

  expect(server.listRequests('POST /staff/orders/bulk').map(({ body }) => body)).toEqual([
    {
      action: 'advance',
      orders: [
        { id: orders[0].id, expectedStatus: 'received' },
        { id: orders[1].id, expectedStatus: 'received' },
      ],
    },
  ]);
});

it('starts nothing when staff go back', async () => {
  const { server } = await renderKitchen('StaffOrders', TWO_PICKUP_TIMES);

  await pressButton('Start all, Pickup 12:00');
  await pressButton('Go back');

  expect(server.listRequests('POST /staff/orders/bulk')).toEqual([]);
});

it('extends the action to the other pickup times on request', async () => {
  const { orders } = await renderKitchen('StaffOrders', TWO_PICKUP_TIMES);
  await pressButton('Start all, Pickup 12:00');

  await pressControl('checkbox', 'Include other pickup times (1 more)');
  await pressButton('Start 3 orders');

  expect(orders.map(({ status }) => status)).toEqual(['preparing', 'preparing', 'preparing']);
});

it('leaves out an order that arrives while the question is open', async () => {
  const { server } = await renderKitchen('StaffOrders', TWO_PICKUP_TIMES);
  await pressButton('Start all, Pickup 12:00');
  const newOrder = server.addOrder();
  await server.emitEvent('staff_orders');

  await pressButton('Start 2 orders');

  expect(newOrder.status).toBe('received');
});

it('reports an order that another tablet started, and does not advance it again', async () => {
  const { server, orders } = await renderKitchen('StaffOrders', TWO_PICKUP_TIMES);
  await pressButton('Start all, Pickup 12:00');
  orders[1].status = 'preparing';
  await server.emitEvent('staff_orders');

  await pressButton('Start 2 orders');

  expect(screen.getByRole('heading', { name: '1 order started, 1 skipped' })).toBeOnTheScreen();
  expect(screen.getByText('Order 2 was already started.')).toBeOnTheScreen();
  expect(orders[1].status).toBe('preparing');
});

it('cancels a group with one reason', async () => {
  const { orders } = await renderKitchen('StaffOrders', TWO_PICKUP_TIMES);
  await pressButton('More for Pickup 12:00');

  await pressButton(/Cancel all/);
  await pressControl('radio', 'Kitchen closed');
  await pressButton('Cancel 2 orders');

  expect(orders.map((order) => order.cancellationReason)).toEqual([
    'Kitchen closed',
    'Kitchen closed',
    null,
  ]);
});

it('marks a group no-show once pickup has ended', async () => {
  const { orders } = await renderKitchen(
    'StaffOrders',
    [{ status: 'ready' }, { status: 'ready' }],
    buildSchoolInstant('12:35'),
  );
  await pressControl('tab', 'Ready 2');

  await pressButton('Mark all no-show, Pickup 12:00');
  await pressButton('Mark 2 orders no-show');

  expect(orders.map(({ status }) => status)).toEqual(['no_show', 'no_show']);
});

it.each([/Print 1 bag label/, /Print pickup list/])(
  '%s prints only open orders',
  async (buttonName) => {
    const { services } = await renderKitchen('StaffOrders', [
      { lastName: 'Adams' },
      { lastName: 'Zhang', status: 'cancelled' },
    ]);

    await pressButton('Print');
    await pressButton(buttonName);

    const [html] = services.printHtml.mock.calls[0];
    expect(html).toContain('Adams');
    expect(html).not.toContain('Zhang');
  },
);

it('reports a print failure', async () => {
  const { services } = await renderKitchen('StaffOrders', [{}]);
  services.printHtml.mockRejectedValue(new Error('No print service'));

  await pressButton('Print');
  await pressButton(/Print pickup list/);

  expect(screen.getByText("Couldn't print. Check the printer and try again.")).toBeOnTheScreen();
});

it('offers to extend an action on unfinished orders to the other days', async () => {
  await renderKitchen('UnfinishedOrders', [
    { serviceDate: '2027-01-11', status: 'ready' },
    { serviceDate: '2027-01-12', status: 'ready' },
  ]);

  await pressButton(/^Mark all no-show, Jan 12/);

  expect(screen.getByRole('checkbox', { name: 'Include other days (1 more)' })).toBeOnTheScreen();
});
