import type { Locator, Page } from '@playwright/test';

import type { MenuItemUpdate, Order, StaffOrderList } from '@/services/generated';

import { getVisibleText, openTab, pressButton } from './actions';
import { expect } from './fixtures';
import type { TestServer } from './TestServer';
import school from '../../dev/demo-data/school.json';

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

export async function fillGuestForm(
  page: Page,
  firstName = 'Maya',
  lastName = 'Núñez',
): Promise<void> {
  await openTab(page, 'Order');
  await page.getByRole('textbox', { name: 'First name' }).fill(firstName);
  await page.getByRole('textbox', { name: 'Last name' }).fill(lastName);
  await getRadio(page, 'Student ID').click();
  await page.getByRole('checkbox', { name: "I'm a student at Westview High" }).click();
}

export async function fillUserForm(page: Page): Promise<void> {
  await openTab(page, 'Order');
  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Maya');
  await getRadio(page, 'Student ID').click();
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function getSendButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Send order/ });
}

export function getCartButton(page: Page, contents: string): Locator {
  return page.getByRole('button', { name: `Cart, ${contents}`, exact: true });
}

export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

export async function expectSheet(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('dialog', { name: title })).toBeInViewport({ ratio: 0.99 });
}

export async function expectTicket(page: Page, orderNumber: number): Promise<void> {
  const name = `Order number ${orderNumber}`;
  await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

export async function openTicket(page: Page, orderNumber: number): Promise<void> {
  await openTab(page, 'Account');
  await pressButton(page, new RegExp(`#${orderNumber} · `));
  await expectTicket(page, orderNumber);
}

export async function listKitchenOrders(server: TestServer): Promise<Order[]> {
  return (await server.callApi<StaffOrderList>('staff', 'GET', '/staff/orders')).orders;
}

export async function updateItem(
  server: TestServer,
  name: string,
  update: MenuItemUpdate,
): Promise<void> {
  const { id } = await server.findItem(name);
  await server.callApi('manager', 'PATCH', `/staff/items/${id}`, update);
}

/** Gives each lunch slot room for one order, and takes the earliest. */
export async function fillFirstLunchSlot(server: TestServer, slotMinutes = 5): Promise<void> {
  const { period, ...window } = school.windows.find((entry) => entry.period === 'lunch')!;
  const update = { ...window, slotMinutes, slotCapacity: 1 };
  await server.callApi('manager', 'PUT', `/staff/windows/${period}`, update);
  await server.createOrder();
}
