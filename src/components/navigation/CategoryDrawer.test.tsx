import { screen, userEvent, within } from '@testing-library/react-native';

import { pressButton } from '../../../test/formActions';
import { searchMenu } from '../../../test/menuActions';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/timers';

const TRANSITION_MS = 500;

// The drawer library reveals its content through animated props, which the test renderer ignores.
const DRAWER_QUERY = { includeHiddenElements: true };

async function openDrawer() {
  await pressButton('Open side menu');
  await advanceTime(TRANSITION_MS);
  return within(screen.getByLabelText('Side menu', DRAWER_QUERY));
}

async function selectDrawerEntry(name: string) {
  await userEvent.press((await openDrawer()).getByText(name, DRAWER_QUERY));
  await advanceTime(TRANSITION_MS);
}

it('lists Menu and the categories in order, and no staff area for a student', async () => {
  await renderApp({ role: 'student' });

  const rows = (await openDrawer()).getAllByRole('button', DRAWER_QUERY);

  expect(rows.map((row) => within(row).getByText(/./, DRAWER_QUERY).props.children)).toEqual([
    'Menu',
    'Daily Entree',
    'Breakfast',
    'Drinks',
    'Healthy Snacks',
    'Sandwich',
    'Soup',
    'Salad',
    'Bento Bowls',
    'Pizza',
  ]);
});

it('opens Menu at the selected category', async () => {
  await renderApp();

  await selectDrawerEntry('Soup');

  expect(screen.getByRole('heading', { name: 'Soup' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Soup' })).toBeChecked();
});

it('reaches a category that a search hides', async () => {
  await renderApp({ route: 'Menu' });
  await searchMenu('lobster');

  await selectDrawerEntry('Pizza');

  expect(screen.getByRole('heading', { name: 'Pizza' })).toBeOnTheScreen();
});

it('highlights the category that Menu shows', async () => {
  await renderApp();
  await selectDrawerEntry('Soup');

  const drawer = await openDrawer();

  expect(drawer.getByRole('button', { ...DRAWER_QUERY, selected: true })).toHaveTextContent('Soup');
});

it.each(['staff', 'manager'] as const)('opens the staff area for the %s role', async (role) => {
  await renderApp({ role });

  await selectDrawerEntry('Staff area');

  expect(screen.getByRole('tab', { name: 'Prep' })).toBeOnTheScreen();
});
