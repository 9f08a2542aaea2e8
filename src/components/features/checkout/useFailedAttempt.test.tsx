import { screen } from '@testing-library/react-native';

import { getSendButton, renderCheckout } from '../../../../test/checkoutActions';
import { buildUser } from '../../../../test/factories';
import { pressButton } from '../../../../test/formActions';
import { buildSchoolInstant } from '../../../../test/schoolTime';
import { advanceTime } from '../../../../test/timers';

it('removes a closed rejection when the period opens', async () => {
  const { server } = await renderCheckout({ now: buildSchoolInstant('05:59') });
  await pressButton(/^Send order/);
  expect(screen.getByText('Ordering for lunch opens at 6:00 AM')).toBeOnTheScreen();

  server.setTime(buildSchoolInstant('06:01'));
  await advanceTime(1000);

  expect(screen.queryByText(/^Ordering for lunch/)).toBeNull();
});

it('enables Send when a rejected item is back in stock', async () => {
  const { server } = await renderCheckout();
  const pizza = server.findItem('Pepperoni Slice');
  pizza.soldOut = true;
  await pressButton(/^Send order/);
  expect(getSendButton()).toBeDisabled();

  pizza.soldOut = false;
  await server.emitEvent('menu');

  expect(getSendButton()).toBeEnabled();
});

it('removes a limit rejection when the open order is collected', async () => {
  const { server } = await renderCheckout();
  const openOrder = server.addOrder({ userId: buildUser().id });
  await pressButton(/^Send order/);
  expect(screen.getByText(/^You already have/)).toBeOnTheScreen();

  openOrder.status = 'collected';
  await server.emitEvent('my_orders');

  expect(screen.queryByText(/^You already have/)).toBeNull();
});
