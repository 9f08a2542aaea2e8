import type { Order } from '@/services/generated';

import { pressButton } from '../support/actions';
import { expectSheet, expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { openTicket } from '../support/checkoutActions';
import { expect, test } from '../support/fixtures';
import { disconnectServer, failRequests, stallRequests } from '../support/network';

let order: Order;

test.beforeEach(async ({ server }) => {
  order = await server.createOrder({ caller: 'student' });
});

for (const [permissions, message] of [
  ['granted', 'Reminder set for 12:00 PM'],
  ['denied', /Notifications are off/],
] as const) {
  test(`ticket reminder ${permissions}`, async ({ page, openApp }) => {
    await openApp({ caller: 'student', permissions });
    await openTicket(page, 1);
    await page.getByRole('switch', { name: 'Remind me at pickup' }).click();
    await expectText(page, message);
    await captureScreen(page);
  });
}

test.describe('with an open ticket', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ caller: 'student' });
    await openTicket(page, 1);
  });

  test('ticket offline', async ({ page, server }) => {
    await disconnectServer(page, server.url);
    await expectText(page, /Your ticket still works/);
    await captureScreen(page);
  });

  // Deleting the account signs the page out, which drops its cached orders.
  test('ticket loading', async ({ page, server }) => {
    await stallRequests(page, '/orders/mine');
    await server.callApi('student', 'DELETE', '/account');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page);
  });

  test('ticket error', async ({ page, server }) => {
    await failRequests(page, '/orders/mine');
    await server.callApi('student', 'DELETE', '/account');
    await expectText(page, "Couldn't load your order");
    await captureScreen(page);
  });

  test('ticket not found', async ({ page, server }) => {
    await server.callApi('student', 'DELETE', '/account');
    await expectText(page, "We can't find this order");
    await captureScreen(page);
  });

  test('ticket cancel confirmation', async ({ page }) => {
    await pressButton(page, 'Cancel');
    await expectSheet(page, 'Cancel order #1?');
    await captureScreen(page);
  });

  test('ticket cancel error', async ({ page }) => {
    await failRequests(page, `/orders/${order.id}/cancel`);
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Yes, cancel it');
    await expectText(page, /The cafeteria system is busy/);
    await captureScreen(page);
  });

  test('ticket cancel too late', async ({ page, server }) => {
    await pressButton(page, 'Cancel');
    await server.advanceOrder(order, 'preparing');
    await pressButton(page, 'Yes, cancel it');
    await expectText(page, /too late to cancel/);
    await captureScreen(page);
  });
});
