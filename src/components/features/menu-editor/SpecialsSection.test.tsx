import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../../test/ControllableServer';
import { fillField, pressButton } from '../../../../test/formActions';
import { buildSpecial } from '../../../../test/managerFactories';
import { renderApp } from '../../../../test/renderApp';

const WEEK_PATH = '/staff/specials/2027-01-11';

function renderSpecials(server = new ControllableServer()) {
  server.stubResponse(`GET ${WEEK_PATH}`, { specials: [buildSpecial({ weekday: 3 })] });
  server.stubResponse('GET /staff/specials/2027-01-18', { specials: [] });
  return renderApp({
    server,
    route: 'MenuEditor',
    params: { section: 'specials' },
    role: 'manager',
  });
}

it('sets a special with a note in a coming week', async () => {
  const { server } = await renderSpecials();
  server.stubResponse('PUT /staff/specials/2027-01-18/5', buildSpecial());

  await pressButton('Next week');
  await pressButton('Friday, January 22: Choose a special');
  await pressButton(/^Miso Ramen/);
  await fillField('Note (optional)', 'With a soft egg');
  await pressButton('Save special');

  expect(server.listRequests('PUT /staff/specials/2027-01-18/5')[0].body).toEqual({
    menuItemId: server.findItem('Miso Ramen').id,
    note: 'With a soft egg',
  });
});

it('does not step back before this week', async () => {
  await renderSpecials();

  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

it('keeps the note when the item is replaced', async () => {
  await renderSpecials();
  await pressButton(/^Wednesday, January 13/);
  await fillField('Note (optional)', 'Extra spicy');

  await pressButton('Item, Pepperoni Slice');
  await pressButton(/^Miso Ramen/);

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Extra spicy');
});

it("warns that students cannot see a hidden item's special", async () => {
  const server = new ControllableServer();
  server.findItem('Pepperoni Slice').active = false;
  await renderSpecials(server);

  await pressButton(/^Wednesday, January 13/);

  expect(screen.getByText(/students won't see the special/)).toBeOnTheScreen();
});

it('removes a special after confirmation', async () => {
  const { server } = await renderSpecials();
  server.stubResponse(`DELETE ${WEEK_PATH}/3`);

  await pressButton(/^Wednesday, January 13/);
  await pressButton('Remove special');
  await pressButton('Remove');

  expect(server.listRequests(`DELETE ${WEEK_PATH}/3`)).toHaveLength(1);
});

it.each([
  [[1, 2, 3], 'Copied 2 specials'],
  [[3], 'The week before has no specials on these days'],
])('reports a copy that results in weekdays %j', async (weekdays, expectedMessage) => {
  const { server } = await renderSpecials();
  const specials = weekdays.map((weekday) => buildSpecial({ weekday }));
  server.stubResponse(`POST ${WEEK_PATH}/copy-previous-week`, { specials });

  await pressButton('Copy last week');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
