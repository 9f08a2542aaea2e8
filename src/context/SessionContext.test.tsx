import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../test/ControllableServer';
import { buildCartLine, buildUser } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { dumpStorage } from '../../test/storage';

it('signs out on an expired token, says so and keeps the cart', async () => {
  const cartLines = [buildCartLine({ quantity: 3 })];
  const { server, restartApp } = await renderApp({ route: 'Account', role: 'student', cartLines });
  server.usersByToken.clear();

  await restartApp();

  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cart, 3 items' })).toBeOnTheScreen();
});

it('closes the staff screens when the user becomes a student', async () => {
  const { server } = await renderApp({ route: 'StaffOrders', role: 'staff' });
  server.users.find(({ id }) => id === buildUser('staff').id)!.role = 'student';

  await server.emitEvent('account');

  expect(screen.getByRole('tab', { name: 'Account' })).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Staff area' })).not.toBeOnTheScreen();
});

it("never stores other students' orders on a staff phone", async () => {
  const server = new ControllableServer();
  server.addOrder({ firstName: 'Thảo', lastName: 'Nguyễn' });

  await renderApp({ route: 'StaffOrders', role: 'staff', server });

  expect(await screen.findByText(/Thảo/)).toBeOnTheScreen();
  expect(await dumpStorage()).not.toContain('Thảo');
});
