import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/services/queryCache';

import { buildUser } from '../../../test/factories';
import { fillField, pressButton, pressControl } from '../../../test/formActions';
import { renderKitchen } from '../../../test/renderKitchen';
import { buildSchoolInstant } from '../../../test/schoolTime';
import { advanceTime } from '../../../test/timers';

it('opens on the period with open orders', async () => {
  await renderKitchen('StaffOrders', [{}, {}, { status: 'ready' }, { status: 'cancelled' }]);

  expect(screen.getByRole('radio', { name: 'Lunch, 3 open orders' })).toBeChecked();
});

it('counts the orders of each status', async () => {
  await renderKitchen('StaffOrders', [{}, {}, { status: 'ready' }]);

  expect(screen.getByRole('tab', { name: 'Received 2' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Ready 1' })).toBeOnTheScreen();
});

it("marks a guest's order, but not a registered student's", async () => {
  await renderKitchen('StaffOrders', [{ userId: null }, { userId: buildUser('student').id }]);

  expect(screen.getAllByText('Guest')).toHaveLength(1);
});

it('marks an order late when its pickup begins', async () => {
  await renderKitchen('StaffOrders', [{}], buildSchoolInstant('11:59'));
  expect(screen.queryByText('Late')).not.toBeOnTheScreen();

  await advanceTime(61_000);

  expect(screen.getByText('Late')).toBeOnTheScreen();
});

it('searches every period and status of the day', async () => {
  await renderKitchen('StaffOrders', [
    {},
    { firstName: 'Thảo', lastName: 'Nguyễn', mealPeriod: 'breakfast', status: 'ready' },
  ]);

  await pressButton('Search orders');
  await fillField('Number or name', 'thao');

  expect(screen.getByText('Thảo Nguyễn')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Núñez')).not.toBeOnTheScreen();
});

it('shows the orders of a chosen date', async () => {
  await renderKitchen('StaffOrders', [
    {},
    { serviceDate: '2027-01-12', firstName: 'Jordan', lastName: 'Lee' },
  ]);

  await pressButton('Today, change date');
  await pressButton(/12 January|January 12/);

  expect(screen.getByText('Jordan Lee')).toBeOnTheScreen();
});

it('announces a new order of another period without leaving the current one', async () => {
  const { server, services } = await renderKitchen('StaffOrders', [{}]);

  server.addOrder({ mealPeriod: 'snack' });
  await server.emitEvent('staff_orders');

  expect(screen.getByText('1 new snack order')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Snack, 1 open order' })).not.toBeChecked();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('opens a new order from its notice', async () => {
  const { server } = await renderKitchen('StaffOrders', [{}]);
  server.addOrder({ mealPeriod: 'snack' });
  await server.emitEvent('staff_orders');

  await pressButton('View');

  expect(screen.getByRole('button', { name: 'Start preparing order 2' })).toBeOnTheScreen();
  expect(screen.queryByText('1 new snack order')).not.toBeOnTheScreen();
});

it('opens the new order with the earliest pickup first', async () => {
  const { server } = await renderKitchen('StaffOrders', [{}]);
  server.addOrder({ mealPeriod: 'lunch' });
  server.addOrder({ mealPeriod: 'snack' });
  await server.emitEvent('staff_orders');

  await pressButton('View');

  expect(screen.getByRole('radio', { name: /^Snack/ })).toBeChecked();
});

it('returns to Received on the next day', async () => {
  const { server } = await renderKitchen('StaffOrders', []);
  await pressControl('tab', 'Done');

  server.setTime(buildSchoolInstant('06:00', '2027-01-14'));
  await advanceTime(1000);

  expect(screen.getByRole('tab', { name: 'Received 0' })).toBeSelected();
});

it('finds an order by polling when its event is lost', async () => {
  const { server } = await renderKitchen('StaffOrders', [{}]);

  server.addOrder();
  await advanceTime(POLL_INTERVAL_MS + 1000);

  expect(screen.getByRole('tab', { name: 'Received 2' })).toBeOnTheScreen();
});

it('keeps the list and gives its age when the connection is lost', async () => {
  const { server } = await renderKitchen('StaffOrders', [{}]);

  await server.setOnline(false);
  await advanceTime(120_000);

  expect(screen.getByText('No connection. Updated 2 minutes ago.')).toBeOnTheScreen();
  expect(screen.getByText('Maya Núñez')).toBeOnTheScreen();
});

it('opens the unfinished orders of earlier days in one tap', async () => {
  await renderKitchen('StaffOrders', [{ serviceDate: '2027-01-12', status: 'ready' }]);

  await pressButton('Review');

  expect(screen.getByRole('heading', { name: 'Jan 12 · Ready · 1 order' })).toBeOnTheScreen();
});

it('keeps the screen awake until staff leave the kitchen screens', async () => {
  const { services } = await renderKitchen('StaffOrders', []);
  const releaseWakeLock = services.keepScreenAwake.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressControl('tab', 'Menu');

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});
