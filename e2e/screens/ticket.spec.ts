import type { Order } from '@/services/generated';

import { buildSchoolInstant } from '../../test/schoolTime';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { fillGuestForm, getSendButton, openTicket } from '../support/checkoutActions';
import { test } from '../support/fixtures';
import { applyLongestNames, LONGEST_ITEM_NAME } from '../support/longestNames';
import { storeCart } from '../support/storage';

test('thank-you received', { tag: '@screen' }, async ({ page, server, openApp }) => {
  await server.resetData('demo');
  await storeCart(page, server);
  await openApp();
  await fillGuestForm(page);
  await page.getByRole('textbox', { name: 'Special request' }).fill('Extra crispy');
  await getSendButton(page).click();
  await expectText(page, 'Thank you, Maya!');
  await captureScreen(page);
});

test('thank-you longest names', async ({ page, server, openApp }) => {
  await applyLongestNames(server);
  await storeCart(page, server, { [LONGEST_ITEM_NAME]: 10 });
  await openApp();
  await fillGuestForm(page, ''.padEnd(40, 'Wilhelmina'), ''.padEnd(40, 'Featherstone-'));
  await page.getByRole('textbox', { name: 'Special request' }).fill('Extra crispy. '.repeat(10));
  await getSendButton(page).click();
  await expectText(page, /^Thank you, Wilhelmina/);
  await captureScreen(page);
});

test.describe('with an order', () => {
  let order: Order;

  test.beforeEach(async ({ server }) => {
    order = await server.createOrder({
      caller: 'student',
      items: { 'Pepperoni Slice': 2, 'Apple Juice': 1 },
      specialRequest: 'Extra crispy',
    });
  });

  for (const [status, title, tag] of [
    ['received', 'Order received', []],
    ['preparing', 'Being prepared', []],
    ['ready', 'Ready for pickup', ['@screen']],
    ['collected', 'Order collected', []],
  ] as const) {
    test(`ticket ${status}`, { tag: [...tag] }, async ({ page, server, openApp }) => {
      await server.advanceOrder(order, status);
      await openApp({ caller: 'student' });
      await openTicket(page, 1);
      await expectText(page, title);
      await captureScreen(page);
    });
  }

  test('ticket cancelled by the kitchen', { tag: '@screen' }, async ({ page, server, openApp }) => {
    await server.callApi('staff', 'POST', `/staff/orders/${order.id}/cancel`, {
      reason: 'The pizza oven is down',
    });
    await openApp({ caller: 'student' });
    await openTicket(page, 1);
    await expectText(page, 'Reason: The pizza oven is down');
    await captureScreen(page);
  });

  test('ticket no-show', async ({ page, server, openApp }) => {
    await server.advanceOrder(order, 'ready');
    await server.setTime(buildSchoolInstant('12:40'));
    await server.callApi('staff', 'POST', `/staff/orders/${order.id}/no-show`);
    await openApp({ caller: 'student' });
    await openTicket(page, 1);
    await expectText(page, 'Pickup missed');
    await captureScreen(page);
  });

  test('ticket unfinished on an earlier day', async ({ page, server, openApp }) => {
    await server.setTime(buildSchoolInstant('08:00', '2027-01-14'));
    await openApp({ caller: 'student' });
    await openTicket(page, 1);
    await expectText(page, 'Pickup has passed');
    await captureScreen(page);
  });

  test('ticket four-digit number', { tag: '@screen' }, async ({ page, openApp }) => {
    const json = { orders: [{ ...order, orderNumber: 2048 }], nextCursor: null };
    await page.route('**/orders/mine', async (route) =>
      route.fulfill({ response: await route.fetch(), json }),
    );
    await openApp({ caller: 'student' });
    await openTicket(page, 2048);
    await captureScreen(page);
    await page.unrouteAll({ behavior: 'wait' });
  });
});
