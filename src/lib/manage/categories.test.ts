import { countCategoryItems, findItemWithCategory, moveCategory } from './categories';
import { buildCategory, buildMenuItem } from '../../../test/factories';

const pizza = buildCategory({ name: 'Pizza' });
const soup = buildCategory({ name: 'Soup' });
const drinks = buildCategory({ name: 'Drinks' });
const milk = buildMenuItem({ name: 'Milk' });
const menu = { categories: [pizza, soup, drinks], items: [milk], windows: [] };

it('moves a category down', () => {
  expect(moveCategory(menu.categories, 0, 1)).toEqual([soup, pizza, drinks]);
});

it('moves a category up', () => {
  expect(moveCategory(menu.categories, 2, 1)).toEqual([pizza, drinks, soup]);
});

it('counts the items of each category', () => {
  expect(menu.categories.map(({ id }) => countCategoryItems(menu, id))).toEqual([0, 0, 1]);
});

it('finds an item with its category', () => {
  expect(findItemWithCategory(menu, milk.id)).toEqual({ item: milk, category: drinks });
});

it('finds nothing for a deleted item', () => {
  expect(findItemWithCategory(menu, 'deleted')).toBeUndefined();
});
