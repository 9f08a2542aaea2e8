import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../test/ControllableServer';
import { fillField, pressButton } from '../../test/formActions';
import { renderApp } from '../../test/renderApp';

async function submitEmail(email: string, server = new ControllableServer()) {
  const app = await renderApp({ route: 'LogIn', server });
  await fillField('Email', email);
  await pressButton('Send code');
  return app;
}

it('requests a code for the trimmed, lower-case email', async () => {
  const { server } = await submitEmail(' Maya@Westview.example ');

  expect(server.listRequests('POST /auth/code')).toMatchObject([
    { body: { email: 'maya@westview.example' } },
  ]);
  expect(screen.getByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
});

it('rejects an invalid email without a request', async () => {
  const { server } = await submitEmail('maya');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address');
  expect(server.listRequests('POST /auth/code')).toEqual([]);
});

it('says how long a rate limit lasts', async () => {
  const server = new ControllableServer();
  server.stubError('POST /auth/code', 429, { code: 'rate_limited', retryAfterSeconds: 1500 });

  await submitEmail('maya@westview.example', server);

  expect(screen.getByRole('alert')).toHaveTextContent('Too many tries. Try again in 25 minutes.');
});

describe('when the email cannot be sent', () => {
  function submitToFailingMailer() {
    const server = new ControllableServer();
    server.stubError('POST /auth/code', 503, { code: 'email_failed' });
    return submitEmail('maya@westview.example', server);
  }

  it('says so and keeps the address', async () => {
    await submitToFailingMailer();

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't send the email/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@westview.example');
  });

  it('opens the code screen for a code that the user already has', async () => {
    await submitToFailingMailer();

    await pressButton('I already have a code');

    expect(await screen.findByRole('heading', { name: 'Enter your code' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});
