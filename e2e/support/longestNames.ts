import { ALLERGENS, DIETARY_TAGS, MEAL_PERIODS } from '@/constants/labels';

import type { TestServer } from './TestServer';

const MAX_NAME_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 500;

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, `${text} `).trim();
}

export const LONGEST_ITEM_NAME = repeatToLength(
  'Extraordinarily Crispy Chicken Katsu Curry',
  MAX_NAME_LENGTH,
);
export const LONGEST_CATEGORY_NAME = repeatToLength(
  'International Entrees of the Day',
  MAX_NAME_LENGTH,
);

/** Gives Wednesday's special, its item and its category the longest text and highest price. */
export async function applyLongestNames(server: TestServer): Promise<void> {
  const item = await server.findItem('Chicken Katsu Curry');
  await server.callApi('manager', 'PATCH', `/staff/items/${item.id}`, {
    name: LONGEST_ITEM_NAME,
    description: repeatToLength(item.description, MAX_DESCRIPTION_LENGTH),
    priceCents: 99_999,
    mealPeriods: MEAL_PERIODS,
    allergens: ALLERGENS,
    dietaryTags: DIETARY_TAGS,
  });
  await server.callApi('manager', 'PATCH', `/staff/categories/${item.categoryId}`, {
    name: LONGEST_CATEGORY_NAME,
  });
  await server.callApi('manager', 'PUT', '/staff/specials/2027-01-11/3', {
    menuItemId: item.id,
    note: repeatToLength('With steamed rice and pickled vegetables', MAX_NAME_LENGTH),
  });
}
