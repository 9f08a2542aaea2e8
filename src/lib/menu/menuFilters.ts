import { filterBySearch } from '@/lib/search';
import type { Allergen, DietaryTag, MealPeriod, Menu, MenuItem } from '@/services/generated';

import { mayContainAvoidedAllergen } from './allergens';
import { includesTarget, type MenuTarget } from './menuSections';

export type MenuFilters = {
  searchText: string;
  mealPeriod: MealPeriod | null;
  /** An item must have every one of these. */
  dietaryTags: DietaryTag[];
  hidesAvoidedAllergens: boolean;
};

export const EMPTY_MENU_FILTERS: MenuFilters = {
  searchText: '',
  mealPeriod: null,
  dietaryTags: [],
  hidesAvoidedAllergens: false,
};

/** Counts the choices made in the filter sheet, which do not include `searchText`. */
export function countActiveFilters(filters: MenuFilters): number {
  const periodFilterCount = filters.mealPeriod === null ? 0 : 1;
  const allergenFilterCount = filters.hidesAvoidedAllergens ? 1 : 0;
  return periodFilterCount + allergenFilterCount + filters.dietaryTags.length;
}

/** A vegan item is also vegetarian, whether or not the manager set both tags. */
function hasDietaryTag({ dietaryTags }: MenuItem, tag: DietaryTag): boolean {
  return dietaryTags.includes(tag) || (tag === 'vegetarian' && dietaryTags.includes('vegan'));
}

/** The search includes the category's name, so that "pizza" finds a Pepperoni Slice. */
export function filterMenuItems(
  { items, categories }: Menu,
  { searchText, mealPeriod, dietaryTags, hidesAvoidedAllergens }: MenuFilters,
  avoidedAllergens: Allergen[],
): MenuItem[] {
  const filteredItems = items
    .filter((item) => mealPeriod === null || item.mealPeriods.includes(mealPeriod))
    .filter((item) => dietaryTags.every((tag) => hasDietaryTag(item, tag)))
    .filter((item) => !hidesAvoidedAllergens || !mayContainAvoidedAllergen(item, avoidedAllergens));
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  return filterBySearch(filteredItems, searchText, (item) =>
    [item.name, item.description, categoryNames.get(item.categoryId)].join(' '),
  );
}

/** Clears the search, and clears the other `filters` only if they would hide `target`. */
export function relaxFiltersForTarget(
  menu: Menu,
  filters: MenuFilters,
  avoidedAllergens: Allergen[],
  target: MenuTarget,
): MenuFilters {
  const filtersWithoutSearch = { ...filters, searchText: '' };
  const filteredItems = filterMenuItems(menu, filtersWithoutSearch, avoidedAllergens);
  return includesTarget(filteredItems, target) ? filtersWithoutSearch : EMPTY_MENU_FILTERS;
}
