import { buildSchoolInstant } from '../../test/schoolTime';
import { openTab, pressButton } from '../support/actions';
import { expectSheet, expectText, expectTicket } from '../support/assertions';
import {
  fillFirstLunchSlot,
  fillGuestForm,
  fillUserForm,
  getCartButton,
  getSendButton,
} from '../support/checkoutActions';
import { expect, test } from '../support/fixtures';
import { addItemToCart } from '../support/menuActions';
import {
  disconnectServer,
  dropNextOrderResponse,
  failRequests,
  muteLiveEvents,
} from '../support/network';
import { storeCart } from '../support/storage';

test('the cart survives a failed send and a restart', async ({ page, openApp }) => {
  await failRequests(page, '/orders');
  await openApp();
  await addItemToCart(page, 'Pepperoni Slice');
  await fillGuestForm(page);
  await getSendButton(page).click();
  await expectText(page, /The cafeteria system is busy/);

  await page.reload();

  await openTab(page, 'Order');
  await expectText(page, 'Pepperoni Slice');
});

test('a session that expires mid-order keeps the cart', async ({ page, server, openApp }) => {
  await muteLiveEvents(page);
  await storeCart(page, server);
  await openApp({ caller: 'student' });
  await fillUserForm(page);
  await server.setTime(buildSchoolInstant('09:41', '2027-02-17'));

  await getSendButton(page).click();

  await expectText(page, /You were signed out/);
  await expect(getCartButton(page, '3 items')).toBeVisible();
  expect(await server.listOrders()).toEqual([]);
});

test.describe('a guest with a filled form', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    await storeCart(page, server);
    await openApp();
    await fillGuestForm(page);
  });

  test('an order attempted offline is not sent on reconnect', async ({ page, server }) => {
    // The connection fails at the moment of the request, so Send is still enabled.
    const reconnection = new Promise<() => Promise<void>>((resolve) => {
      void page.route(
        '**/orders',
        async (route) => {
          resolve(await disconnectServer(page, server.url));
          await route.abort('internetdisconnected');
        },
        { times: 1 },
      );
    });
    await getSendButton(page).click();
    const reconnectServer = await reconnection;
    await expectText(page, 'No connection');

    await reconnectServer();

    await expectText(page, /Your order hasn't reached the kitchen/);
    await expect(getSendButton(page)).toBeEnabled();
    expect(await server.listOrders()).toEqual([]);
  });

  test('a response lost after commit ends with one order and an empty cart', async ({
    page,
    server,
  }) => {
    await dropNextOrderResponse(page);

    await getSendButton(page).click();

    await pressButton(page, 'View ticket');
    await expectTicket(page, 1);
    await pressButton(page, 'Done');
    await expectText(page, 'Your cart is empty');
    expect(await server.listOrders()).toHaveLength(1);
  });

  test("yesterday's lost response is reported, and today's order can be sent", async ({
    page,
    server,
  }) => {
    await dropNextOrderResponse(page, () =>
      server.setTime(buildSchoolInstant('07:00', '2027-01-14')),
    );
    await failRequests(page, '/orders/mine');
    await getSendButton(page).click();
    await expect(page.getByRole('radio', { name: 'Breakfast' })).toBeVisible();

    await getSendButton(page).click();

    await expectText(page, /It was for Wednesday, January 13, not for today/);
    await pressButton(page, 'Got it');
    await getSendButton(page).click();
    await expectText(page, 'Thank you, Maya!');
    expect(await server.listOrders()).toMatchObject([{ serviceDate: '2027-01-14' }]);
  });

  test('a confirmed price survives a pickup time that fills', async ({ page, server }) => {
    await server.updateItem('Pepperoni Slice', { priceCents: 375 });
    await fillFirstLunchSlot(server);

    await getSendButton(page).click();
    await pressButton(page, 'Confirm and send');
    await expectSheet(page, "That pickup time isn't available");
    await pressButton(page, 'Send for 12:05 PM');

    await expectTicket(page, 2);
    await expectText(page, '12:05–12:10');
    await expect(page.getByRole('group', { name: 'Total $9.00' })).toBeVisible();
  });
});
