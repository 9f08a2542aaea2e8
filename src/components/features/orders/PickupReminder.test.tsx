import { screen } from '@testing-library/react-native';

import { pressAndFlush, renderTicket } from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { DEVICE_ID } from '../../../../test/factories';
import { buildSchoolInstant } from '../../../../test/schoolTime';
import { flushUpdates } from '../../../../test/timers';

const TOKEN_REJECTED_CLOSE_CODE = 4401;

async function toggleReminder(user) {
  await user.press(screen.getByRole('switch', { name: 'Remind me at pickup' }));
  await flushUpdates();
}

it('asks for no permission until it is switched on', async () => {
  const { services } = await renderTicket();

  expect(screen.getByText('Get a notification at 12:00 PM')).toBeOnTheScreen();
  expect(services.reminders.requestPermission).not.toHaveBeenCalled();
});

it("measures the delay on the server's clock", async () => {
  const server = new ControllableServer(buildSchoolInstant('11:00'));
  const { user, services } = await renderTicket({}, { server });

  await toggleReminder(user);

  const [{ delaySeconds }] = services.reminders.scheduleReminder.mock.lastCall;
  expect(Math.round(delaySeconds / 60)).toBe(60);
  expect(screen.getByText('Reminder set for 12:00 PM')).toBeOnTheScreen();
});

it('can be switched off after a restart', async () => {
  const { user, services, restartApp } = await renderTicket();
  await toggleReminder(user);
  await restartApp();

  await toggleReminder(user);

  expect(await services.reminders.listOrderIds()).toEqual([]);
});

it('leads to the system settings when permission is denied', async () => {
  const { user, services } = await renderTicket();
  services.reminders.requestPermission.mockResolvedValue(false);

  await toggleReminder(user);
  await pressAndFlush(user, 'Settings');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(services.openSystemSettings).toHaveBeenCalled();
});

it('is not offered once pickup has started', async () => {
  await renderTicket({}, { now: buildSchoolInstant('12:01') });

  expect(screen.queryByRole('switch')).toBeNull();
});

it.each([
  ['ready', 1],
  ['cancelled', 0],
  ['collected', 0],
])('when the order becomes %s, leaves %i scheduled', async (status, expectedCount) => {
  const { user, server, services, order } = await renderTicket();
  await toggleReminder(user);

  order.status = status;
  await server.emitEvent('my_orders');

  expect(await services.reminders.listOrderIds()).toHaveLength(expectedCount);
});

it.each([
  ["cancels the user's", {}, 0],
  ["keeps a guest order's", { userId: null, deviceId: DEVICE_ID }, 1],
])(
  '%s reminder at sign-out, before any order is refetched',
  async (_title, fields, expectedCount) => {
    const { user, server, services } = await renderTicket(fields);
    await toggleReminder(user);
    server.stallRequests('GET /orders/mine');

    await server.closeSockets(TOKEN_REJECTED_CLOSE_CODE);

    expect(await services.reminders.listOrderIds()).toHaveLength(expectedCount);
  },
);
