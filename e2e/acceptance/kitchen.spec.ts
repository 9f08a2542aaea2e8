import type { Page, Route } from '@playwright/test';

import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { expect, test } from '../support/fixtures';
import { createLunchOrders, typeOrderNumber } from '../support/kitchenActions';

/** Returns a function that reads the number of taps since this call. */
async function startCountingTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test("a guest's order arrives and is advanced to paid and collected", async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');
  await expectText(page, 'No orders waiting');
  await server.createOrder({ paymentMethod: 'cash' });

  await pressButton(page, 'Start preparing order 1');
  await openTab(page, 'Preparing 1');
  await pressButton(page, 'Mark ready order 1');
  await openTab(page, 'Ready 1');
  await pressButton(page, 'Paid and collected order 1');
  await openTab(page, 'Done');

  await expectText(page, 'Collected');
  expect(await server.listOrders()).toMatchObject([
    { status: 'collected', paid: true, paidMethod: 'cash' },
  ]);
});

test('300 lunch orders go from received to ready in 7 taps', async ({ page, server, openApp }) => {
  await createLunchOrders(server, 300);
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');
  const readTapCount = await startCountingTaps(page);
  const otherTimesCheckbox = page.getByRole('checkbox', { name: 'Include other pickup times' });

  await pressButton(page, 'Start all, Pickup 12:00');
  await otherTimesCheckbox.click();
  await pressButton(page, 'Start 300 orders');
  await openTab(page, 'Preparing 300');
  await pressButton(page, 'Mark all ready, Pickup 12:00');
  await otherTimesCheckbox.click();
  await pressButton(page, 'Mark 300 orders ready');

  await expect(page.getByRole('tab', { name: 'Ready 300' })).toBeVisible();
  expect(await readTapCount()).toBe(7);
});

test('a double tap sends one request, for one order', async ({ page, server, openApp }) => {
  await createLunchOrders(server, 2);
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');

  await page.getByRole('button', { name: 'Start preparing order 1' }).dblclick();

  await expectText(page, 'Pickup 12:00 · 1 order');
  const requests = await page.requests();
  expect(requests.filter((request) => request.url().endsWith('/advance'))).toHaveLength(1);
});

test('a scrolled list keeps its position when an order above leaves it', async ({
  page,
  server,
  openApp,
}) => {
  await createLunchOrders(server, 30);
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');
  await page.getByRole('button', { name: 'Start preparing order 2', exact: true }).hover();
  await page.mouse.wheel(0, 1500);
  const button = page.getByRole('button', { name: 'Start preparing order 12' });
  await button.hover();
  const initialBox = await button.boundingBox();

  const orders = await server.listOrders();
  await server.advanceOrder(orders[0], 'preparing');
  // Order 13 is on screen, so its removal shows that the list has applied both changes.
  await server.advanceOrder(orders[12], 'preparing');

  await expect(page.getByRole('button', { name: 'More for order 13' })).toBeHidden();
  await expect.poll(() => button.boundingBox()).toEqual(initialBox);
});

test('a hand-over is the number plus one tap', async ({ page, server, openApp }) => {
  await createLunchOrders(server, 300);
  const orders = await server.listOrders();
  await server.advanceOrder(
    orders.find(({ orderNumber }) => orderNumber === 142)!,
    'ready',
  );
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Pickup');
  const readTapCount = await startCountingTaps(page);

  await typeOrderNumber(page, 142);
  await pressButton(page, 'Paid and collected order 142');

  await expectText(page, 'Order 142 collected');
  await expectText(page, 'Order number');
  expect(await readTapCount()).toBe(4);
});

test('of two counters collecting one order, the second is told', async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  await server.advanceOrder(await server.createOrder(), 'ready');
  for (const counterPage of [page, secondPage]) {
    await openApp({ caller: 'staff', page: counterPage });
    await openStaffTab(counterPage, 'Pickup');
    await typeOrderNumber(counterPage, 1);
  }
  // Holds the second counter's request, so that both have tapped before either is answered.
  const heldRoutes: Route[] = [];
  await secondPage.route('**/advance', (route) => heldRoutes.push(route));

  await pressButton(secondPage, 'Paid and collected order 1');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await pressButton(page, 'Paid and collected order 1');
  await expectText(page, 'Order 1 collected');
  await heldRoutes[0].continue();

  await expect(secondPage.getByRole('alert')).toHaveText(/^Already collected at 9:4\d AM/);
});

test('the notice of a new order scrolls a long list to it', async ({ page, server, openApp }) => {
  await createLunchOrders(server, 60);
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');
  await openTab(page, 'Preparing 0');
  await server.createOrder();

  await pressButton(page, 'View');

  await expect(page.getByRole('button', { name: 'Start preparing order 61' })).toBeInViewport();
});

test('a landscape tablet moves a whole column in two taps', async ({ page, server, openApp }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await createLunchOrders(server, 60);
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');

  await pressButton(page, 'Start all');
  await pressButton(page, 'Start 60 orders');

  await expectText(page, 'No orders waiting');
  await expect(page.getByRole('button', { name: 'Mark ready order 1', exact: true })).toBeVisible();
});
