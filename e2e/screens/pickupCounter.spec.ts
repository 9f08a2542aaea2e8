import type { StaffOrderList } from '@/services/generated';

import { buildSchoolInstant } from '../../test/schoolTime';
import { openStaffTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { LARGEST_ORDER, scanTicket, typeOrderNumber } from '../support/kitchenActions';
import { disconnectServer } from '../support/network';

test.beforeEach(async ({ page, server, openApp }) => {
  await server.resetData('demo', buildSchoolInstant('10:30'));
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Pickup');
});

test('pickup counter idle', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await expectText(page, "Who's next?");
  await captureScreen(page);
});

test('pickup counter ready', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await typeOrderNumber(page, 12);
  await expectText(page, 'Paid and collected');
  await captureScreen(page);
});

test('pickup counter longest names', { tag: '@screen' }, async ({ page, server }) => {
  const order = await server.advanceOrder(await server.createOrder(LARGEST_ORDER), 'ready');
  await typeOrderNumber(page, order.orderNumber);
  await expectText(page, 'Paid and collected');
  await captureScreen(page);
});

test('pickup counter payment method', async ({ page }) => {
  await typeOrderNumber(page, 12);
  await pressButton(page, /change payment method$/);
  await expectText(page, 'How is the student paying?');
  await captureScreen(page);
});

test('pickup counter handed over', async ({ page }) => {
  await typeOrderNumber(page, 12);
  await pressButton(page, 'Paid and collected order 12');
  await expectText(page, 'Order 12 collected');
  await captureScreen(page);
});

test('pickup counter failed hand-over', async ({ page, server }) => {
  await typeOrderNumber(page, 12);
  await disconnectServer(page, server.url);
  await pressButton(page, 'Paid and collected order 12');
  await expectText(page, 'No connection. Check your Wi-Fi and try again.');
  await captureScreen(page);
});

test('pickup counter not started', async ({ page }) => {
  await typeOrderNumber(page, 17);
  await expectText(page, /^Not ready yet/);
  await captureScreen(page);
});

test('pickup counter preparing', async ({ page }) => {
  await typeOrderNumber(page, 14);
  await expectText(page, 'Mark ready');
  await captureScreen(page);
});

test('pickup counter already collected', async ({ page }) => {
  await typeOrderNumber(page, 1);
  await expectText(page, /^Already collected at/);
  await captureScreen(page);
});

test('pickup counter cancelled', async ({ page }) => {
  await typeOrderNumber(page, 16);
  await expectText(page, /^Cancelled by/);
  await captureScreen(page);
});

test('pickup counter no-show', async ({ page }) => {
  await typeOrderNumber(page, 4);
  await expectText(page, /^Marked as a no-show/);
  await captureScreen(page);
});

test('pickup counter unknown number', async ({ page }) => {
  await typeOrderNumber(page, 999);
  await expectText(page, 'No order 999 today');
  await captureScreen(page);
});

test('pickup counter unknown code', async ({ page }) => {
  await scanTicket(page, 'library card 0042');
  await expectText(page, 'Not a Lunchbell ticket');
  await captureScreen(page);
});

test('pickup counter ticket of another day', async ({ page, server }) => {
  const { orders } = await server.callApi<StaffOrderList>(
    'staff',
    'GET',
    '/staff/orders?serviceDate=2027-01-12',
  );
  await scanTicket(page, orders[0].id);
  await expectText(page, 'Ticket from another day');
  await captureScreen(page);
});

test('pickup counter camera denied', async ({ page, openApp }) => {
  await openApp({ permissions: 'denied' });
  await openStaffTab(page, 'Pickup');
  await pressButton(page, 'Scan ticket');
  await expectText(page, 'Camera access is off');
  await captureScreen(page);
});

test('pickup counter name search', { tag: '@screen' }, async ({ page }) => {
  await pressButton(page, 'Search by name');
  await page.getByRole('searchbox', { name: 'First or last name' }).fill('ar');
  await expectText(page, 'Marcus Johnson');
  await captureScreen(page);
});
