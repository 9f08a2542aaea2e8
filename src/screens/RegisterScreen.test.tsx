import { screen } from '@testing-library/react-native';

import logins from '../../dev/demo-data/logins.json';
import { ControllableServer } from '../../test/ControllableServer';
import { fillField, pressButton } from '../../test/formActions';
import { renderApp } from '../../test/renderApp';
import { advanceTime } from '../../test/timers';

const ZOE = { firstName: 'Zoë', lastName: 'O’Brien', email: 'zoe@westview.example' };

async function submitRegistration(values = ZOE, server = new ControllableServer()) {
  const app = await renderApp({ route: 'Register', server });
  await fillField('First name', values.firstName);
  await fillField('Last name', values.lastName);
  await fillField('Email', values.email);
  await pressButton('Send code');
  return app;
}

it('creates the account once the code is verified', async () => {
  await submitRegistration();

  await fillField('Sign-in code', logins.signInCode);

  expect(await screen.findByRole('heading', { name: 'Zoë O’Brien' })).toBeOnTheScreen();
});

it('rejects an empty last name without a request', async () => {
  const { server } = await submitRegistration({ ...ZOE, lastName: '' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your last name');
  expect(server.listRequests('POST /auth/register')).toEqual([]);
});

it("names the school's domain for an address elsewhere", async () => {
  await submitRegistration({ ...ZOE, email: 'zoe@mail.example' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use your school email, ending in @westview.example',
  );
});

it("shows the server's rejection of the domain when the menu has not loaded", async () => {
  const server = new ControllableServer();
  server.stubError('GET /menu');

  await submitRegistration({ ...ZOE, email: 'zoe@mail.example' }, server);

  expect(screen.getByRole('alert')).toHaveTextContent('Use your school email');
});

it('repeats the registration for a new code', async () => {
  const { server } = await submitRegistration();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  await screen.findByText(/We sent a new code/);
  expect(server.listRequests('POST /auth/register')).toMatchObject([{ body: ZOE }, { body: ZOE }]);
});
