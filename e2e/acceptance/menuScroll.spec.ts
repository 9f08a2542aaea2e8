import type { Page } from '@playwright/test';

import type { Category } from '@/services/generated';

import { openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { extendMenu } from '../support/largeMenu';
import { getHeading, getRadio } from '../support/locators';
import {
  applyFilters,
  getAddButton,
  getSearchField,
  selectDrawerEntry,
} from '../support/menuActions';

const MAX_HEADER_DISTANCE = 12;

async function measureHeaderDistance(page: Page, categoryName: string) {
  const chipBox = (await getRadio(page, categoryName).boundingBox())!;
  const headerBox = await getHeading(page, categoryName).boundingBox();
  return Math.abs((headerBox?.y ?? Infinity) - (chipBox.y + chipBox.height));
}

/** The section's header is directly below the chips, and its chip is selected and in view. */
async function expectScrolledTo(page: Page, categoryName: string) {
  await expect(getRadio(page, categoryName)).toBeChecked();
  await expect(getRadio(page, categoryName)).toBeInViewport({ ratio: 0.9 });
  await expect
    .poll(() => measureHeaderDistance(page, categoryName))
    .toBeLessThan(MAX_HEADER_DISTANCE);
}

test('acceptance check 2: side menu', async ({ page, openApp }) => {
  await openApp();

  await selectDrawerEntry(page, 'Soup');

  await expect(page.getByRole('tab', { name: 'Menu', selected: true })).toBeVisible();
  await expectScrolledTo(page, 'Soup');
});

test('the Menu entry of the side menu scrolls to the top', async ({ page, openApp }) => {
  await openApp();
  await selectDrawerEntry(page, 'Pizza');

  await selectDrawerEntry(page, 'Menu');

  await expectScrolledTo(page, 'Daily Entree');
});

test('a last category with one item scrolls to the top', async ({ page, server, openApp }) => {
  const { id } = await server.callApi<Category>('manager', 'POST', '/staff/categories', {
    name: 'Dessert',
  });
  await server.callApi('manager', 'POST', '/staff/items', {
    categoryId: id,
    name: 'Cookie',
    priceCents: 100,
    mealPeriods: ['lunch'],
  });
  await openApp();

  await selectDrawerEntry(page, 'Dessert');

  await expectScrolledTo(page, 'Dessert');
});

test('the side menu clears a search and a filter that hide its target', async ({
  page,
  openApp,
}) => {
  await openApp();
  await applyFilters(page, ['Vegan']);
  await getSearchField(page).fill('juice');

  await selectDrawerEntry(page, 'Pizza');

  await expectScrolledTo(page, 'Pizza');
});

test('the side menu keeps a filter that shows its target', async ({ page, openApp }) => {
  await openApp();
  await applyFilters(page, ['Milk', 'Hide what I avoid']);

  await selectDrawerEntry(page, 'Soup');

  await expectScrolledTo(page, 'Soup');
  await expect(getAddButton(page, 'Tomato Soup')).toHaveCount(0);
});

test('a special opens its item while a filter hides it', async ({ page, openApp }) => {
  await openApp();
  await applyFilters(page, ['Vegan']);
  await openTab(page, 'Home');

  await pressButton(page, 'Tuesday: Street Tacos');

  await expect(page.getByRole('dialog', { name: 'Street Tacos' })).toBeVisible();
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 20, y: 20 } });
  await expect(getAddButton(page, 'Street Tacos')).toBeInViewport();
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`a chip scrolls to its section with reducedMotion "${reducedMotion}"`, async ({
    page,
    openApp,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp();
    await openTab(page, 'Menu');

    for (const categoryName of ['Pizza', 'Drinks', 'Salad', 'Breakfast']) {
      await getRadio(page, categoryName).click();
      await expectScrolledTo(page, categoryName);
    }
  });
}

test('the selected chip follows the scroll', async ({ page, openApp }) => {
  await openApp();
  await selectDrawerEntry(page, 'Soup');
  await getHeading(page, 'Soup').hover();

  await page.mouse.wheel(0, 700);

  await expect(getRadio(page, 'Salad')).toBeChecked();
});

test('the side menu reaches sections in both directions among 1,000 items', async ({
  page,
  server,
  openApp,
}) => {
  await extendMenu(server, 1000);
  await openApp();
  // Allergen flags give the rows different heights.
  await applyFilters(page, ['Milk', 'Eggs', 'Wheat']);

  for (const categoryName of ['Pizza', 'Drinks', 'Soup']) {
    await selectDrawerEntry(page, categoryName);
    await expectScrolledTo(page, categoryName);
  }
});
