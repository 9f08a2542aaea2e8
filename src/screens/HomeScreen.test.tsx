import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../test/ControllableServer';
import { buildMenu } from '../../test/factories';
import { pressButton } from '../../test/formActions';
import { renderApp } from '../../test/renderApp';
import { buildSchoolInstant } from '../../test/schoolTime';
import { advanceTime } from '../../test/timers';

const WHITEBOARD_REMINDER = "Check the cafeteria whiteboard to confirm today's special.";

async function moveClocksTo(server: ControllableServer, instant: string) {
  server.setTime(instant);
  await advanceTime(1000);
}

it('greets a signed-in student with the date and the school', async () => {
  await renderApp({ role: 'student' });

  expect(screen.getByRole('heading', { name: 'Good morning, Maya' })).toBeOnTheScreen();
  expect(screen.getByText('Wednesday, January 13 · Westview High')).toBeOnTheScreen();
});

it("features today's special with its note and price", async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: "Today's special" })).toHaveTextContent(
    /Chicken Katsu Curry.*With steamed rice.*\$6\.50/,
  );
});

it('opens the item of a pressed special', async () => {
  await renderApp();

  await pressButton('Friday: Smash Burger');

  expect(await screen.findByRole('heading', { name: 'Smash Burger' })).toBeOnTheScreen();
});

it('keeps the whiteboard reminder in a week without specials', async () => {
  const server = new ControllableServer();
  server.stubResponse('GET /menu', buildMenu({ specials: [] }));

  await renderApp({ server });

  expect(screen.getByText('No specials posted this week')).toBeOnTheScreen();
  expect(screen.getByText(WHITEBOARD_REMINDER)).toBeOnTheScreen();
});

it('says why nothing is open at the weekend', async () => {
  await renderApp({ now: buildSchoolInstant('09:00', '2027-01-16') });

  expect(screen.getByText(/closed for the weekend.*opens Monday/)).toBeOnTheScreen();
});

it("follows the server's clock when the phone's is wrong", async () => {
  jest.setSystemTime(new Date('2031-06-01T03:00:00Z'));

  await renderApp({ server: new ControllableServer(buildSchoolInstant('09:41')) });

  expect(screen.getByLabelText('Snack: Closes in 4 min')).toBeOnTheScreen();
});

it('closes a period at its cutoff without a refetch', async () => {
  const { server } = await renderApp({ now: buildSchoolInstant('11:14') });
  server.stallRequests('GET /availability');
  expect(screen.getByLabelText('Lunch: Closes in 1 min')).toBeOnTheScreen();

  await moveClocksTo(server, buildSchoolInstant('11:15'));

  expect(screen.getByLabelText('Lunch: Closed')).toBeOnTheScreen();
});

it('moves to the next day at midnight', async () => {
  const { server } = await renderApp({ now: buildSchoolInstant('23:59') });

  await moveClocksTo(server, buildSchoolInstant('00:00', '2027-01-14'));

  expect(screen.getByRole('button', { name: 'Thursday, today: Miso Ramen' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Lunch: Opens at 6:00')).toBeOnTheScreen();
});

it("shows the next day's special but no period state while offline", async () => {
  const { server } = await renderApp();
  await server.setOnline(false);

  await moveClocksTo(server, buildSchoolInstant('09:00', '2027-01-14'));

  expect(screen.getByRole('button', { name: 'Thursday, today: Miso Ramen' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Lunch:/)).not.toBeOnTheScreen();
});
