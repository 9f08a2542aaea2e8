import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../../test/ControllableServer';
import { pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';

function renderEmptyCafeteria(role) {
  const server = new ControllableServer();
  server.items = [];
  return renderApp({ server, role, route: 'StaffOrders' });
}

it('leads a manager from Orders to the empty menu', async () => {
  await renderEmptyCafeteria('manager');

  await pressButton('Add items');

  expect(screen.getByRole('button', { name: 'Import a menu' })).toBeOnTheScreen();
});

it('is hidden from kitchen staff', async () => {
  await renderEmptyCafeteria('staff');

  expect(screen.queryByRole('button', { name: 'Add items' })).toBeNull();
});
