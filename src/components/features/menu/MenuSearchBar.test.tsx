import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../test/formActions';
import { listRenderedItemNames, searchMenu } from '../../../../test/menuActions';
import { renderApp } from '../../../../test/renderApp';

it('finds an item by its description, ignoring case and accents', async () => {
  await renderApp({ route: 'Menu' });

  await searchMenu('TAHÍNI');

  expect(listRenderedItemNames()).toEqual(['Falafel Pita']);
});

it('leads back to the full menu when nothing matches', async () => {
  await renderApp({ route: 'Menu' });
  await searchMenu('lobster');

  await pressButton('Show the full menu');

  expect(await screen.findByRole('heading', { name: 'Daily Entree' })).toBeOnTheScreen();
});

it('combines a meal period with a dietary tag', async () => {
  await renderApp({ route: 'Menu' });

  await pressButton('Filters');
  await pressControl('radio', 'Snack');
  await pressControl('checkbox', 'Halal');
  await pressButton('Show 1 item');

  expect(listRenderedItemNames()).toEqual(['Carrots & Hummus']);
  expect(screen.getByRole('button', { name: 'Filters, 2 on' })).toBeOnTheScreen();
});

it('hides items with an avoided allergen and items without a list', async () => {
  await renderApp({ route: 'Menu' });
  await searchMenu('soup');

  await pressButton('Filters');
  await pressControl('checkbox', 'Milk');
  await pressControl('switch', 'Hide what I avoid');
  await pressButton(/^Show \d/);

  expect(listRenderedItemNames()).toEqual(['Chicken Noodle Soup', 'Three-Bean Chili']);
});

it('keeps the search when the filters are reset', async () => {
  await renderApp({ route: 'Menu' });
  await searchMenu('pizza');
  await pressButton('Filters');
  await pressControl('checkbox', 'Vegan');

  await pressButton('Reset');

  expect(screen.getByRole('button', { name: 'Show 4 items' })).toBeOnTheScreen();
});
