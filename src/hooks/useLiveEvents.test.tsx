import { renderHook, screen } from '@testing-library/react-native';

import { UNAUTHORIZED_CLOSE_CODE } from '@/services/events';

import { useIsLive } from './useLiveEvents';
import { setAppState } from '../../test/appState';
import { ControllableServer } from '../../test/ControllableServer';
import { DEVICE_ID } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { advanceTime } from '../../test/timers';

async function renderGuestOrder() {
  const server = new ControllableServer();
  const order = server.addOrder({ deviceId: DEVICE_ID });
  return { order, ...(await renderApp({ route: 'Account', server })) };
}

it('shows a status change on its event', async () => {
  const { server, order } = await renderGuestOrder();
  order.status = 'preparing';

  await server.emitEvent('my_orders');

  expect(screen.getByText('Preparing')).toBeOnTheScreen();
});

it('shows a change that was missed while the socket was closed', async () => {
  const { server, order } = await renderGuestOrder();
  await server.closeSockets();
  order.status = 'preparing';

  await advanceTime(2000);

  expect(screen.getByText('Preparing')).toBeOnTheScreen();
});

it('opens a new socket on foreground', async () => {
  const { services } = await renderGuestOrder();
  await setAppState('background');

  await setAppState('active');

  expect(services.openEventSocket).toHaveBeenCalledTimes(2);
});

it('refetches on foreground', async () => {
  const { order } = await renderGuestOrder();
  await setAppState('background');
  order.status = 'preparing';

  await setAppState('active');

  expect(screen.getByText('Preparing')).toBeOnTheScreen();
});

it('is not live while the socket is closed', async () => {
  const { server } = await renderGuestOrder();
  const { result } = renderHook(useIsLive);

  await server.closeSockets();

  expect(result.current).toBe(false);
});

it('is live again without a backoff delay when connectivity returns', async () => {
  const { server } = await renderGuestOrder();
  const { result } = renderHook(useIsLive);
  await server.setOnline(false);

  await server.setOnline(true);

  expect(result.current).toBe(true);
});

it('signs out when the server closes the socket with 4401', async () => {
  const { server } = await renderApp({ route: 'Account', role: 'student' });

  await server.closeSockets(UNAUTHORIZED_CLOSE_CODE);

  expect(screen.getByRole('button', { name: 'Log in' })).toBeOnTheScreen();
});
