import { screen } from '@testing-library/react-native';

import { buildCartLine, buildUser } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

async function crashApp() {
  const cartLines = [buildCartLine({ quantity: 2 })];
  const app = await renderApp({ route: 'Account', role: 'student', cartLines });
  // React logs every error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  app.server.stubResponse('GET /account', { ...buildUser('student'), firstName: null });
  await app.server.emitEvent('account');
  app.server.removeStub('GET /account');
  return app;
}

it('reports a render error', async () => {
  const { services } = await crashApp();

  expect(services.crashReporter.recordError.mock.calls).toMatchObject([[{ name: 'TypeError' }]]);
});

it('restarts with the session and the cart', async () => {
  await crashApp();

  await pressButton('Restart Lunchbell');

  expect(await screen.findByRole('heading', { name: 'Maya Núñez' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cart, 2 items' })).toBeOnTheScreen();
});
