import { randomUUID } from 'node:crypto';

import { buildSchoolInstant } from '../../test/schoolTime';
import { expectSheet, expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { fillFirstLunchSlot, fillGuestForm, getSendButton } from '../support/checkoutActions';
import { expect, test } from '../support/fixtures';
import { getRadio } from '../support/locators';
import {
  disconnectServer,
  dropNextOrderResponse,
  failRequests,
  muteLiveEvents,
} from '../support/network';
import { storeCart } from '../support/storage';

const deviceId = randomUUID();

test.beforeEach(async ({ page, server, openApp }) => {
  await muteLiveEvents(page);
  await storeCart(page, server);
  await openApp({ deviceId });
  await fillGuestForm(page);
});

test('order rejected closed', async ({ page, server }) => {
  await server.setTime(buildSchoolInstant('11:15'));
  await getSendButton(page).click();
  await expectText(page, 'Ordering for lunch has closed');
  await expectText(page, /Ordering opens tomorrow/);
  await captureScreen(page);
});

for (const [state, update, message] of [
  ['sold out', { soldOut: true }, 'No longer available'],
  ['meal period mismatch', { mealPeriods: ['snack'] }, 'Not served at lunch'],
  ['insufficient stock', { dailyStock: 1 }, 'Only 1 left'],
] as const) {
  test(`order rejected ${state}`, async ({ page, server }) => {
    await server.updateItem('Pepperoni Slice', update);
    await getSendButton(page).click();
    await expect(page.getByRole('alert').getByText(message)).toBeInViewport({ ratio: 1 });
    await captureScreen(page);
  });
}

test('order rejected price changed', { tag: '@screen' }, async ({ page, server }) => {
  await server.updateItem('Pepperoni Slice', { priceCents: 375 });
  await getSendButton(page).click();
  await expectSheet(page, 'A price has changed');
  await captureScreen(page);
});

test('order rejected limit', async ({ page, server }) => {
  await server.createOrder({ deviceId });
  await server.createOrder({ deviceId });
  await getSendButton(page).click();
  await expectText(page, /Guests can have 2 open orders/);
  await captureScreen(page);
});

test('order rejected slot full', async ({ page, server }) => {
  await fillFirstLunchSlot(server);
  await getSendButton(page).click();
  await expectSheet(page, "That pickup time isn't available");
  await captureScreen(page);
});

test('order rejected sign-in required', async ({ page, server }) => {
  await server.callApi('manager', 'PATCH', '/staff/ordering-settings', {
    guestOrdersAllowed: false,
  });
  await getSendButton(page).click();
  await expectText(page, /isn't taking guest orders/);
  await captureScreen(page);
});

test('order rejected rate limited', async ({ page }) => {
  await failRequests(page, '/orders', 429, { code: 'rate_limited', retryAfterSeconds: 120 });
  await getSendButton(page).click();
  await expectText(page, /Try again in 2 minutes/);
  await captureScreen(page);
});

test('order rejected server unavailable', async ({ page }) => {
  await failRequests(page, '/orders');
  await getSendButton(page).click();
  await expectText(page, /The cafeteria system is busy/);
  await captureScreen(page);
});

test('order unanswered and offline', async ({ page, server }) => {
  await dropNextOrderResponse(page, () => disconnectServer(page, server.url));
  await getSendButton(page).click();
  await expectText(page, /We couldn't confirm your order/);
  await captureScreen(page);
});

test('order unanswered and not found', async ({ page }) => {
  await page.route('**/orders', (route) => route.abort('timedout'));
  await getSendButton(page).click();
  await expectText(page, /Your order hasn't reached the kitchen/);
  await captureScreen(page);
});

test('order unanswered and recovered', { tag: '@screen' }, async ({ page }) => {
  await dropNextOrderResponse(page);
  await getSendButton(page).click();
  await expectSheet(page, 'Your order went through');
  await captureScreen(page);
});

test('order rejected idempotency conflict', async ({ page }) => {
  await failRequests(page, '/orders/mine');
  await dropNextOrderResponse(page);
  await getSendButton(page).click();
  await expectText(page, /We couldn't confirm your order/);
  await getRadio(page, 'Cash').click();
  await getSendButton(page).click();
  await expectSheet(page, 'Your earlier order went through');
  await captureScreen(page);
});
