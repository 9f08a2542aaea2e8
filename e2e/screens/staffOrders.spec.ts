import { buildSchoolInstant } from '../../test/schoolTime';
import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LARGEST_ORDER, selectPeriod } from '../support/kitchenActions';
import { getVisibleText } from '../support/locators';
import { failRequests } from '../support/network';

test.beforeEach(async ({ page, server, openApp }) => {
  await server.resetData('demo', buildSchoolInstant('10:30'));
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Orders');
  await selectPeriod(page, 'Lunch');
});

test('staff orders received', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await expectText(page, 'Jordan Lee');
  await captureScreen(page);
});

test('staff orders preparing', async ({ page }) => {
  await openTab(page, /^Preparing/);
  await expectText(page, 'Zoë Martin');
  await captureScreen(page);
});

test('staff orders ready', async ({ page }) => {
  await openTab(page, /^Ready/);
  await expectText(page, 'Priya Shah');
  await captureScreen(page);
});

test('staff orders done', async ({ page }) => {
  await selectPeriod(page, 'Breakfast');
  await openTab(page, /^Done/);
  await expectText(page, 'Ethan Park');
  await captureScreen(page);
});

test('staff orders cancelled', async ({ page }) => {
  await openTab(page, /^Done/);
  await expectText(page, 'Isabella Rossi');
  await captureScreen(page);
});

test('staff orders late', async ({ page }) => {
  await selectPeriod(page, 'Breakfast');
  await expectText(page, 'Late');
  await captureScreen(page);
});

test('staff orders new order with longest names', { tag: '@screen' }, async ({ page, server }) => {
  await expectText(page, 'Jordan Lee');
  await server.createOrder(LARGEST_ORDER);
  await expectText(page, '1 new lunch order');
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
  await expectText(page, 'No matching orders');
  await captureScreen(page);
});

test('staff orders calendar', async ({ page }) => {
  await pressButton(page, 'Today, change date');
  await expectText(page, 'Choose a day');
  await captureScreen(page);
});

test('staff orders print', async ({ page }) => {
  await expectText(page, 'Jordan Lee');
  await pressButton(page, 'Print');
  await expectText(page, 'Print pickup list');
  await captureScreen(page);
});

test('staff orders received order menu', async ({ page }) => {
  await pressButton(page, 'More for order 17');
  await expectText(page, 'Cancel order');
  await captureScreen(page);
});

test('staff orders ready order menu', { tag: '@screen' }, async ({ page }) => {
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 12');
  await expectText(page, 'Available once pickup ends at 12:35 PM');
  await captureScreen(page);
});

test('staff orders payment', async ({ page }) => {
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 12');
  await pressButton(page, /^Mark paid/);
  await expectText(page, 'Payment for order 12');
  await captureScreen(page);
});

test('staff orders collection without payment', async ({ page }) => {
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 12');
  await pressButton(page, /^Collected without payment/);
  await expectText(page, 'Hand over order 12 unpaid?');
  await captureScreen(page);
});

test('staff orders no-show', async ({ page }) => {
  await selectPeriod(page, 'Breakfast');
  await openTab(page, /^Ready/);
  await pressButton(page, 'More for order 6');
  await pressButton(page, /^Mark no-show/);
  await expectText(page, 'Mark order 6 no-show?');
  await captureScreen(page);
});

test('staff orders cancellation without a reason', { tag: '@screen' }, async ({ page }) => {
  await pressButton(page, 'More for order 17');
  await pressButton(page, /^Cancel order/);
  await pressButton(page, 'Cancel order');
  await expectText(page, 'Choose or type a reason');
  await captureScreen(page);
});

test('staff orders group menu', async ({ page }) => {
  await page
    .getByRole('button', { name: /^More for Pickup/ })
    .first()
    .click();
  await expectText(page, 'Cancel all');
  await captureScreen(page);
});

test('staff orders group confirmation', async ({ page }) => {
  await page
    .getByRole('button', { name: /^Start all/ })
    .first()
    .click();
  await expectText(page, /^Include other pickup times/);
  await captureScreen(page);
});

test('staff orders skipped orders', async ({ page, server }) => {
  const orders = await server.listOrders();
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
  await expectText(page, 'Order 17 was already started.');
  await captureScreen(page);
});

test('staff orders status conflict', async ({ page, server }) => {
  const order = (await server.listOrders()).find(({ orderNumber }) => orderNumber === 18)!;
  await failRequests(page, `/staff/orders/${order.id}/advance`, 409, {
    code: 'status_conflict',
    status: 'cancelled',
  });
  await pressButton(page, 'Start preparing order 18');
  await expectText(page, /^Order 18 was cancelled/);
  await captureScreen(page);
});
