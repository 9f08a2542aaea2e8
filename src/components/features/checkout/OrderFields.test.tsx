import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillGuestForm,
  pressAndFlush,
  renderCheckout,
  renderGuestCheckout,
  sendOrder,
} from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { buildUser } from '../../../../test/factories';
import { buildSchoolInstant } from '../../../../test/schoolTime';
import { flushUpdates } from '../../../../test/timers';

const SPECIAL_REQUEST_LABEL = 'Special request (optional)';

function enterText(label: string, text: string) {
  return flushUpdates(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function startNextOrder(user) {
  await user.press(screen.getByRole('tab', { name: 'Menu' }));
  await flushUpdates();
  await pressAndFlush(user, /^Add Chicken Katsu Curry to cart/);
  await user.press(screen.getByRole('tab', { name: 'Order' }));
  await flushUpdates();
}

it("sends a guest's form and shows the thank-you page", async () => {
  const { user, server, services } = await renderGuestCheckout();
  await fillGuestForm(user);
  await enterText(SPECIAL_REQUEST_LABEL, ' Extra crispy ');

  await sendOrder(user);

  expect(screen.getByRole('heading', { name: 'Thank you, Zoë!' })).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(server.orders).toMatchObject([
    { lastName: 'O’Brien', specialRequest: 'Extra crispy', paymentMethod: 'card' },
  ]);
});

it('shows an inline error for each missing value, and sends nothing', async () => {
  const { user, server } = await renderGuestCheckout();

  await sendOrder(user);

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

  await enterText(SPECIAL_REQUEST_LABEL, 'Hot 🍕');

  expect(screen.getByText('5/140')).toBeOnTheScreen();
});

it('keeps what was typed when the last line is replaced', async () => {
  const { user } = await renderCheckout();
  await enterText(SPECIAL_REQUEST_LABEL, 'No onions');

  await pressAndFlush(user, 'Remove Pepperoni Slice');
  await startNextOrder(user);

  expect(screen.getByLabelText(SPECIAL_REQUEST_LABEL)).toHaveDisplayValue('No onions');
});

it('does not carry a special request over to the next order', async () => {
  const { user } = await renderCheckout();
  await enterText(SPECIAL_REQUEST_LABEL, 'No onions');
  await sendOrder(user);

  await pressAndFlush(user, 'Back to menu');
  await startNextOrder(user);

  expect(screen.getByLabelText(SPECIAL_REQUEST_LABEL)).toHaveDisplayValue('');
});

it("remembers a guest's payment method and student confirmation on a later day", async () => {
  const { user, server, restartApp } = await renderGuestCheckout();
  await fillGuestForm(user);
  await sendOrder(user);

  server.setTime(buildSchoolInstant('09:00', '2027-01-20'));
  await restartApp();
  await startNextOrder(user);

  expect(screen.getByRole('radio', { name: 'Credit card' })).toBeChecked();
  expect(screen.queryByRole('checkbox')).toBeNull();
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
  const { user, server } = await renderCheckout({ preferences: {} });
  await enterText('First name', 'May');
  await user.press(screen.getByRole('radio', { name: 'Cash' }));

  server.addOrder({ userId: buildUser().id, status: 'collected', paymentMethod: 'card' });
  await server.emitEvent('my_orders');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('May');
  expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();
});

it('clears both names at sign-out, an edited one included', async () => {
  const { server } = await renderCheckout();
  await enterText('First name', 'May');

  server.usersByToken.clear();
  await server.emitEvent('my_orders');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
