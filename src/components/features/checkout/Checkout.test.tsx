import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillGuestForm,
  getSendButton,
  renderCheckout,
  renderGuestCheckout,
  submitOrder,
} from '../../../../test/checkoutActions';
import { buildCartLine, buildOrder, buildUser } from '../../../../test/factories';
import { pressButton, pressControl } from '../../../../test/formActions';
import { flushUpdates } from '../../../../test/timers';

const { menuItemId: pizzaId } = buildCartLine();

it('confirms a created order', async () => {
  const { services } = await renderCheckout();

  await submitOrder();

  expect(screen.getByRole('heading', { name: 'Thank you, Maya!' })).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('sends one request for a double tap', async () => {
  const { server } = await renderCheckout();
  const sendButton = getSendButton();

  await flushUpdates(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(server.listRequests('POST /orders')).toHaveLength(1);
});

it('blocks Send after sold_out until the line is removed', async () => {
  const { server } = await renderCheckout({
    cartLines: [buildCartLine(), buildCartLine({ name: 'Milk' })],
  });
  server.findItem('Milk').soldOut = true;

  await submitOrder();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();

  await pressButton('Remove Milk');
  expect(getSendButton()).toBeEnabled();
});

it('asks again when the price changes a second time', async () => {
  const { server } = await renderCheckout();
  server.findItem('Pepperoni Slice').priceCents = 375;
  await submitOrder();
  expect(screen.getByLabelText('New total $3.75')).toBeOnTheScreen();

  server.findItem('Pepperoni Slice').priceCents = 400;
  await pressButton('Confirm and send');
  expect(screen.getByLabelText('New total $4.00')).toBeOnTheScreen();

  await pressButton('Confirm and send');
  expect(server.orders).toMatchObject([{ totalCents: 400 }]);
});

it('creates no order when a price change is declined', async () => {
  const { server } = await renderCheckout();
  server.findItem('Pepperoni Slice').priceCents = 375;
  await submitOrder();

  await pressButton('Back to my order');

  expect(getSendButton()).toBeEnabled();
  expect(server.orders).toEqual([]);
});

it('leads from the limit message to the open order', async () => {
  const { server } = await renderCheckout();
  server.addOrder({ userId: buildUser().id });
  await submitOrder();
  expect(screen.getByText(/You already have a lunch order/)).toBeOnTheScreen();

  await pressButton('View');

  expect(screen.getByRole('button', { name: /^Order 1, Order received/ })).toBeOnTheScreen();
});

it.each([
  [409, { code: 'meal_period_mismatch', menuItemIds: [pizzaId] }, 'Not served at lunch'],
  [409, { code: 'insufficient_stock', remainingStock: { [pizzaId]: 1 } }, 'Only 1 left'],
  [409, { code: 'slot_full', nextSlotStart: null }, 'That pickup time is no longer available.'],
  [429, { code: 'rate_limited', retryAfterSeconds: 30 }, /Try again in 30 seconds/],
  [503, { code: 'database_unavailable' }, /The cafeteria system is busy/],
])('explains %i %j and keeps the cart', async (status, details, expectedMessage) => {
  const { server } = await renderCheckout({ cartLines: [buildCartLine({ quantity: 2 })] });
  server.stubError('POST /orders', status, details);

  await submitOrder();

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cart, 2 items' })).toBeOnTheScreen();
});

it('signs out and keeps the cart when the session has expired', async () => {
  const { server } = await renderCheckout();
  server.usersByToken.clear();

  await submitOrder();

  expect(screen.getByText(/Log in again, or send it as a guest/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cart, 1 item' })).toBeOnTheScreen();
  expect(server.orders).toEqual([]);
});

it('does not show an order whose user signed out before the response', async () => {
  const { server } = await renderCheckout();
  let resolveResponse;
  server.stubRoute('POST /orders', () => new Promise((resolve) => (resolveResponse = resolve)));
  await submitOrder();
  server.usersByToken.clear();
  await server.emitEvent('my_orders');
  server.stallRequests('GET /orders/mine');

  await flushUpdates(() =>
    resolveResponse({ status: 201, body: buildOrder({ userId: buildUser().id }) }),
  );

  expect(screen.getByText("We can't find this order")).toBeOnTheScreen();
});

it('says that the send failed to a student who has left the tab', async () => {
  const { server } = await renderCheckout();
  let resolveResponse;
  server.stubRoute('POST /orders', () => new Promise((resolve) => (resolveResponse = resolve)));
  await submitOrder();
  await pressControl('tab', 'Account');

  await flushUpdates(() => resolveResponse({ status: 409, body: { code: 'limit', message: '' } }));

  expect(screen.getByText("Your order isn't confirmed")).toBeOnTheScreen();
  await pressButton('View');
  expect(screen.getByText(/You already have a lunch order/)).toBeOnTheScreen();
});

it('leads a guest from sign_in_required to Log in', async () => {
  const { server } = await renderGuestCheckout();
  server.stubError('POST /orders', 409, { code: 'sign_in_required' });
  await fillGuestForm();
  await submitOrder();

  await pressButton('Log in');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

it('tells a guest before they fill in the form that sign-in is required', async () => {
  const { server } = await renderGuestCheckout();

  server.stubAvailability({ guestOrdersAllowed: false });
  await server.emitEvent('availability');

  expect(screen.getByText(/isn't taking guest orders/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it('disables Send while offline', async () => {
  const { server } = await renderCheckout();

  await server.setOnline(false);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it('enables Send on reconnect', async () => {
  const { server } = await renderCheckout();
  await server.setOnline(false);

  await server.setOnline(true);

  expect(getSendButton()).toBeEnabled();
});
