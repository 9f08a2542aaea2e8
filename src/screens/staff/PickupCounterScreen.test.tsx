import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_GUARD_MS } from '@/components/features/kitchen/useTouchDeferredValue';

import { fillField, pressButton, pressControl } from '../../../test/formActions';
import { renderKitchen } from '../../../test/renderKitchen';
import { buildSchoolInstant } from '../../../test/schoolTime';
import { advanceTime } from '../../../test/timers';

const ADVANCE_ROUTE = 'POST /staff/orders/{id}/advance';

async function showReadyOrder() {
  const kitchen = await renderKitchen('PickupCounter', [{ status: 'ready' }, { status: 'ready' }]);
  await pressButton('1');
  return kitchen;
}

it('marks the typed order paid and collected in one tap', async () => {
  const { orders } = await showReadyOrder();

  await pressButton('Paid and collected order 1');

  expect(orders[0]).toMatchObject({ status: 'collected', paidMethod: 'student_id' });
  expect(screen.getByRole('heading', { name: 'Order 1 collected' })).toBeOnTheScreen();
});

it('applies a changed payment method to that order alone', async () => {
  const { orders } = await showReadyOrder();

  await pressButton('Charge student ID $3.50, change payment method');
  await pressControl('radio', 'Cash');
  await advanceTime(DOUBLE_TAP_GUARD_MS);
  await pressButton('Paid and collected order 1');
  await pressButton('2');
  await pressButton('Paid and collected order 2');

  expect(orders.map(({ paidMethod }) => paidMethod)).toEqual(['cash', 'student_id']);
});

it('does not ask for payment of an order that is already paid', async () => {
  await renderKitchen('PickupCounter', [{ status: 'ready', paid: true, paidMethod: 'card' }]);

  await pressButton('1');

  expect(screen.getByText('Paid $3.50 by credit card')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark collected order 1' })).toBeEnabled();
});

it('says when another counter collected the order first', async () => {
  const { orders } = await showReadyOrder();
  Object.assign(orders[0], { status: 'collected', collectedAt: buildSchoolInstant('12:06') });

  await pressButton('Paid and collected order 1');

  expect(screen.getByRole('alert', { name: /^Already collected at 12:06 PM/ })).toBeOnTheScreen();
});

it('keeps the order on screen when the collection fails', async () => {
  const { server } = await showReadyOrder();
  server.stubError(ADVANCE_ROUTE);

  await pressButton('Paid and collected order 1');

  expect(screen.getByRole('alert', { name: /system is busy/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Paid and collected order 1' })).toBeEnabled();
});

it('does not report its own collection as already collected', async () => {
  const { server, orders } = await showReadyOrder();
  server.stallRequests(ADVANCE_ROUTE);
  await pressButton('Paid and collected order 1');

  orders[0].status = 'collected';
  await server.emitEvent('staff_orders');

  expect(screen.getByRole('button', { name: 'Paid and collected order 1' })).toBeBusy();
});

it('offers the collection once a preparing order is marked ready', async () => {
  await renderKitchen('PickupCounter', [{ status: 'preparing' }]);
  await pressButton('1');

  await pressButton('Mark ready');

  expect(screen.getByRole('button', { name: 'Paid and collected order 1' })).toBeEnabled();
});

it('says that no order has the typed number', async () => {
  await showReadyOrder();

  await pressButton('9');

  expect(screen.getByRole('heading', { name: 'No order 19 today' })).toBeOnTheScreen();
});

it.each(['Delete digit', 'Clear'])('empties a one-digit number with "%s"', async (buttonName) => {
  await showReadyOrder();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: "Who's next?" })).toBeOnTheScreen();
});

it('finds an order by name', async () => {
  await renderKitchen('PickupCounter', [
    {},
    { firstName: 'Zoë', lastName: 'O’Brien', status: 'ready' },
  ]);

  await pressButton('Search by name');
  await fillField('First or last name', 'zoe');
  await pressButton(/Pepperoni Slice/);

  expect(screen.getByRole('button', { name: 'Paid and collected order 2' })).toBeOnTheScreen();
});

it('does not collect on a double tap on a search result', async () => {
  const { orders } = await renderKitchen('PickupCounter', [{ status: 'ready' }]);
  await pressButton('Search by name');

  await pressButton(/Maya Núñez/);
  await pressButton('Paid and collected order 1');

  expect(orders[0].status).toBe('ready');
});

it('does not collect on a double tap on "Mark ready"', async () => {
  const { orders } = await renderKitchen('PickupCounter', [{ status: 'preparing' }]);
  await pressButton('1');

  await pressButton('Mark ready');
  await pressButton('Paid and collected order 1');

  expect(orders[0].status).toBe('ready');
});

it("tells a student's orders apart by period in the name search", async () => {
  await renderKitchen('PickupCounter', [{ mealPeriod: 'snack' }, { mealPeriod: 'lunch' }]);

  await pressButton('Search by name');

  expect(screen.getByRole('button', { name: /Snack/ })).toBeOnTheScreen();
});

it('takes the payment of an order that was collected unpaid', async () => {
  const { orders } = await renderKitchen('PickupCounter', [
    { status: 'collected', collectedAt: buildSchoolInstant('09:30') },
  ]);
  await pressButton('1');

  await pressButton('Take payment');
  await pressButton('Mark paid');

  expect(orders[0]).toMatchObject({ paid: true, paidMethod: 'student_id' });
});
