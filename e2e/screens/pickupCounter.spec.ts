import type { StaffOrderList } from '@/services/generated';

import { getVisibleText, openStaffTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LARGEST_ORDER, scanTicket, typeOrderNumber } from '../support/kitchen';
import { disconnectServer } from '../support/network';
import { buildSchoolInstant } from '../support/TestServer';

test.beforeEach(async ({ page, server, openApp }) => {
  await server.resetData('demo', buildSchoolInstant('10:30'));
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Pickup');
});

test('pickup counter idle', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await expect(getVisibleText(page, "Who's next?")).toBeVisible();
  await captureScreen(page);
});

test('pickup counter ready', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await typeOrderNumber(page, 12);
  await expect(getVisibleText(page, 'Paid and collected')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter longest names', { tag: '@screen' }, async ({ page, server }) => {
  const order = await server.advanceOrder(await server.createOrder(LARGEST_ORDER), 'ready');
  await typeOrderNumber(page, order.orderNumber);
  await expect(getVisibleText(page, 'Paid and collected')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter payment method', async ({ page }) => {
  await typeOrderNumber(page, 12);
  await pressButton(page, /change payment method$/);
  await expect(getVisibleText(page, 'How is the student paying?')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter handed over', async ({ page }) => {
  await typeOrderNumber(page, 12);
  await pressButton(page, 'Paid and collected order 12');
  await expect(getVisibleText(page, 'Order 12 collected')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter failed hand-over', async ({ page, server }) => {
  await typeOrderNumber(page, 12);
  await disconnectServer(page, server.url);
  await pressButton(page, 'Paid and collected order 12');
  await expect(
    getVisibleText(page, 'No connection. Check your Wi-Fi and try again.'),
  ).toBeVisible();
  await captureScreen(page);
});

test('pickup counter not started', async ({ page }) => {
  await typeOrderNumber(page, 17);
  await expect(getVisibleText(page, /^Not ready yet/)).toBeVisible();
  await captureScreen(page);
});

test('pickup counter preparing', async ({ page }) => {
  await typeOrderNumber(page, 14);
  await expect(getVisibleText(page, 'Mark ready')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter already collected', async ({ page }) => {
  await typeOrderNumber(page, 1);
  await expect(getVisibleText(page, /^Already collected at/)).toBeVisible();
  await captureScreen(page);
});

test('pickup counter cancelled', async ({ page }) => {
  await typeOrderNumber(page, 16);
  await expect(getVisibleText(page, /^Cancelled by/)).toBeVisible();
  await captureScreen(page);
});

test('pickup counter no-show', async ({ page }) => {
  await typeOrderNumber(page, 4);
  await expect(getVisibleText(page, /^Marked as a no-show/)).toBeVisible();
  await captureScreen(page);
});

test('pickup counter unknown number', async ({ page }) => {
  await typeOrderNumber(page, 999);
  await expect(getVisibleText(page, 'No order 999 today')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter unknown code', async ({ page }) => {
  await scanTicket(page, 'library card 0042');
  await expect(getVisibleText(page, 'Not a Lunchbell ticket')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter ticket of another day', async ({ page, server }) => {
  const { orders } = await server.callApi<StaffOrderList>(
    'staff',
    'GET',
    '/staff/orders?serviceDate=2027-01-12',
  );
  await scanTicket(page, orders[0].id);
  await expect(getVisibleText(page, 'Ticket from another day')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter camera denied', async ({ page, openApp }) => {
  await openApp({ permissions: 'denied' });
  await openStaffTab(page, 'Pickup');
  await pressButton(page, 'Scan ticket');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await captureScreen(page);
});

test('pickup counter name search', { tag: '@screen' }, async ({ page }) => {
  await pressButton(page, 'Search by name');
  await page.getByRole('searchbox', { name: 'First or last name' }).fill('ar');
  await expect(getVisibleText(page, 'Marcus Johnson')).toBeVisible();
  await captureScreen(page);
});
