import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/services/queryCache';

import { ControllableServer } from '../../../../test/ControllableServer';
import { fillField, pressButton, pressControl } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';

const SOLD_OUT_ROUTE = 'PUT /staff/items/{id}/sold-out';

let server: ControllableServer;

beforeEach(() => {
  server = new ControllableServer();
  server.items = [server.findItem('Milk'), server.findItem('Pepperoni Slice')];
});

function getMilkSwitch() {
  return screen.getByRole('switch', { name: 'Milk in stock' });
}

it('lets kitchen staff mark an item sold out', async () => {
  await renderApp({ server, route: 'MenuEditor', role: 'staff' });

  await pressControl('switch', 'Milk in stock');

  expect(server.findItem('Milk').soldOut).toBe(true);
  expect(screen.getByText('Sold out')).toBeOnTheScreen();
});

it('offers kitchen staff no editing', async () => {
  await renderApp({ server, route: 'MenuEditor', role: 'staff' });

  expect(screen.queryByRole('tab', { name: 'Specials' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New item|Milk/ })).not.toBeOnTheScreen();
});

it('moves the switch before the server answers', async () => {
  server.stallRequests(SOLD_OUT_ROUTE);
  await renderApp({ server, route: 'MenuEditor', role: 'staff' });

  await pressControl('switch', 'Milk in stock');

  expect(getMilkSwitch()).not.toBeChecked();
});

it('moves the switch back and gives the cause when saving fails', async () => {
  server.stubError(SOLD_OUT_ROUTE);
  await renderApp({ server, route: 'MenuEditor', role: 'staff' });

  await pressControl('switch', 'Milk in stock');

  expect(getMilkSwitch()).toBeChecked();
  expect(screen.getByText(/The cafeteria system is busy/)).toBeOnTheScreen();
});

it('shows the remaining stock', async () => {
  const { id } = Object.assign(server.findItem('Milk'), { dailyStock: 20 });
  server.stubAvailability({ remainingStock: { [id]: 4 } });

  await renderApp({ server, route: 'MenuEditor', role: 'staff' });

  expect(screen.getByText('$1.00 · 4 of 20 left')).toBeOnTheScreen();
});

it('updates the remaining stock without an event', async () => {
  const { id } = Object.assign(server.findItem('Milk'), { dailyStock: 20 });
  await renderApp({ server, route: 'MenuEditor', role: 'staff' });
  server.stubAvailability({ remainingStock: { [id]: 0 } });

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Sold out')).toBeOnTheScreen();
});

it('marks a hidden item', async () => {
  server.findItem('Milk').active = false;

  await renderApp({ server, route: 'MenuEditor', role: 'manager' });

  expect(screen.getByRole('button', { name: /Milk/ })).toHaveTextContent(/Hidden/);
});

it('filters the items by the search text', async () => {
  await renderApp({ server, route: 'MenuEditor', role: 'staff' });

  await fillField('Search items', 'milk');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Milk in stock');
});

it('leads from an empty menu to the import', async () => {
  server.items = [];
  await renderApp({ server, route: 'MenuEditor', role: 'manager' });

  await pressButton('Import a menu');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
