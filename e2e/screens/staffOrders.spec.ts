import { getVisibleText, openStaffTab, openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LARGEST_ORDER, listStaffOrders, selectPeriod } from '../support/kitchen';
import { failRequests } from '../support/network';
import { buildSchoolInstant } from '../support/TestServer';

test.beforeEach(async ({ page, server, openApp }) => {
  await server.resetData('demo', buildSchoolInstant('10:30'));
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');
  await selectPeriod(page, 'Lunch');
});

test('staff orders received', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await expect(getVisibleText(page, 'Jordan Lee')).toBeVisible();
  await captureScreen(page);
});

test('staff orders preparing', async ({ page }) => {
  await openTab(page, /^Preparing/);
  await expect(getVisibleText(page, 'Zoë Martin')).toBeVisible();
  await captureScreen(page);
});

test('staff orders ready', async ({ page }) => {
  await openTab(page, /^Ready/);
  await expect(getVisibleText(page, 'Priya Shah')).toBeVisible();
  await captureScreen(page);
});

test('staff orders done', async ({ page }) => {
  await selectPeriod(page, 'Breakfast');
  await openTab(page, /^Done/);
  await expect(getVisibleText(page, 'Ethan Park')).toBeVisible();
  await captureScreen(page);
});

test('staff orders cancelled', async ({ page }) => {
  await openTab(page, /^Done/);
  await expect(getVisibleText(page, 'Isabella Rossi')).toBeVisible();
  await captureScreen(page);
});

test('staff orders late', async ({ page }) => {
  await selectPeriod(page, 'Breakfast');
  await expect(getVisibleText(page, 'Late')).toBeVisible();
  await captureScreen(page);
});

test('staff orders new order with longest names', { tag: '@screen' }, async ({ page, server }) => {
  await expect(getVisibleText(page, 'Jordan Lee')).toBeVisible();
  await server.createOrder(LARGEST_ORDER);
  await expect(getVisibleText(page, '1 new lunch order')).toBeVisible();
  await getVisibleText(page, 'New').scrollIntoViewIfNeeded();
  await captureScreen(page);
});

test('staff orders search', async ({ page }) => {
  await pressButton(page, 'Search orders');
  await page.getByRole('searchbox', { name: 'Number or name' }).fill('thao');
  await expect(getVisibleText(page, 'Jordan Lee')).toBeHidden();
  await captureScreen(page);
});

test('staff orders search without matches', async ({ page }) => {
  await pressButton(page, 'Search orders');
  await page.getByRole('searchbox', { name: 'Number or name' }).fill('999');
  await expect(getVisibleText(page, 'No matching orders')).toBeVisible();
  await captureScreen(page);
});

test('staff orders calendar', async ({ page }) => {
  await pressButton(page, 'Today, change date');
  await expect(getVisibleText(page, 'Choose a day')).toBeVisible();
  await captureScreen(page);
});

test('staff orders print', async ({ page }) => {
  await expect(getVisibleText(page, 'Jordan Lee')).toBeVisible();
  await pressButton(page, 'Print');
  await expect(getVisibleText(page, 'Print pickup list')).toBeVisible();
  await captureScreen(page);
});

test('staff orders received order menu', async ({ page }) => {
  await pressButton(page, 'More for order 17');
  await expect(getVisibleText(page, 'Cancel order')).toBeVisible();
  await captureScreen(page);
});

test('staff orders ready order menu', { tag: '@screen' }, async ({ page }) => {
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 12');
  await expect(getVisibleText(page, 'Available once pickup ends at 12:35 PM')).toBeVisible();
  await captureScreen(page);
});

test('staff orders payment', async ({ page }) => {
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 12');
  await pressButton(page, /^Mark paid/);
  await expect(getVisibleText(page, 'Payment for order 12')).toBeVisible();
  await captureScreen(page);
});

test('staff orders collection without payment', async ({ page }) => {
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 12');
  await pressButton(page, /^Collected without payment/);
  await expect(getVisibleText(page, 'Hand over order 12 unpaid?')).toBeVisible();
  await captureScreen(page);
});

test('staff orders no-show', async ({ page }) => {
  await selectPeriod(page, 'Breakfast');
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 6');
  await pressButton(page, /^Mark no-show/);
  await expect(getVisibleText(page, 'Mark order 6 no-show?')).toBeVisible();
  await captureScreen(page);
});

test('staff orders cancellation without a reason', { tag: '@screen' }, async ({ page }) => {
  await pressButton(page, 'More for order 17');
  await pressButton(page, /^Cancel order/);
  await pressButton(page, 'Cancel order');
  await expect(getVisibleText(page, 'Choose or type a reason')).toBeVisible();
  await captureScreen(page);
});

test('staff orders group menu', async ({ page }) => {
  await page
    .getByRole('button', { name: /^More for Pickup/ })
    .first()
    .click();
  await expect(getVisibleText(page, 'Cancel all')).toBeVisible();
  await captureScreen(page);
});

test('staff orders group confirmation', async ({ page }) => {
  await page
    .getByRole('button', { name: /^Start all/ })
    .first()
    .click();
  await expect(getVisibleText(page, /^Include other pickup times/)).toBeVisible();
  await captureScreen(page);
});

test('staff orders skipped orders', async ({ page, server }) => {
  const orders = await listStaffOrders(server);
  await page
    .getByRole('button', { name: /^Start all/ })
    .first()
    .click();
  await page.getByRole('checkbox').click();
  await server.advanceOrder(
    orders.find(({ orderNumber }) => orderNumber === 17)!,
    'preparing',
  );
  await pressButton(page, 'Start 4 orders');
  await expect(getVisibleText(page, 'Order 17 was already started.')).toBeVisible();
  await captureScreen(page);
});

test('staff orders status conflict', async ({ page, server }) => {
  const order = (await listStaffOrders(server)).find(({ orderNumber }) => orderNumber === 18)!;
  await failRequests(page, `/staff/orders/${order.id}/advance`, 409, {
    code: 'status_conflict',
    status: 'cancelled',
  });
  await pressButton(page, 'Start preparing order 18');
  await expect(getVisibleText(page, /^Order 18 was cancelled/)).toBeVisible();
  await captureScreen(page);
});
