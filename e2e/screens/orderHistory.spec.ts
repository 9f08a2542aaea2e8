import type { Page } from '@playwright/test';

import { buildSchoolInstant } from '../../test/schoolTime';
import { openTab, pressButton } from '../support/actions';
import { expectSheet, expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { disconnectServer, failRequests } from '../support/network';
import { storeCart } from '../support/storage';

async function openHistory(page: Page) {
  await openTab(page, 'Account');
  await pressButton(page, 'See all');
  await expectText(page, 'Tue, Jan 12 · Lunch');
}

test.beforeEach(({ server }) => server.resetData('demo'));

test('order history first page', { tag: '@screen' }, async ({ page, openApp }) => {
  await openApp({ caller: 'student' });
  await openHistory(page);
  await captureScreen(page);
});

test('order history offline', async ({ page, server, openApp }) => {
  await openApp({ caller: 'student' });
  await openHistory(page);
  await disconnectServer(page, server.url);
  await expectText(page, /^No connection/);
  await captureScreen(page);
});

test('order history next page error', async ({ page, openApp }) => {
  await openApp({ caller: 'student' });
  await openHistory(page);
  await failRequests(page, '/orders/mine');
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport();
  await captureScreen(page);
});

test(
  'open order cards with the ready toast',
  { tag: '@screen' },
  async ({ page, server, openApp }) => {
    await server.createOrder({ caller: 'student' });
    const snackOrder = await server.createOrder({ caller: 'student', mealPeriod: 'snack' });
    await openApp({ caller: 'student' });
    await expectText(page, '#22');
    await server.advanceOrder(snackOrder, 'ready');
    await expectText(page, 'Order #22 is ready');
    await captureScreen(page);
  },
);

test('order again replacing the cart', async ({ page, server, openApp }) => {
  await storeCart(page, server, { Milk: 2 });
  await openApp({ caller: 'student' });
  await pressButton(page, /^Order again/);
  await expectSheet(page, 'Replace your cart?');
  await captureScreen(page);
});

test('order again with omitted lines', async ({ page, server, openApp }) => {
  await server.updateItem('Apple Juice', { soldOut: true });
  await openApp({ caller: 'student' });
  await openTab(page, 'Account');
  await pressButton(page, /^Tue, Jan 12 · Lunch/);
  await pressButton(page, 'Order again');
  await expectText(page, 'Left out: 1 × Apple Juice (Sold out).');
  await captureScreen(page);
});

test('order again with nothing available', async ({ page, server, openApp }) => {
  await server.setTime(buildSchoolInstant('13:00'));
  await openApp({ caller: 'student' });
  await expectText(page, /Ordering opens tomorrow/);
  await pressButton(page, /^Order again/);
  await expectSheet(page, 'Not available right now');
  await captureScreen(page);
});
