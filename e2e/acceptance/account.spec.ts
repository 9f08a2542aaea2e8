import {
  enterSignInCode,
  pressAccountButton,
  submitLogIn,
  submitRegistration,
} from '../support/accountActions';
import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { expect, test } from '../support/fixtures';
import { disconnectServer } from '../support/network';

test('a student registers with a code and stays signed in', async ({ page, openApp }) => {
  await openApp();

  await submitRegistration(page, {
    firstName: 'Thảo',
    lastName: 'Nguyễn',
    email: 'thao@westview.example',
  });
  await enterSignInCode(page);
  await expectText(page, 'Westview High student');
  await page.reload();
  await openTab(page, 'Account');

  await expect(page.getByRole('heading', { name: 'Thảo Nguyễn' })).toBeVisible();
});

test('the right code works after a wrong one', async ({ page, openApp }) => {
  await openApp();
  await submitLogIn(page);
  await enterSignInCode(page, '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await enterSignInCode(page);

  await expect(page.getByRole('heading', { name: 'Maya Núñez' })).toBeVisible();
});

test('staff log in from Account and reach the staff area', async ({ page, openApp }) => {
  await openApp();

  await submitLogIn(page, 'kitchen@caterer.example');
  await enterSignInCode(page);
  await pressButton(page, 'Staff area');

  await expect(page.getByRole('tab', { name: 'Orders', selected: true })).toBeVisible();
});

test('a removed staff member leaves the staff area with no reload', async ({
  page,
  openApp,
  server,
}) => {
  const { user } = await server.signIn('staff');
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Menu');

  await server.callApi('manager', 'DELETE', `/staff/members/${user.id}`);

  await expectText(page, /^You were signed out/);
  await expect(page.getByRole('tab', { name: 'Prep', exact: true })).toBeHidden();
});

test('the profile and orders open after an offline launch', async ({ page, openApp, server }) => {
  await server.createOrder({ caller: 'student' });
  await openApp({ caller: 'student' });
  await openTab(page, 'Account');
  await expectText(page, 'Today · Lunch');
  await expectText(page, 'Westview High student');

  await disconnectServer(page, server.url);
  await page.reload();
  await openTab(page, 'Account');

  await expectText(page, 'Today · Lunch');
  await expectText(page, 'Westview High student');
});

for (const { action, confirmation } of [
  { action: 'Sign out', confirmation: 'Signed out' },
  { action: 'Delete account', confirmation: 'Your account was deleted' },
]) {
  test(`"${action}" leaves nothing of the account on the phone`, async ({
    page,
    openApp,
    server,
  }) => {
    const { id: orderId, userId } = await server.createOrder({ caller: 'student' });
    await openApp({ caller: 'student' });
    await pressAccountButton(page, action);
    await expect(page.getByRole('dialog')).toContainText('Order #1 stays with the kitchen');

    await pressButton(page.getByRole('dialog'), action);

    await expectText(page, confirmation);
    await expect(page.locator('body')).not.toContainText(/Maya|#1/);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      new RegExp(`maya|token|${orderId}|${userId}`, 'i'),
    );
  });
}
