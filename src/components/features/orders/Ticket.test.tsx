import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { POLL_INTERVAL_MS } from '@/services/queryCache';

import { renderTicket } from '../../../../test/checkoutActions';
import { DEVICE_ID } from '../../../../test/factories';
import { pressButton } from '../../../../test/formActions';
import { buildSchoolInstant } from '../../../../test/schoolTime';
import { advanceTime } from '../../../../test/timers';

it('encodes the order id in its QR code', async () => {
  const { order } = await renderTicket();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(order.id);
});

it('shows the number and the details', async () => {
  await renderTicket({ orderNumber: 142, specialRequest: 'Extra crispy' });

  expect(screen.getByLabelText('Order number 142')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $3.50')).toBeOnTheScreen();
  for (const text of [
    'Lunch',
    '12:00–12:35',
    'Student ID',
    '1 × Pepperoni Slice',
    'Special request: Extra crispy',
    'Pay and collect at the cafeteria',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("shows the kitchen's cancellation reason", async () => {
  await renderTicket({
    status: 'cancelled',
    cancelledByStaff: true,
    cancellationReason: 'Oven is down',
  });

  expect(screen.getByText('Reason: Oven is down')).toBeOnTheScreen();
});

it('shows the payment method that was really used', async () => {
  await renderTicket({
    status: 'collected',
    paymentMethod: 'cash',
    paid: true,
    paidMethod: 'card',
  });

  expect(screen.getByText('Credit card')).toBeOnTheScreen();
});

it('stops looking live at midnight, also while offline', async () => {
  const { server } = await renderTicket({ status: 'ready' });
  await server.setOnline(false);

  server.setTime(buildSchoolInstant('00:01', '2027-01-14'));
  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Pickup has passed' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/QR code/)).not.toBeOnTheScreen();
});

it('is removed at sign-out', async () => {
  const { server } = await renderTicket();

  server.usersByToken.clear();
  await server.emitEvent('my_orders');

  expect(screen.getByText("We can't find this order")).toBeOnTheScreen();
});

describe('cancellation', () => {
  it("cancels a guest's received order after asking", async () => {
    const { order } = await renderTicket(
      { userId: null, deviceId: DEVICE_ID },
      { role: undefined },
    );

    await pressButton('Cancel');
    expect(order.status).toBe('received');

    await pressButton('Yes, cancel it');
    expect(screen.getByRole('heading', { name: 'Order cancelled' })).toBeOnTheScreen();
  });

  it('explains a conflict, and shows the current status without Cancel', async () => {
    const { order } = await renderTicket();
    await pressButton('Cancel');
    order.status = 'preparing';

    await pressButton('Yes, cancel it');

    expect(screen.getByText(/too late to cancel/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Being prepared' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  it('fails while offline, and is not sent on reconnect', async () => {
    const { server, order } = await renderTicket();
    await server.setOnline(false);
    await pressButton('Cancel');

    await pressButton('Yes, cancel it');
    await server.setOnline(true);

    expect(screen.getByRole('alert', { name: /^No connection/ })).toBeOnTheScreen();
    expect(order.status).toBe('received');
  });
});

describe('polling', () => {
  it('shows a status change that no event announced', async () => {
    const { order } = await renderTicket();
    order.status = 'preparing';

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByLabelText('Preparing, step 2 of 4')).toBeOnTheScreen();
  });

  it('is off while no order is open', async () => {
    const { server } = await renderTicket({ status: 'collected' });
    await advanceTime(POLL_INTERVAL_MS);
    const requestCount = server.listRequests('GET /orders/mine').length;

    await advanceTime(POLL_INTERVAL_MS);

    expect(server.listRequests('GET /orders/mine')).toHaveLength(requestCount);
  });
});
