import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../test/formActions';
import { renderKitchen } from '../../../test/renderKitchen';
import { buildSchoolInstant } from '../../../test/schoolTime';

it.each([
  ['received', 'Received 1', 'Start preparing order 1', { status: 'preparing', paid: false }],
  ['preparing', 'Preparing 1', 'Mark ready order 1', { status: 'ready', paid: false }],
  ['ready', 'Ready 1', 'Paid and collected order 1', { status: 'collected', paid: true }],
] as const)('advances a %s order', async (status, tabName, buttonName, expectedFields) => {
  const { orders } = await renderKitchen('StaffOrders', [{ status }]);
  await pressControl('tab', tabName);

  await pressButton(buttonName);

  expect(orders[0]).toMatchObject(expectedFields);
});

it('says what happened to an order that changed before it was advanced', async () => {
  const { orders } = await renderKitchen('StaffOrders', [{}]);
  orders[0].status = 'cancelled';

  await pressButton('Start preparing order 1');

  expect(screen.getByText('Order 1 was cancelled, so nothing was changed.')).toBeOnTheScreen();
});

describe('cancelling an order', () => {
  async function openCancellationSheet() {
    const kitchen = await renderKitchen('StaffOrders', [{}]);
    await pressButton('More for order 1');
    await pressButton(/Cancel order/);
    return kitchen;
  }

  it('requires a reason', async () => {
    const { orders } = await openCancellationSheet();

    await pressButton('Cancel order');

    expect(screen.getByRole('alert', { name: 'Choose or type a reason' })).toBeOnTheScreen();
    expect(orders[0].status).toBe('received');
  });

  it('sends the chosen reason', async () => {
    const { orders } = await openCancellationSheet();

    await pressControl('radio', 'We ran out');
    await pressButton('Cancel order');

    expect(orders[0]).toMatchObject({ status: 'cancelled', cancellationReason: 'We ran out' });
  });

  it('keeps the typed reason when the request fails', async () => {
    const { server } = await openCancellationSheet();
    server.stubError('POST /staff/orders/{id}/cancel');

    await fillField('Reason', 'The oven broke');
    await pressButton('Cancel order');

    expect(screen.getByRole('alert', { name: /system is busy/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The oven broke');
  });
});

describe('a ready order', () => {
  async function openOrderMenu(timeOfDay = '12:10') {
    const kitchen = await renderKitchen(
      'StaffOrders',
      [{ status: 'ready' }],
      buildSchoolInstant(timeOfDay),
    );
    await pressControl('tab', 'Ready 1');
    await pressButton('More for order 1');
    return kitchen;
  }

  it('cannot be marked no-show during pickup', async () => {
    await openOrderMenu('12:34');

    expect(screen.getByRole('button', { name: /Mark no-show/ })).toBeDisabled();
    expect(screen.getByText('Available once pickup ends at 12:35 PM')).toBeOnTheScreen();
  });

  it('can be marked no-show once pickup has ended', async () => {
    const { orders } = await openOrderMenu('12:35');

    await pressButton(/Mark no-show/);
    await pressButton('Mark no-show');

    expect(orders[0].status).toBe('no_show');
  });

  it('can be marked paid before it is collected', async () => {
    const { orders } = await openOrderMenu();

    await pressButton(/Mark paid/);
    await pressButton('Mark paid');

    expect(orders[0]).toMatchObject({ status: 'ready', paidMethod: 'student_id' });
  });

  it('can be collected without payment', async () => {
    const { orders } = await openOrderMenu();

    await pressButton(/Collected without payment/);
    await pressButton('Collected without payment');

    expect(orders[0]).toMatchObject({ status: 'collected', paid: false });
  });
});

it('corrects the payment method of a collected order', async () => {
  const { orders } = await renderKitchen('StaffOrders', [
    { status: 'collected', paid: true, paidMethod: 'cash' },
  ]);
  await pressControl('tab', 'Done');
  await pressButton('More for order 1');

  await pressButton(/Change payment method/);
  await pressControl('radio', 'Credit card');
  await pressButton('Save payment method');

  expect(orders[0].paidMethod).toBe('card');
});
