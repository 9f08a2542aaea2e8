import type { Locator, Page } from '@playwright/test';

/** Screens under the current one stay in the page, so a plain `getByText` also matches them. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openStaffTab(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Open side menu');
  await pressButton(page.getByRole('navigation'), 'Staff area');
  await page.getByRole('tab', { name: 'Prep', exact: true }).waitFor();
  await openTab(page, name);
}

export async function addItemToCart(page: Page, itemName: string): Promise<void> {
  await openTab(page, 'Menu');
  await page.getByRole('searchbox', { name: 'Search the menu' }).fill(itemName);
  await page.getByRole('button', { name: `Add ${itemName} to cart` }).click();
}
