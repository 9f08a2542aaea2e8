import { buildSchoolInstant } from '../../test/schoolTime';
import { openTab } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import {
  fillFirstLunchSlot,
  fillGuestForm,
  fillUserForm,
  getSendButton,
} from '../support/checkoutActions';
import { expect, test } from '../support/fixtures';
import { getRadio } from '../support/locators';
import { disconnectServer, failRequests, stallRequests } from '../support/network';
import { storeCart } from '../support/storage';

test.beforeEach(({ page, server }) => storeCart(page, server));

test('order ready to send', { tag: '@screen' }, async ({ page, server, openApp }) => {
  await fillFirstLunchSlot(server);
  await openApp({ caller: 'student' });
  await openTab(page, 'Order');
  await expect(getRadio(page, '12:05')).toBeChecked();
  await captureScreen(page);
});

test('order guest form', { tag: '@screen' }, async ({ page, openApp }) => {
  await openApp();
  await fillGuestForm(page);
  await expect(getSendButton(page)).toBeEnabled();
  await captureScreen(page);
});

test('order inline errors', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Order');
  await page.getByRole('textbox', { name: 'Special request' }).fill('Extra crispy. '.repeat(11));
  await getSendButton(page).click();
  await expectText(page, 'Use 140 characters or fewer');
  await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
  await captureScreen(page);
});

test('order sending', async ({ page, openApp }) => {
  await stallRequests(page, '/orders');
  await openApp();
  await fillGuestForm(page);
  await getSendButton(page).click();
  await expect(getSendButton(page)).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page);
});

test('order loading', async ({ page, openApp }) => {
  await stallRequests(page, '/availability');
  await openApp();
  await openTab(page, 'Order');
  await expectText(page, "Waiting for today's ordering hours");
  await captureScreen(page);
});

test('order error', async ({ page, openApp }) => {
  await failRequests(page, '/availability');
  await openApp();
  await openTab(page, 'Order');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page);
});

test('order offline', async ({ page, server, openApp }) => {
  await openApp({ caller: 'student' });
  await openTab(page, 'Order');
  await expect(getSendButton(page)).toBeEnabled();
  await disconnectServer(page, server.url);
  await expectText(page, 'No connection');
  await captureScreen(page);
});

test('order rejected session expired', async ({ page, openApp }) => {
  await failRequests(page, '/orders', 401, { code: 'unauthorized' });
  await openApp({ caller: 'student' });
  await fillUserForm(page);
  await getSendButton(page).click();
  await expectText(page, /Log in again, or send it as a guest/);
  await captureScreen(page);
});

test('order selected period closed', async ({ page, server, openApp }) => {
  await openApp({ caller: 'student' });
  await fillUserForm(page);
  await getRadio(page, 'Snack').click();
  await server.setTime(buildSchoolInstant('09:45'));
  await getSendButton(page).click();
  await expectText(page, /Snack isn't open now/);
  await captureScreen(page);
});

test('order closed day', async ({ page, server, openApp }) => {
  await server.callApi('manager', 'POST', '/staff/closed-days', {
    startDate: '2027-01-13',
    endDate: '2027-01-14',
    reason: 'Snow day',
  });
  await openApp();
  await openTab(page, 'Order');
  await expectText(page, /closed today \(Snow day\)/);
  await captureScreen(page);
});

test('order every pickup time full', async ({ page, server, openApp }) => {
  await fillFirstLunchSlot(server, 35);
  await openApp();
  await openTab(page, 'Order');
  await expectText(page, 'Every pickup time for this meal is full');
  await captureScreen(page);
});
