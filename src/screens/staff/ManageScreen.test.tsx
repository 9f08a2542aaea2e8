import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../test/ControllableServer';
import { buildMenu, buildUser } from '../../../test/factories';
import { pressControl } from '../../../test/formActions';
import { buildSalesReport } from '../../../test/managerFactories';
import { renderApp } from '../../../test/renderApp';

const SETTINGS_ROUTE = 'PATCH /staff/ordering-settings';

function renderManage(server = new ControllableServer()) {
  const settings = { paused: false, guestOrdersAllowed: true };
  server.stubResponse('GET /staff/ordering-settings', settings);
  server.stubRoute(SETTINGS_ROUTE, ({ body }) => ({
    status: 200,
    body: Object.assign(settings, body),
  }));
  server.stubResponse('GET /staff/members', { members: [buildUser('manager')] });
  return renderApp({ server, route: 'Manage', role: 'manager' });
}

it("shows today's sales", async () => {
  const server = new ControllableServer();
  server.stubResponse(
    'GET /staff/reports/sales',
    buildSalesReport({ paidCents: 41_250, orderCount: 144, openCount: 39 }),
  );

  await renderManage(server);

  expect(screen.getByText('$412.50')).toBeOnTheScreen();
  expect(screen.getByText('144 orders · 39 still open')).toBeOnTheScreen();
});

it.each([
  ['Taking orders', { paused: true }],
  ['Guest orders', { guestOrdersAllowed: false }],
])('turning off %j sends %j', async (name, expectedBody) => {
  const { server } = await renderManage();

  await pressControl('switch', name);

  expect(server.listRequests(SETTINGS_ROUTE)[0].body).toEqual(expectedBody);
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

it('does not show a pause that the server did not save', async () => {
  const { server } = await renderManage();
  server.stubError(SETTINGS_ROUTE);

  await pressControl('switch', 'Taking orders');

  expect(screen.getByRole('switch', { name: 'Taking orders' })).toBeChecked();
});

it.each([
  ['Add items', { items: [], specials: [] }],
  ['Set specials', { specials: [] }],
  ['Add staff', {}],
])('offers %j as the next step for a menu with %j', async (name, menuFields) => {
  const server = new ControllableServer();
  server.stubResponse('GET /menu', buildMenu(menuFields));

  await renderManage(server);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
