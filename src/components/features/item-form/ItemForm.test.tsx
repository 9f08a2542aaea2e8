import { screen } from '@testing-library/react-native';

import { buildCategory } from '../../../../test/factories';
import { fillField, pressButton, pressControl } from '../../../../test/formActions';
import {
  CREATE_ITEM_ROUTE,
  fillNewItemForm,
  openExistingItemForm,
  UPDATE_ITEM_ROUTE,
} from '../../../../test/itemForm';
import { buildSpecial } from '../../../../test/managerFactories';

it('creates an item from every field', async () => {
  const { server } = await fillNewItemForm();
  await pressButton('Change illustration');
  await pressControl('radio', 'Smoothie');
  await fillField('Portions a day', '20');
  await pressControl('checkbox', 'Breakfast');
  await pressControl('checkbox', 'None of these');
  await pressControl('checkbox', 'Vegan');
  await fillField('Description (optional)', 'Squeezed this morning');
  await fillField('Calories (optional)', '90');
  await pressControl('switch', 'In stock');
  await pressControl('switch', 'Show on the menu');
  await pressControl('switch', 'Only as a special');

  await pressButton('Save item');

  expect(server.listRequests(CREATE_ITEM_ROUTE)[0].body).toEqual({
    name: 'Lemonade',
    priceCents: 435,
    categoryId: buildCategory({ name: 'Drinks' }).id,
    illustration: 'smoothie',
    dailyStock: 20,
    mealPeriods: ['snack', 'lunch'],
    allergens: [],
    dietaryTags: ['vegan'],
    description: 'Squeezed this morning',
    calories: 90,
    soldOut: true,
    active: false,
    specialOnly: true,
  });
});

it('selects a category that is created from the form', async () => {
  const { server } = await openExistingItemForm();
  const desserts = buildCategory({ name: 'Desserts' });
  server.stubRoute('POST /staff/categories', () => {
    server.categories.push(desserts);
    return { status: 201, body: desserts };
  });

  await pressButton('Category, Drinks');
  await pressButton('New category');
  await fillField('Name', 'Desserts');
  await pressButton('Save category');

  expect(screen.getByRole('button', { name: 'Category, Desserts' })).toBeOnTheScreen();
});

it("does not undo the kitchen's sold-out switch", async () => {
  const { server } = await openExistingItemForm();
  server.findItem('Milk').soldOut = true;
  await server.emitEvent('menu');

  await fillField('Price', '1.15');
  await pressButton('Save changes');

  expect(server.listRequests(UPDATE_ITEM_ROUTE)[0].body).toEqual({ priceCents: 115 });
});

it('returns to a list that shows the change', async () => {
  await openExistingItemForm();

  await fillField('Price', '$8.95');
  await pressButton('Save changes');

  expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(/8\.95/);
});

it('saves allergens as not listed when the last one is deselected', async () => {
  const { server } = await openExistingItemForm({ allergens: ['milk'] });

  await pressControl('checkbox', 'Milk');
  await pressButton('Save changes');

  expect(server.findItem('Milk').allergens).toBeNull();
});

it('sends nothing while the price is invalid', async () => {
  const { server } = await openExistingItemForm();

  await fillField('Price', '3.675');
  await pressButton('Save changes');

  expect(screen.getByText('Enter a price like 3.50')).toBeOnTheScreen();
  expect(server.listRequests(UPDATE_ITEM_ROUTE)).toEqual([]);
});

it.each([
  [409, 'duplicate_name', 'This category already has an item with that name'],
  [503, 'database_unavailable', /The cafeteria system is busy/],
] as const)('keeps the typed text after %i %s', async (status, code, expectedMessage) => {
  const { server } = await openExistingItemForm();
  server.stubError(UPDATE_ITEM_ROUTE, status, { code });

  await fillField('Name', 'Oat Milk');
  await pressButton('Save changes');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat Milk');
});

describe('going back', () => {
  it('leaves an unchanged form at once', async () => {
    await openExistingItemForm();

    await pressButton('Back');

    expect(screen.queryByText('Edit item')).not.toBeOnTheScreen();
  });

  it('keeps the changes after "Keep editing"', async () => {
    await openExistingItemForm();
    await fillField('Name', 'Oat Milk');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat Milk');
  });

  it('leaves after "Discard changes"', async () => {
    await openExistingItemForm();
    await fillField('Name', 'Oat Milk');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.getByRole('switch', { name: 'Milk in stock' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('names the specials that go with the item', async () => {
    const { server } = await openExistingItemForm();
    server.stubResponse('GET /staff/items/{id}/specials', {
      specials: [buildSpecial({ weekday: 5 })],
    });

    await pressButton('Delete item');

    expect(screen.getByText(/Its special on Jan 15 goes too/)).toBeOnTheScreen();
  });

  it('returns to the list without asking about unsaved changes', async () => {
    const { server } = await openExistingItemForm();
    server.stubRoute('DELETE /staff/items/{id}', () => {
      server.items = [];
      return { status: 204 };
    });
    await fillField('Name', 'Oat Milk');

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(screen.getByText('No items yet')).toBeOnTheScreen();
  });

  it('treats an item that is already gone as deleted', async () => {
    const { server } = await openExistingItemForm();
    server.stubError('DELETE /staff/items/{id}', 404, { code: 'not_found' });

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(screen.getByText('Item deleted')).toBeOnTheScreen();
  });
});
