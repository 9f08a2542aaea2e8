import { fireEvent, screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../../test/ControllableServer';
import { buildUser, DEVICE_ID } from '../../../../test/factories';
import { pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { flushUpdates } from '../../../../test/timers';

function renderAccount(orderCount: number, server = new ControllableServer()) {
  for (let index = 0; index < orderCount; index += 1) {
    server.addOrder({ userId: buildUser().id, serviceDate: '2027-01-12', status: 'collected' });
  }
  return renderApp({ server, role: 'student', route: 'Account' });
}

function listOrderNumbers() {
  return screen.queryAllByText(/^#\d+ · /).map(({ props }) => parseInt(props.children.slice(1)));
}

it('shows the four newest orders', async () => {
  await renderAccount(6);

  expect(listOrderNumbers()).toEqual([6, 5, 4, 3]);
});

it('invites a user without orders to the menu', async () => {
  await renderAccount(0);

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

it('loads the orders on Retry', async () => {
  const server = new ControllableServer();
  server.stubError('GET /orders/mine');
  await renderAccount(1, server);
  server.removeStub('GET /orders/mine');

  await pressButton('Retry');

  expect(listOrderNumbers()).toEqual([1]);
});

it("shows a guest today's orders of this device", async () => {
  const server = new ControllableServer();
  server.addOrder();
  server.addOrder({ deviceId: DEVICE_ID });

  await renderApp({ server, route: 'Account' });

  expect(listOrderNumbers()).toEqual([2]);
});

it('shows no heading to a guest without orders', async () => {
  await renderApp({ route: 'Account' });

  expect(screen.queryByRole('heading', { name: "Today's orders" })).not.toBeOnTheScreen();
});

describe('See all', () => {
  async function renderSecondPage() {
    const app = await renderAccount(25);
    await pressButton('See all');
    await flushUpdates(() => fireEvent(screen.getByText(/^#25 · /), 'endReached'));
    return app;
  }

  function listCursors(server: ControllableServer) {
    return server.listRequests('GET /orders/mine').flatMap(({ query }) => query.cursor ?? []);
  }

  it('requests the next page at the end of the list', async () => {
    const { server } = await renderSecondPage();

    expect(listCursors(server)).toEqual(['20']);
  });

  it('stops refetching older pages once it is closed', async () => {
    const { server } = await renderSecondPage();

    await pressButton('Back');
    await server.emitEvent('my_orders');

    expect(listCursors(server)).toEqual(['20']);
  });
});
