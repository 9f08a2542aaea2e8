import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';

it('tells a demoted manager why the item form has closed', async () => {
  const { server } = await renderApp({ role: 'manager', route: 'ItemForm' });

  server.users.find(({ role }) => role === 'manager').role = 'staff';
  await server.emitEvent('account');

  expect(screen.getByText("You're now kitchen staff")).toBeOnTheScreen();
});

it('announces no role at launch', async () => {
  await renderApp({ role: 'manager' });

  expect(screen.queryByText("You're now a manager")).toBeNull();
});
