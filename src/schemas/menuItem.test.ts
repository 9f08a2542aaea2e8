import { pickChangedFields } from '@/lib/changes';

import { buildMenuItemFormValues, menuItemSchema } from './menuItem';
import { buildMenuItem } from '../../test/factories';

function parseForm(values: object) {
  return menuItemSchema.safeParse({ ...buildMenuItemFormValues(buildMenuItem()), ...values });
}

it.each([
  { priceCents: 0, calories: 0, dailyStock: 0, allergens: [] },
  { priceCents: 99_999, calories: null, dailyStock: null, allergens: null },
])('finds no change in the untouched form of an item with %j', (fields) => {
  const item = buildMenuItem(fields);

  expect(pickChangedFields(menuItemSchema.parse(buildMenuItemFormValues(item)), item)).toEqual({});
});

it('starts a new item with its allergens not listed', () => {
  expect(buildMenuItemFormValues().allergens).toBeNull();
});

it('converts the typed price to cents', () => {
  expect(parseForm({ price: '4,35' }).data?.priceCents).toBe(435);
});

it.each([
  ['name', '  ', 'Enter a name'],
  ['name', 'a'.repeat(81), 'Use 80 characters or fewer'],
  ['description', 'a'.repeat(501), 'Use 500 characters or fewer'],
  ['price', '', 'Enter a price like 3.50'],
  ['price', '3.675', 'Enter a price like 3.50'],
  ['price', '1000', 'Enter $999.99 or less'],
  ['dailyStock', '2.5', 'Enter a whole number up to 9999'],
  ['dailyStock', '10000', 'Enter a whole number up to 9999'],
  ['calories', '-1', 'Enter a whole number up to 5000'],
  ['categoryId', '', 'Choose a category'],
  ['mealPeriods', [], 'Choose at least one meal'],
])('rejects an invalid %s (case %#)', (field, value, message) => {
  expect(parseForm({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }]);
});
