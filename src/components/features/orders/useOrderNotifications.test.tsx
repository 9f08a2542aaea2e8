import { screen } from '@testing-library/react-native';

import { renderTicket } from '../../../../test/checkoutActions';
import { pressButton } from '../../../../test/formActions';
import { flushUpdates } from '../../../../test/timers';

it('announces a ready order once on any screen', async () => {
  const { server, services, order } = await renderTicket({}, { route: 'Order' });

  order.status = 'ready';
  await server.emitEvent('my_orders');
  await server.emitEvent('my_orders');

  expect(screen.getByText('Order #1 is ready')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it("opens the ticket from a ready order's toast", async () => {
  const { server, order } = await renderTicket({}, { route: 'Order' });
  order.status = 'ready';
  await server.emitEvent('my_orders');

  await pressButton('View');

  expect(screen.getByRole('heading', { name: 'Ready for pickup' })).toBeOnTheScreen();
});

it('announces a cancellation by the kitchen', async () => {
  const { server, order } = await renderTicket({}, { route: 'Order' });

  Object.assign(order, { status: 'cancelled', cancelledByStaff: true });
  await server.emitEvent('my_orders');

  expect(screen.getByText('The kitchen cancelled order #1')).toBeOnTheScreen();
});

it("does not announce an earlier day's order", async () => {
  const { server, order } = await renderTicket({ serviceDate: '2027-01-12' }, { route: 'Order' });

  order.status = 'ready';
  await server.emitEvent('my_orders');

  expect(screen.queryByText('Order #1 is ready')).not.toBeOnTheScreen();
});

it('opens the ticket when a reminder is pressed', async () => {
  const { services, order } = await renderTicket({}, { route: 'Order' });
  const [notifyPress] = services.reminders.subscribeToPresses.mock.lastCall;

  await flushUpdates(() => notifyPress(order.id));

  expect(screen.getByLabelText('Order number 1')).toBeOnTheScreen();
});

it('opens the ticket when a reminder launches the app', async () => {
  const { services, order, restartApp } = await renderTicket({}, { route: 'Order' });
  services.reminders.subscribeToPresses.mockImplementationOnce((notifyPress) => {
    notifyPress(order.id);
    return jest.fn();
  });

  await restartApp();

  expect(screen.getByLabelText('Order number 1')).toBeOnTheScreen();
});
