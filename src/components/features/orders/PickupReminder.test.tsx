import { screen } from '@testing-library/react-native';

import { UNAUTHORIZED_CLOSE_CODE } from '@/services/events';

import { renderTicket } from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { DEVICE_ID } from '../../../../test/factories';
import { pressButton, pressControl } from '../../../../test/formActions';
import { buildSchoolInstant } from '../../../../test/schoolTime';

async function toggleReminder() {
  await pressControl('switch', 'Remind me at pickup');
}

it('asks for no permission until it is switched on', async () => {
  const { services } = await renderTicket();

  expect(screen.getByText('Get a notification at 12:00 PM')).toBeOnTheScreen();
  expect(services.reminders.requestPermission).not.toHaveBeenCalled();
});

it("measures the delay on the server's clock", async () => {
  const server = new ControllableServer(buildSchoolInstant('11:00'));
  const { services } = await renderTicket({}, { server });

  await toggleReminder();

  const [{ delaySeconds }] = services.reminders.scheduleReminder.mock.lastCall;
  expect(Math.round(delaySeconds / 60)).toBe(60);
  expect(screen.getByText('Reminder set for 12:00 PM')).toBeOnTheScreen();
});

it('can be switched off after a restart', async () => {
  const { services, restartApp } = await renderTicket();
  await toggleReminder();
  await restartApp();

  await toggleReminder();

  expect(await services.reminders.listOrderIds()).toEqual([]);
});

it('leads to the system settings when permission is denied', async () => {
  const { services } = await renderTicket();
  services.reminders.requestPermission.mockResolvedValue(false);

  await toggleReminder();
  await pressButton('Settings');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(services.openSystemSettings).toHaveBeenCalled();
});

it('is not offered once pickup has started', async () => {
  await renderTicket({}, { now: buildSchoolInstant('12:01') });

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

it.each([
  ['ready', 1],
  ['cancelled', 0],
  ['collected', 0],
])('when the order becomes %s, leaves %i scheduled', async (status, expectedCount) => {
  const { server, services, order } = await renderTicket();
  await toggleReminder();

  order.status = status;
  await server.emitEvent('my_orders');

  expect(await services.reminders.listOrderIds()).toHaveLength(expectedCount);
});

it.each([
  ["cancels the user's", {}, 0],
  ["keeps a guest order's", { userId: null, deviceId: DEVICE_ID }, 1],
])(
  '%s reminder at sign-out, before any order is refetched',
  async (_description, fields, expectedCount) => {
    const { server, services } = await renderTicket(fields);
    await toggleReminder();
    server.stallRequests('GET /orders/mine');

    await server.closeSockets(UNAUTHORIZED_CLOSE_CODE);

    expect(await services.reminders.listOrderIds()).toHaveLength(expectedCount);
  },
);
