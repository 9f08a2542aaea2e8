import { buildMenuListRows, buildMenuSections, findTargetRowIndex } from './menuSections';
import { buildCategory, buildMenuItem } from '../../../test/factories';

const categories = ['Drinks', 'Soup', 'Pizza'].map((name) => buildCategory({ name }));
const pizza = buildMenuItem({ name: 'Pepperoni Slice' });
const milk = buildMenuItem({ name: 'Milk' });
const sections = buildMenuSections(categories, [pizza, milk]);

describe('buildMenuSections', () => {
  it('follows the order of the categories and omits empty ones', () => {
    expect(sections.map(({ category, items }) => [category.name, items])).toEqual([
      ['Drinks', [milk]],
      ['Pizza', [pizza]],
    ]);
  });
});

describe('buildMenuListRows', () => {
  it('puts a header before each section and a footer after the last', () => {
    expect(buildMenuListRows(sections).map(({ type }) => type)).toEqual([
      'header',
      'item',
      'header',
      'item',
      'footer',
    ]);
  });

  it('has no footer without sections', () => {
    expect(buildMenuListRows([])).toEqual([]);
  });
});

describe('findTargetRowIndex', () => {
  it.each([
    ['the top', {}, 0],
    ['a category', { categoryId: pizza.categoryId }, 2],
    ['an item', { menuItemId: pizza.id }, 3],
    ['a deleted item', { menuItemId: 'deleted' }, 0],
  ])('finds the row for %s', (_description, target, expectedIndex) => {
    expect(findTargetRowIndex(buildMenuListRows(sections), target)).toBe(expectedIndex);
  });
});
