import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/formActions';
import { renderKitchen } from '../../../test/renderKitchen';
import { buildSchoolInstant } from '../../../test/schoolTime';

it('counts down as orders become ready', async () => {
  const { server, orders } = await renderKitchen('PrepTotals', [{}, {}, {}]);

  orders[0].status = 'ready';
  await server.emitEvent('staff_orders');

  expect(screen.getByLabelText('Pepperoni Slice, 2 to make, 1 of 3 made')).toBeOnTheScreen();
});

it('totals one pickup time', async () => {
  await renderKitchen('PrepTotals', [{}, {}, { pickupStartsAt: buildSchoolInstant('12:05') }]);

  await pressControl('radio', '12:05');

  expect(screen.getByLabelText('Pepperoni Slice, 1 to make, 0 of 1 made')).toBeOnTheScreen();
});

it('lists the special requests of the orders still to make', async () => {
  await renderKitchen('PrepTotals', [
    { specialRequest: 'Extra crispy' },
    { specialRequest: 'No salsa', status: 'ready' },
  ]);

  await pressButton('View');

  expect(screen.getByText('Extra crispy')).toBeOnTheScreen();
  expect(screen.queryByText('No salsa')).not.toBeOnTheScreen();
});

it('shares its period with Orders', async () => {
  await renderKitchen('PrepTotals', [{ mealPeriod: 'snack' }, { mealPeriod: 'lunch' }]);

  await pressControl('radio', /^Lunch/);
  await pressControl('tab', 'Orders');

  expect(screen.getByRole('button', { name: 'Start preparing order 2' })).toBeOnTheScreen();
});
