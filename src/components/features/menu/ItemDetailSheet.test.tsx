import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../../test/ControllableServer';
import { buildCartLine, DEVICE_ID } from '../../../../test/factories';
import { pressButton } from '../../../../test/formActions';
import { openItemDetail } from '../../../../test/menuActions';
import { renderApp } from '../../../../test/renderApp';
import { flushUpdates } from '../../../../test/timers';

it('adds the selected quantity and closes', async () => {
  await renderApp({ route: 'Menu' });
  await openItemDetail('Pepperoni Slice');

  await pressButton('Increase Pepperoni Slice');
  await pressButton('Add to cart, $7.00');

  expect(await screen.findByRole('button', { name: 'Cart, 2 items' })).toBeOnTheScreen();
});

it('lowers the selected quantity when the stock falls', async () => {
  const { server } = await renderApp({ route: 'Menu' });
  await openItemDetail('Pepperoni Slice');
  await pressButton('Increase Pepperoni Slice');

  const remainingStock = { [server.findItem('Pepperoni Slice').id]: 1 };
  server.stubAvailability({ remainingStock });
  await server.emitEvent('availability');

  expect(screen.getByRole('button', { name: 'Add to cart, $3.50' })).toBeEnabled();
  expect(screen.getByText('1 left')).toBeOnTheScreen();
});

it('says why no more can be added', async () => {
  await renderApp({ route: 'Menu', cartLines: [buildCartLine({ quantity: 10 })] });

  await openItemDetail('Pepperoni Slice');

  expect(screen.getByRole('button', { name: /^Add to cart/ })).toBeDisabled();
  expect(screen.getByText('You can order up to 10 of each item.')).toBeOnTheScreen();
});

it('offers no way to add a sold-out item', async () => {
  await renderApp({ route: 'Menu' });

  await openItemDetail('Veggie Dumpling Bowl');

  expect(screen.getByRole('button', { name: 'Sold out' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Add to cart/ })).not.toBeOnTheScreen();
});

it.each([
  ['Teriyaki Chicken Bento', 'Contains sesame, which you avoid.'],
  ['Soup of the Day', 'Allergens not listed. Ask the cafeteria staff.'],
])('warns about the allergens of %s', async (itemName, expectedWarning) => {
  await renderApp({ route: 'Menu', preferences: { avoidedAllergens: ['sesame'] } });

  await openItemDetail(itemName);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

it('stays closed once its item has left the menu', async () => {
  const { server } = await renderApp({ route: 'Menu' });
  await openItemDetail('Pepperoni Slice');

  for (const isActive of [false, true]) {
    server.findItem('Pepperoni Slice').active = isActive;
    await server.emitEvent('menu');
  }

  expect(screen.queryByRole('heading', { name: 'Pepperoni Slice' })).not.toBeOnTheScreen();
});

it('does not cover a ticket that a reminder opens', async () => {
  const server = new ControllableServer();
  const order = server.addOrder({ deviceId: DEVICE_ID });
  const { services } = await renderApp({ server, route: 'Menu' });
  await openItemDetail('Tomato Soup');

  const [reportReminderPress] = services.reminders.subscribeToPresses.mock.lastCall!;
  await flushUpdates(() => reportReminderPress(order.id));

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Tomato Soup' })).not.toBeOnTheScreen();
});
