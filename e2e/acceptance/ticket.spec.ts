import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText, expectTicket } from '../support/assertions';
import { fillGuestForm, getSendButton, openTicket } from '../support/checkoutActions';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import { addItemToCart } from '../support/menuActions';
import { disconnectServer, stallRequests } from '../support/network';
import { storeCart, waitForStoredText } from '../support/storage';

test('acceptance check 9: order history', async ({ page, server, openApp }) => {
  await server.createOrder({ caller: 'student' });
  await openApp({ caller: 'student' });
  await openTab(page, 'Account');

  await pressButton(page, /^Today · Lunch.*Received$/);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Yes, cancel it');

  await expectText(page, 'Order cancelled');
  await pressButton(page, 'Back');
  await expectText(page, 'Cancelled');
  expect(await server.listOrders()).toMatchObject([{ status: 'cancelled' }]);
});

test('a ticket turns Ready with no reload', async ({ page, secondPage, server, openApp }) => {
  await server.createOrder({ caller: 'student' });
  await openApp({ caller: 'student' });
  await openTicket(page, 1);
  await openApp({ caller: 'staff', page: secondPage });
  await openStaffTab(secondPage, 'Orders');

  await pressButton(secondPage, 'Start preparing order 1');
  await expectText(page, 'Being prepared');
  await openTab(secondPage, /^Preparing/);
  await pressButton(secondPage, 'Mark ready order 1');

  await expectText(page, 'Ready for pickup');
  await expectText(page, 'Order #1 is ready');
});

test("a second order never shows the first one's number", async ({ page, server, openApp }) => {
  await storeCart(page, server);
  await openApp();
  await fillGuestForm(page);
  await getSendButton(page).click();
  await pressButton(page, 'Back to menu');
  await addItemToCart(page, 'Tomato Soup');
  await openTab(page, 'Order');
  await stallRequests(page, '/orders/mine');

  await getSendButton(page).click();

  await getVisibleText(page, 'Thank you, Maya!').waitFor();
  const orderNumber = page.getByRole('group', { name: /^Order number/ });
  expect(await orderNumber.getAttribute('aria-label')).toBe('Order number 2');
});

test('a ticket opens after a cold start offline', async ({ page, server, openApp }) => {
  const { id } = await server.createOrder({ caller: 'student' });
  await openApp({ caller: 'student' });
  await waitForStoredText(page, id);
  await waitForStoredText(page, 'serverTime');
  await disconnectServer(page, server.url);
  await page.reload();

  await pressButton(page, /^Order 1, Order received/);

  await expectTicket(page, 1);
  await expect(page.getByRole('img', { name: 'QR code for the pickup counter' })).toBeVisible();
});

test('two taps from Home send the last order again', async ({ page, server, openApp }) => {
  await server.resetData('demo');
  await openApp({ caller: 'student' });

  await pressButton(page, /^Order again/);
  await getSendButton(page).click();

  await expectText(page, 'Thank you, Maya!');
  await expectText(page, '2 × Pepperoni Slice');
});
