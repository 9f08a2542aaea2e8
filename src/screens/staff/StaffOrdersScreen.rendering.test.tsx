import { fireEvent, screen } from '@testing-library/react-native';

import { OrderContents } from '@/components/features/kitchen/OrderContents';
import { DOUBLE_TAP_GUARD_MS } from '@/components/features/kitchen/useTouchDeferredValue';
import { POLL_INTERVAL_MS } from '@/services/queryCache';

import { pressButton } from '../../../test/formActions';
import { renderKitchen } from '../../../test/renderKitchen';
import { advanceTime } from '../../../test/timers';

// Every render of an order's card renders its OrderContents once.
jest.mock('@/components/features/kitchen/OrderContents', () => ({
  OrderContents: jest.fn(() => null),
}));

/** Returns the order number of each card render since the previous call. */
function takeRenderedNumbers() {
  const numbers = jest.mocked(OrderContents).mock.calls.map(([{ order }]) => order.orderNumber);
  jest.mocked(OrderContents).mockClear();
  return numbers;
}

function listMountedNumbers() {
  return screen.UNSAFE_getAllByType(OrderContents).map(({ props }) => props.order.orderNumber);
}

describe('with 500 orders', () => {
  async function renderLongList() {
    const kitchen = await renderKitchen('StaffOrders', Array(500).fill({}));
    await advanceTime(1000);
    takeRenderedNumbers();
    return { ...kitchen, mountedNumbers: listMountedNumbers() };
  }

  it('mounts only the cards near the viewport', async () => {
    const { mountedNumbers } = await renderLongList();

    expect(mountedNumbers.length).toBeGreaterThan(3);
    expect(mountedNumbers.length).toBeLessThan(100);
  });

  it('re-renders only the card that staff advance', async () => {
    const { mountedNumbers } = await renderLongList();

    await pressButton('Start preparing order 2');
    await advanceTime(2 * DOUBLE_TAP_GUARD_MS);

    const rerenderedNumbers = takeRenderedNumbers().filter((number) =>
      mountedNumbers.includes(number),
    );
    expect(new Set(rerenderedNumbers)).toEqual(new Set([2]));
  });

  it('re-renders only the card that another tablet advances', async () => {
    const { server, orders, mountedNumbers } = await renderLongList();

    orders[2].status = 'preparing';
    await server.emitEvent('staff_orders');
    await advanceTime(2 * DOUBLE_TAP_GUARD_MS);

    expect(takeRenderedNumbers().filter((number) => mountedNumbers.includes(number))).toEqual([3]);
  });

  it('re-renders no card for a poll that finds no change', async () => {
    await renderLongList();

    await advanceTime(POLL_INTERVAL_MS);

    expect(takeRenderedNumbers()).toEqual([]);
  });
});

it('keeps an advanced order in its row, disabled, for longer than a double tap', async () => {
  await renderKitchen('StaffOrders', [{}, {}]);

  await pressButton('Start preparing order 1');
  await advanceTime(400);
  expect(screen.getByRole('button', { name: 'Now preparing' })).toBeDisabled();

  await advanceTime(DOUBLE_TAP_GUARD_MS);
  expect(listMountedNumbers()).toEqual([2]);
});

it('moves no row until the finger has left the list', async () => {
  const { server, orders } = await renderKitchen('StaffOrders', [{}, {}]);
  const button = screen.getByRole('button', { name: 'Start preparing order 2' });

  fireEvent(button, 'touchStart');
  orders[0].status = 'cancelled';
  await server.emitEvent('staff_orders');
  await advanceTime(3000);
  expect(listMountedNumbers()).toEqual([1, 2]);

  fireEvent(button, 'touchEnd');
  await advanceTime(DOUBLE_TAP_GUARD_MS);
  expect(listMountedNumbers()).toEqual([2]);
});

it("ignores the second tap of a double tap on a sheet's button", async () => {
  const { orders } = await renderKitchen('StaffOrders', [{}]);
  await pressButton('Start all, Pickup 12:00');

  await pressButton('Go back');
  await pressButton('Start preparing order 1');

  expect(orders[0].status).toBe('received');
});
