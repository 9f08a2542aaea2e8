import { buildSchoolInstant } from '../../test/schoolTime';
import {
  enterSignInCode,
  pressAccountButton,
  submitLogIn,
  submitRegistration,
} from '../support/accountActions';
import { pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { disconnectServer, failRequests, stallRequests } from '../support/network';

test.beforeEach(({ openApp }) => openApp());

test('log in empty', { tag: '@screen' }, async ({ page }) => {
  await pressAccountButton(page, 'Log in');
  await expectText(page, 'Welcome back');
  await captureScreen(page);
});

test('log in invalid email', async ({ page }) => {
  await submitLogIn(page, 'maya');
  await expect(page.getByRole('alert')).toHaveText('Enter a valid email address');
  await captureScreen(page);
});

test('log in email failure', async ({ page }) => {
  await failRequests(page, '/auth/code', 503, { code: 'email_failed' });
  await submitLogIn(page);
  await expect(page.getByRole('alert')).toContainText("We couldn't send the email");
  await captureScreen(page);
});

test('log in rate limited', async ({ page, server }) => {
  await server.callApi('guest', 'POST', '/auth/code', { email: 'maya@westview.example' });
  await submitLogIn(page);
  await expect(page.getByRole('alert')).toContainText('Too many tries');
  await captureScreen(page);
});

test('log in offline', async ({ page, server }) => {
  await disconnectServer(page, server.url);
  await submitLogIn(page);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await captureScreen(page);
});

test('register empty', { tag: '@screen' }, async ({ page }) => {
  await pressAccountButton(page, 'Register');
  await expectText(page, /ending in @westview.example/);
  await captureScreen(page);
});

test('register inline errors', async ({ page }) => {
  await submitRegistration(page, { firstName: 'Zoë', lastName: '', email: 'zoe@mail.example' });
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page);
});

test('sign-in code partly typed', { tag: '@screen' }, async ({ page }) => {
  await submitLogIn(page);
  await enterSignInCode(page, '4072');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await captureScreen(page);
});

test('sign-in code verifying', async ({ page }) => {
  await stallRequests(page, '/auth/verify');
  await submitLogIn(page);
  await enterSignInCode(page);
  await expect(page.getByRole('button', { name: 'Continue' })).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page);
});

test('sign-in code incorrect', async ({ page }) => {
  await submitLogIn(page);
  await enterSignInCode(page, '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await captureScreen(page);
});

test('sign-in code expired', async ({ page, server }) => {
  await submitLogIn(page);
  await expectText(page, 'Check your email');
  await server.setTime(buildSchoolInstant('10:00'));
  await enterSignInCode(page);
  await expect(page.getByRole('alert')).toContainText('That code has expired');
  await captureScreen(page);
});

test('sign-in code too many attempts', async ({ page }) => {
  await submitLogIn(page);
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    await enterSignInCode(page, '000000');
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(page.getByRole('alert')).toContainText('Too many wrong tries');
  await captureScreen(page);
});

test('sign-in code resent', async ({ page }) => {
  await failRequests(page, '/auth/code', 503, { code: 'email_failed' });
  await submitLogIn(page);
  await pressButton(page, 'I already have a code');
  await page.unrouteAll();
  await pressButton(page, 'Send a new code');
  await expectText(page, /^We sent a new code/);
  await captureScreen(page);
});
