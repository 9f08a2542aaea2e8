import { randomUUID } from 'node:crypto';

import { enterSignInCode, pressAccountButton, submitRegistration } from '../support/accountActions';
import { openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import { disconnectServer, failRequests, stallRequests } from '../support/network';

test('account signed out', { tag: '@screen' }, async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Account');
  await expectText(page, 'Lunch in two taps');
  await captureScreen(page);
});

test('account guest orders', async ({ page, openApp, server }) => {
  const deviceId = randomUUID();
  await server.createOrder({ deviceId });
  await openApp({ deviceId });
  await openTab(page, 'Account');
  await expectText(page, "Today's orders");
  await getVisibleText(page, 'Allergens I avoid').scrollIntoViewIfNeeded();
  await captureScreen(page);
});

test('account signed in', { tag: '@screen' }, async ({ page, openApp, server }) => {
  await server.resetData('demo');
  await server.createOrder({ caller: 'student', items: { 'Pepperoni Slice': 2, Milk: 1 } });
  await openApp({ caller: 'student' });
  await openTab(page, 'Account');
  await expectText(page, 'See all');
  await captureScreen(page);
});

test('account manager', async ({ page, openApp }) => {
  await openApp({ caller: 'manager' });
  await openTab(page, 'Account');
  await expectText(page, 'Dana Brooks');
  await captureScreen(page);
});

test('account longest names', { tag: '@screen' }, async ({ page, openApp }) => {
  await openApp();
  await submitRegistration(page, {
    firstName: 'Alexandria-Guadalupe Wilhelmina Josefine',
    lastName: 'Wolfeschlegelsteinhausenbergerdorffinger',
    email: 'alexandria.wolfeschlegelsteinhausenbergerdorffinger@westview.example',
  });
  await enterSignInCode(page);
  await expectText(page, 'Westview High student');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page);
});

test('account loading', async ({ page, openApp }) => {
  await stallRequests(page, '/account');
  await stallRequests(page, '/orders/mine');
  await openApp({ caller: 'student' });
  await openTab(page, 'Account');
  await expectText(page, 'Sign out');
  await captureScreen(page);
});

test('account error', async ({ page, openApp }) => {
  await failRequests(page, '/account');
  await failRequests(page, '/orders/mine');
  await openApp({ caller: 'student' });
  await openTab(page, 'Account');
  await expectText(page, "Couldn't load your profile");
  await captureScreen(page);
});

test('account offline', async ({ page, openApp, server }) => {
  await server.createOrder({ caller: 'student' });
  await openApp({ caller: 'student' });
  await openTab(page, 'Account');
  await expectText(page, 'Today · Lunch');
  await disconnectServer(page, server.url);
  await expectText(page, /^No connection/);
  await captureScreen(page);
});

test('account sign-out sheet', async ({ page, openApp }) => {
  await openApp({ caller: 'student' });
  await pressAccountButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page);
});

test('account deletion sheet', { tag: '@screen' }, async ({ page, openApp, server }) => {
  await server.createOrder({ caller: 'student', mealPeriod: 'snack' });
  await server.createOrder({ caller: 'student', mealPeriod: 'lunch' });
  await openApp({ caller: 'student' });
  await pressAccountButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('Orders #1 and #2');
  await captureScreen(page);
});

test('account deletion by the last manager', async ({ page, openApp }) => {
  await openApp({ caller: 'manager' });
  await pressAccountButton(page, 'Delete account');
  await pressButton(page.getByRole('dialog'), 'Delete account');
  await expect(page.getByRole('alert')).toContainText('The cafeteria needs a manager');
  await captureScreen(page);
});

test('app crash', async ({ page, openApp }) => {
  await openApp();
  // The browser's token storage throws on invalid JSON while the app loads.
  await page.evaluate(() => localStorage.setItem('credentials', '{'));
  // React logs every error that a boundary catches.
  await page.addInitScript(() => (console.error = () => undefined));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Restart Lunchbell' })).toBeVisible();
  await captureScreen(page);
});
