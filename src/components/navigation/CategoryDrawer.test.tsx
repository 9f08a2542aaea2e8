import { screen, within, type UserEventInstance } from '@testing-library/react-native';

import { searchMenu } from '../../../test/menuActions';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/timers';

const TRANSITION_MS = 500;

// The drawer library reveals its content through animated props, which the test renderer ignores.
const DRAWER_QUERY = { includeHiddenElements: true };

async function openDrawer(user: UserEventInstance) {
  await user.press(screen.getByRole('button', { name: 'Open side menu' }));
  await advanceTime(TRANSITION_MS);
  return within(screen.getByLabelText('Side menu', DRAWER_QUERY));
}

async function selectDrawerEntry(user: UserEventInstance, name: string) {
  await user.press((await openDrawer(user)).getByText(name, DRAWER_QUERY));
  await advanceTime(TRANSITION_MS);
}

it('lists Menu and the categories in order, and no staff area for a student', async () => {
  const { user } = await renderApp({ role: 'student' });

  const rows = (await openDrawer(user)).getAllByRole('button', DRAWER_QUERY);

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
  const { user } = await renderApp();

  await selectDrawerEntry(user, 'Soup');

  expect(screen.getByRole('heading', { name: 'Soup' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Soup' })).toBeChecked();
});

it('reaches a category that a search hides', async () => {
  const { user } = await renderApp({ route: 'Menu' });
  await searchMenu('lobster');

  await selectDrawerEntry(user, 'Pizza');

  expect(screen.getByRole('heading', { name: 'Pizza' })).toBeOnTheScreen();
});

it('highlights the category that Menu shows', async () => {
  const { user } = await renderApp();
  await selectDrawerEntry(user, 'Soup');

  const drawer = await openDrawer(user);

  expect(drawer.getByRole('button', { ...DRAWER_QUERY, selected: true })).toHaveTextContent('Soup');
});

it.each(['staff', 'manager'] as const)('opens the staff area for the %s role', async (role) => {
  const { user } = await renderApp({ role });

  await selectDrawerEntry(user, 'Staff area');

  expect(screen.getByRole('tab', { name: 'Prep' })).toBeOnTheScreen();
});
