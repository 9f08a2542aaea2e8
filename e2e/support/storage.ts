import type { Page } from '@playwright/test';

import type { TestServer } from './TestServer';

/** Stores a slice before the first load, as an earlier launch would have. */
export async function storeSlice(page: Page, key: string, state: object): Promise<void> {
  await page.addInitScript(
    (entry) => localStorage.setItem(entry.key, localStorage.getItem(entry.key) ?? entry.value),
    { key, value: JSON.stringify({ version: 1, state }) },
  );
}

/** `items` maps item names to quantities. */
export async function storeCart(
  page: Page,
  server: TestServer,
  items: Record<string, number> = { 'Pepperoni Slice': 2, 'Apple Juice': 1 },
): Promise<void> {
  const lines = [];
  for (const [name, quantity] of Object.entries(items)) {
    const { id, priceCents } = await server.findItem(name);
    lines.push({ menuItemId: id, name, unitPriceCents: priceCents, quantity });
  }
  await storeSlice(page, 'cart', { lines, preferredMealPeriod: null });
}

export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text);
}

export function waitForStoredMenu(page: Page): Promise<void> {
  return waitForStoredText(page, 'schoolName');
}
