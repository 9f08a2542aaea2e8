import type { Locator, Page } from '@playwright/test';

import { openTab, pressButton } from './actions';
import { expect } from './fixtures';

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search the menu' });
}

export function getAddButton(page: Page, itemName: string): Locator {
  return page.getByRole('button', { name: `Add ${itemName} to cart` });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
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
  const sheet = page.getByRole('dialog', { name: itemName });
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  return sheet;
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

export async function waitForStoredMenu(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Object.values(localStorage).some((json) => json.includes('"schoolName"')),
  );
}
