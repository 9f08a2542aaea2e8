import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../../test/formActions';
import { buildMealWindow } from '../../../../test/managerFactories';
import { renderApp } from '../../../../test/renderApp';
import { flushUpdates } from '../../../../test/timers';

const LUNCH_ROUTE = 'PUT /staff/windows/lunch';

async function openLunchForm() {
  const { server } = await renderApp({
    route: 'MenuEditor',
    params: { section: 'windows' },
    role: 'manager',
  });
  server.stubResponse(LUNCH_ROUTE, buildMealWindow());
  await pressButton(/^Lunch/);
  return server;
}

async function pickTime(buttonName: RegExp, timeOfDay: string) {
  await pressButton(buttonName);
  await flushUpdates(() => fireEvent(screen.getByTestId('time-picker'), 'confirm', timeOfDay));
}

it('saves a picked time', async () => {
  const server = await openLunchForm();

  await pickTime(/^Ordering closes/, '11:30:00');
  await pressButton('Save hours');

  expect(server.listRequests(LUNCH_ROUTE)[0].body).toMatchObject({
    orderOpen: '06:00:00',
    orderCutoff: '11:30:00',
  });
});

it('saves pickup slots', async () => {
  const server = await openLunchForm();

  await pressControl('switch', 'Pickup times');
  await fillField('Orders each', '30');
  await pressButton('Save hours');

  expect(server.listRequests(LUNCH_ROUTE)[0].body).toMatchObject({
    slotMinutes: 5,
    slotCapacity: 30,
  });
});

it('does not send a cutoff that is before the opening', async () => {
  const server = await openLunchForm();

  await pickTime(/^Ordering opens/, '11:30:00');
  await pressButton('Save hours');

  expect(screen.getByText('Ordering must close after it opens.')).toBeOnTheScreen();
  expect(server.listRequests(LUNCH_ROUTE)).toEqual([]);
});

it("clears the cutoff's error when the opening is corrected", async () => {
  await openLunchForm();
  await pickTime(/^Ordering opens/, '11:30:00');

  await pickTime(/^Ordering opens/, '07:00:00');

  expect(screen.queryByText('Ordering must close after it opens.')).not.toBeOnTheScreen();
});

it('keeps the picked time when saving fails', async () => {
  const server = await openLunchForm();
  server.stubError(LUNCH_ROUTE);

  await pickTime(/^Ordering closes/, '11:30:00');
  await pressButton('Save hours');

  expect(screen.getByText(/The cafeteria system is busy/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ordering closes, 11:30 AM' })).toBeOnTheScreen();
});
