import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/formActions';
import { renderKitchen } from '../../../test/renderKitchen';
import { advanceTime, flushUpdates } from '../../../test/timers';

const UNKNOWN_ORDER_ID = 'ffffffff-0000-4000-8000-000000000000';

async function startScanning() {
  const kitchen = await renderKitchen('PickupCounter', [{ status: 'ready' }, { status: 'ready' }]);
  await pressButton('Scan ticket');
  return kitchen;
}

async function scanCode(code: string) {
  fireEvent(screen.getByTestId('scanner'), 'scan', code);
  await flushUpdates();
}

it("keeps a scanned order on screen when the next student's ticket comes into view", async () => {
  const { orders } = await startScanning();

  await scanCode(orders[1].id);
  await scanCode(orders[0].id);

  expect(screen.getByRole('button', { name: 'Paid and collected order 2' })).toBeOnTheScreen();
});

describe('after a scanned collection', () => {
  async function collectFirstOrder() {
    const { orders } = await startScanning();
    await scanCode(orders[0].id);
    await advanceTime(5000);
    await pressButton('Paid and collected order 1');
    return orders;
  }

  it('scans the next ticket with no tap', async () => {
    const orders = await collectFirstOrder();

    await scanCode(orders[1].id);

    expect(screen.getByRole('button', { name: 'Paid and collected order 2' })).toBeOnTheScreen();
  });

  it('rejects the same ticket when it is shown again', async () => {
    const orders = await collectFirstOrder();

    await scanCode(orders[0].id);

    expect(screen.getByRole('alert', { name: /^Already collected at 9:41 AM/ })).toBeOnTheScreen();
  });
});

it('ignores a ticket that stays in view through its collection', async () => {
  const { orders } = await startScanning();
  await scanCode(orders[0].id);
  await pressButton('Paid and collected order 1');

  await scanCode(orders[0].id);

  expect(screen.getByRole('heading', { name: 'Order 1 collected' })).toBeOnTheScreen();
});

it("does not mistake another day's ticket for today's order of the same number", async () => {
  const { server } = await startScanning();

  await scanCode(server.addOrder({ serviceDate: '2027-01-12', status: 'ready' }).id);

  expect(screen.getByText(/^This is order 1 from Tuesday, January 12/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Paid and collected/ })).not.toBeOnTheScreen();
});

it.each(['unfinished', UNKNOWN_ORDER_ID])('rejects the unknown code %j', async (code) => {
  await startScanning();

  await scanCode(code);

  expect(screen.getByRole('heading', { name: 'Not a Lunchbell ticket' })).toBeOnTheScreen();
});

it('does not call a ticket unknown when the server cannot be asked', async () => {
  const { server } = await startScanning();
  await server.setOnline(false);

  await scanCode(UNKNOWN_ORDER_ID);

  expect(screen.getByRole('heading', { name: "Couldn't check the ticket" })).toBeOnTheScreen();
});

it('stops the camera on another tab', async () => {
  await startScanning();

  await pressControl('tab', 'Prep');

  expect(screen.queryByTestId('scanner', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('offers the system settings when camera permission is denied', async () => {
  const { services } = await renderKitchen('PickupCounter', []);
  services.scanner.requestPermission.mockResolvedValue(false);

  await pressButton('Scan ticket');
  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});
