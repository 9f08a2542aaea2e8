import { screen } from '@testing-library/react-native';

import {
  fillGuestForm,
  renderCheckout,
  renderGuestCheckout,
  submitOrder,
} from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { buildUser } from '../../../../test/factories';
import { fillField, pressButton, pressControl } from '../../../../test/formActions';
import { buildSchoolInstant } from '../../../../test/schoolTime';

const SPECIAL_REQUEST_LABEL = 'Special request (optional)';

async function startNextOrder() {
  await pressControl('tab', 'Menu');
  await pressButton(/^Add Chicken Katsu Curry to cart/);
  await pressControl('tab', 'Order');
}

it("creates an order from a guest's form", async () => {
  const { server } = await renderGuestCheckout();
  await fillGuestForm();
  await fillField(SPECIAL_REQUEST_LABEL, ' Extra crispy ');

  await submitOrder();

  expect(server.orders).toMatchObject([
    { lastName: 'O’Brien', specialRequest: 'Extra crispy', paymentMethod: 'card' },
  ]);
});

it('shows an inline error for each missing value, and sends nothing', async () => {
  const { server } = await renderGuestCheckout();

  await submitOrder();

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter your first name',
    'Enter your last name',
    'Choose how you will pay',
    "Confirm that you're a student here",
  ]);
  expect(server.listRequests('POST /orders')).toEqual([]);
});

it('counts the special request in code points', async () => {
  await renderCheckout();

  await fillField(SPECIAL_REQUEST_LABEL, 'Hot 🍕');

  expect(screen.getByText('5/140')).toBeOnTheScreen();
});

it('keeps what was typed when the last line is replaced', async () => {
  await renderCheckout();
  await fillField(SPECIAL_REQUEST_LABEL, 'No onions');

  await pressButton('Remove Pepperoni Slice');
  await startNextOrder();

  expect(screen.getByLabelText(SPECIAL_REQUEST_LABEL)).toHaveDisplayValue('No onions');
});

it('does not carry a special request over to the next order', async () => {
  await renderCheckout();
  await fillField(SPECIAL_REQUEST_LABEL, 'No onions');
  await submitOrder();

  await pressButton('Back to menu');
  await startNextOrder();

  expect(screen.getByLabelText(SPECIAL_REQUEST_LABEL)).toHaveDisplayValue('');
});

it("remembers a guest's payment method and student confirmation on a later day", async () => {
  const { server, restartApp } = await renderGuestCheckout();
  await fillGuestForm();
  await submitOrder();

  server.setTime(buildSchoolInstant('09:00', '2027-01-20'));
  await restartApp();
  await startNextOrder();

  expect(screen.getByRole('radio', { name: 'Credit card' })).toBeChecked();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it("fills in a user's name and the payment method of their last order", async () => {
  const server = new ControllableServer();
  server.addOrder({ userId: buildUser().id, status: 'collected', paymentMethod: 'card' });

  await renderCheckout({ server, preferences: {} });

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Núñez');
  expect(screen.getByRole('radio', { name: 'Credit card' })).toBeChecked();
});

it('keeps edited fields when the last order loads late', async () => {
  const { server } = await renderCheckout({ preferences: {} });
  await fillField('First name', 'May');
  await pressControl('radio', 'Cash');

  server.addOrder({ userId: buildUser().id, status: 'collected', paymentMethod: 'card' });
  await server.emitEvent('my_orders');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('May');
  expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();
});

it('clears both names at sign-out, an edited one included', async () => {
  const { server } = await renderCheckout();
  await fillField('First name', 'May');

  server.usersByToken.clear();
  await server.emitEvent('my_orders');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
