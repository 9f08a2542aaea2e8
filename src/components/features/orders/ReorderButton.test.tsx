import { screen } from '@testing-library/react-native';

import { renderTicket, submitOrder } from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { buildCartLine, buildOrderLine } from '../../../../test/factories';
import { pressButton, pressControl } from '../../../../test/formActions';
import { buildSchoolInstant } from '../../../../test/schoolTime';
import { dumpStorage } from '../../../../test/storage';

const pastOrder = {
  serviceDate: '2027-01-12',
  status: 'collected',
  mealPeriod: 'snack',
  paymentMethod: 'card',
  lines: [
    buildOrderLine({ quantity: 2, unitPriceCents: 300 }),
    buildOrderLine({ nameSnapshot: 'Milk' }),
  ],
};

it("sends in two taps from Home, at today's prices and for the same period", async () => {
  const { server } = await renderTicket(pastOrder, { route: 'Home' });

  await pressButton(/^Order again/);
  await submitOrder();

  expect(server.orders[1]).toMatchObject({
    mealPeriod: 'snack',
    paymentMethod: 'card',
    totalCents: 800,
  });
});

describe('with a special request', () => {
  const orderWithRequest = { ...pastOrder, specialRequest: 'No cheese' };

  it('sends the request again', async () => {
    const { server } = await renderTicket(orderWithRequest);

    await pressButton('Order again');
    await submitOrder();

    expect(server.orders[1].specialRequest).toBe('No cheese');
  });

  it('removes the request from storage at sign-out', async () => {
    await renderTicket(orderWithRequest);
    await pressButton('Order again');

    await pressControl('tab', 'Account');
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await dumpStorage()).not.toContain('No cheese');
  });
});

it('says what it left out, and why', async () => {
  const server = new ControllableServer();
  server.findItem('Milk').soldOut = true;
  await renderTicket(pastOrder, { server });

  await pressButton('Order again');

  expect(screen.getByText('Left out: 1 × Milk (Sold out).')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $7.00')).toBeOnTheScreen();
});

describe('with a cart that has items', () => {
  const options = { route: 'Home', cartLines: [buildCartLine({ name: 'Tomato Soup' })] };

  it.each([
    ['Replace cart', 'Cart, 3 items'],
    ['Keep my cart', 'Cart, 1 item'],
  ])('"%s" leaves "%s"', async (answer, expectedCartLabel) => {
    await renderTicket(pastOrder, options);
    await pressButton(/^Order again/);

    await pressButton(answer);

    expect(screen.getByRole('button', { name: expectedCartLabel })).toBeOnTheScreen();
  });

  it("discards the replaced cart's meal period", async () => {
    await renderTicket(pastOrder, { ...options, route: 'Order' });
    await pressControl('radio', 'Lunch');
    await pressControl('tab', 'Home');

    await pressButton(/^Order again/);
    await pressButton('Replace cart');

    expect(screen.getByRole('radio', { name: 'Snack' })).toBeChecked();
  });

  it('keeps the cart when nothing can be ordered', async () => {
    await renderTicket(pastOrder, {
      ...options,
      now: buildSchoolInstant('13:00'),
    });

    await pressButton(/^Order again/);

    expect(screen.getAllByText('Ordering closed')).toHaveLength(2);
    await pressButton('Browse the menu');
    expect(screen.getByRole('button', { name: 'Cart, 1 item' })).toBeOnTheScreen();
  });
});
