import { screen } from '@testing-library/react-native';

import logins from '../../dev/demo-data/logins.json';
import { ControllableServer } from '../../test/ControllableServer';
import { buildUser, DEVICE_ID } from '../../test/factories';
import { fillField, pressButton } from '../../test/formActions';
import { renderApp } from '../../test/renderApp';
import { advanceTime } from '../../test/timers';

const { email } = buildUser('student');

function renderCodeScreen() {
  const server = new ControllableServer();
  server.pendingSignIns.set(email, null);
  const params = { request: { email }, wasEmailSent: true };
  return renderApp({ route: 'SignInCode', params, server });
}

/** Sets the whole text at once, as autofill does. */
function enterCode(code = logins.signInCode) {
  return fillField('Sign-in code', code);
}

it('submits a complete code by itself and returns to Account', async () => {
  await renderCodeScreen();

  await enterCode();

  expect(await screen.findByRole('heading', { name: 'Maya Núñez' })).toBeOnTheScreen();
});

it('stays signed in after an offline relaunch', async () => {
  const { server, restartApp } = await renderCodeScreen();
  await enterCode();
  await server.setOnline(false);

  await restartApp({ route: 'Account' });

  expect(screen.getByRole('heading', { name: 'Maya Núñez' })).toBeOnTheScreen();
});

it("keeps today's guest orders visible after sign-in", async () => {
  const { server } = await renderCodeScreen();
  server.addOrder({ deviceId: DEVICE_ID, orderNumber: 142 });

  await enterCode();

  expect(screen.getByText(/#142/)).toBeOnTheScreen();
});

it('disables Continue for an incomplete code', async () => {
  await renderCodeScreen();

  await enterCode('12345');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it.each([
  ['incorrect', /That code isn't right/],
  ['expired', /That code has expired/],
  ['too_many_attempts', /Too many wrong tries/],
] as const)('explains a code rejected as %s and clears it', async (reason, expectedMessage) => {
  const { server } = await renderCodeScreen();
  server.stubError('POST /auth/verify', 401, { code: 'invalid_code', reason });

  await enterCode('000000');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('keeps the code for Continue after a connection failure', async () => {
  const { server } = await renderCodeScreen();
  await server.setOnline(false);
  await enterCode();
  expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
  await server.setOnline(true);

  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Maya Núñez' })).toBeOnTheScreen();
});

it('counts down before it offers a new code', async () => {
  await renderCodeScreen();

  await advanceTime(6000);

  expect(screen.getByText('Send a new code in 0:24')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('restarts the countdown after sending a new code', async () => {
  const { server } = await renderCodeScreen();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/code')).toHaveLength(1);
});

it('reports a new code that could not be sent', async () => {
  const { server } = await renderCodeScreen();
  server.stubError('POST /auth/code', 503, { code: 'email_failed' });
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/We couldn't send the email/);
});

it('returns to Account as a guest on Cancel', async () => {
  await renderCodeScreen();

  await pressButton('Cancel');

  expect(await screen.findByText('You can also order as a guest.')).toBeOnTheScreen();
});

it('stays a guest when the code is accepted after Cancel', async () => {
  const { server } = await renderCodeScreen();
  const body = { token: server.createCredentials('student').token, user: buildUser('student') };
  server.stubRoute(
    'POST /auth/verify',
    () => new Promise((resolve) => setTimeout(resolve, 5000, { status: 200, body })),
  );
  await enterCode();

  await pressButton('Cancel');
  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Log in' })).toBeOnTheScreen();
});
