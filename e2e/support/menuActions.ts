import type { Locator, Page } from '@playwright/test';

import { openTab, pressButton } from './actions';
import { expectSheet } from './assertions';
import { expect } from './fixtures';
import { getSheet } from './locators';

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search the menu' });
}

export function getAddButton(page: Page, itemName: string): Locator {
  return page.getByRole('button', { name: `Add ${itemName} to cart` });
}

export async function addItemToCart(page: Page, itemName: string): Promise<void> {
  await openTab(page, 'Menu');
  await getSearchField(page).fill(itemName);
  await getAddButton(page, itemName).click();
}

export async function selectDrawerEntry(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Open side menu');
  await pressButton(page.getByRole('navigation'), name);
  await expect(page.getByRole('navigation', { includeHidden: true })).not.toBeInViewport();
}

export async function openItemDetail(page: Page, itemName: string): Promise<Locator> {
  await openTab(page, 'Menu');
  await getSearchField(page).fill(itemName);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(itemName, { exact: true }) })
    .click();
  await expectSheet(page, itemName);
  return getSheet(page, itemName);
}

/** Selects the filter sheet's chips and switches named in `labels`, and leaves the sheet open. */
export async function selectFilters(page: Page, labels: string[]): Promise<void> {
  await openTab(page, 'Menu');
  await pressButton(page, /^Filters/);
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  for (const name of labels) {
    const options = { name, exact: true };
    const chip = sheet.getByRole('checkbox', options).or(sheet.getByRole('radio', options));
    await chip.or(sheet.getByRole('switch', options)).click();
  }
}

export async function applyFilters(page: Page, labels: string[]): Promise<void> {
  await selectFilters(page, labels);
  await pressButton(page, /^Show [\d,]+ items?$/);
}
