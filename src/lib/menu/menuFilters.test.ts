import type { Allergen } from '@/services/generated';

import {
  countActiveFilters,
  EMPTY_MENU_FILTERS,
  filterMenuItems,
  relaxFiltersForTarget,
  type MenuFilters,
} from './menuFilters';
import { buildMenu, buildMenuItem } from '../../../test/factories';

const bagel = buildMenuItem({
  name: 'Bagel',
  mealPeriods: ['breakfast'],
  dietaryTags: ['vegetarian'],
  allergens: ['wheat'],
});
const falafel = buildMenuItem({
  name: 'Falafel',
  description: 'With jalapeño sauce',
  dietaryTags: ['vegan', 'halal'],
  allergens: [],
});
const soup = buildMenuItem({ name: 'Soup', categoryId: 'soups', allergens: null });
const menu = buildMenu({ items: [bagel, falafel, soup] });

describe('filterMenuItems', () => {
  function applyFilters(filters: Partial<MenuFilters>, avoidedAllergens: Allergen[] = []) {
    return filterMenuItems(menu, { ...EMPTY_MENU_FILTERS, ...filters }, avoidedAllergens);
  }

  it('searches the name and the description', () => {
    expect(applyFilters({ searchText: 'falafel jalapeno' })).toEqual([falafel]);
  });

  it("searches the category's name", () => {
    expect(applyFilters({ searchText: 'pizza' })).toEqual([bagel, falafel]);
  });

  it('keeps the items of one meal period', () => {
    expect(applyFilters({ mealPeriod: 'breakfast' })).toEqual([bagel]);
  });

  it('counts a vegan item as vegetarian', () => {
    expect(applyFilters({ dietaryTags: ['vegetarian'] })).toEqual([bagel, falafel]);
  });

  it('requires every selected dietary tag', () => {
    expect(applyFilters({ dietaryTags: ['vegetarian', 'halal'] })).toEqual([falafel]);
  });

  it('hides items that contain an avoided allergen or have no list', () => {
    expect(applyFilters({ hidesAvoidedAllergens: true }, ['wheat'])).toEqual([falafel]);
  });

  it('keeps items with avoided allergens unless asked to hide them', () => {
    expect(applyFilters({}, ['wheat'])).toEqual(menu.items);
  });
});

describe('countActiveFilters', () => {
  it('counts each choice except the search', () => {
    const filters: MenuFilters = {
      searchText: 'soup',
      mealPeriod: 'lunch',
      dietaryTags: ['vegan', 'halal'],
      hidesAvoidedAllergens: true,
    };

    expect(countActiveFilters(filters)).toBe(4);
  });
});

describe('relaxFiltersForTarget', () => {
  const filters: MenuFilters = { ...EMPTY_MENU_FILTERS, searchText: 'x', dietaryTags: ['vegan'] };

  it.each([
    ['the top', {}],
    ['a category that they allow', { categoryId: falafel.categoryId }],
    ['an item that they allow', { menuItemId: falafel.id }],
  ])('keeps the filters but not the search for %s', (_description, target) => {
    expect(relaxFiltersForTarget(menu, filters, [], target)).toEqual({
      ...filters,
      searchText: '',
    });
  });

  it.each([
    ['category', { categoryId: soup.categoryId }],
    ['item', { menuItemId: bagel.id }],
  ])('clears filters that hide the target %s', (_description, target) => {
    expect(relaxFiltersForTarget(menu, filters, [], target)).toEqual(EMPTY_MENU_FILTERS);
  });
});
