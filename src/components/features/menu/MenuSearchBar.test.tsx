import { screen } from '@testing-library/react-native';

import { listRenderedItemNames, searchMenu } from '../../../../test/menuActions';
import { renderApp } from '../../../../test/renderApp';

it('finds an item by its description, ignoring case and accents', async () => {
  await renderApp({ route: 'Menu' });

  await searchMenu('TAHÍNI');

  expect(listRenderedItemNames()).toEqual(['Falafel Pita']);
});

it('leads back to the full menu when nothing matches', async () => {
  const { user } = await renderApp({ route: 'Menu' });
  await searchMenu('lobster');

  await user.press(screen.getByRole('button', { name: 'Show the full menu' }));

  expect(await screen.findByRole('heading', { name: 'Daily Entree' })).toBeOnTheScreen();
});

it('combines a meal period with a dietary tag', async () => {
  const { user } = await renderApp({ route: 'Menu' });

  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(screen.getByRole('radio', { name: 'Snack' }));
  await user.press(screen.getByRole('checkbox', { name: 'Halal' }));
  await user.press(screen.getByRole('button', { name: 'Show 1 item' }));

  expect(listRenderedItemNames()).toEqual(['Carrots & Hummus']);
  expect(screen.getByRole('button', { name: 'Filters, 2 on' })).toBeOnTheScreen();
});

it('hides items with an avoided allergen and items without a list', async () => {
  const { user } = await renderApp({ route: 'Menu' });
  await searchMenu('soup');

  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(screen.getByRole('checkbox', { name: 'Milk' }));
  await user.press(screen.getByRole('switch', { name: 'Hide what I avoid' }));
  await user.press(screen.getByRole('button', { name: /^Show \d/ }));

  expect(listRenderedItemNames()).toEqual(['Chicken Noodle Soup', 'Three-Bean Chili']);
});

it('keeps the search when the filters are reset', async () => {
  const { user } = await renderApp({ route: 'Menu' });
  await searchMenu('pizza');
  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(screen.getByRole('checkbox', { name: 'Vegan' }));

  await user.press(screen.getByRole('button', { name: 'Reset' }));

  expect(screen.getByRole('button', { name: 'Show 4 items' })).toBeOnTheScreen();
});
