import type { Page } from '@playwright/test';

import type { OrderCreate } from '@/services/generated';

import { pressButton } from './actions';
import type { TestServer } from './TestServer';

const CONCURRENT_REQUEST_COUNT = 10;

/** The longest names and special request, and a 20-unit cart. */
export const LARGEST_ORDER = {
  firstName: 'Maximiliana Guadalupe Anastasia-Josefina',
  lastName: 'Featherstonehaugh-Wolfeschlegelsteinhaus',
  specialRequest:
    'Please cut every slice in half, pack the soup in its own bag, and leave the tomato out of the sandwich. It is for the chess club. Thank you!',
  items: { 'Pepperoni Slice': 10, 'Tomato Soup': 2, 'Turkey Club': 3, 'Apple Juice': 3, Milk: 2 },
};

export async function createLunchOrders(server: TestServer, orderCount: number): Promise<void> {
  const { id, priceCents } = await server.findItem('Pepperoni Slice');
  const request: OrderCreate = {
    firstName: 'Maya',
    lastName: 'Núñez',
    mealPeriod: 'lunch',
    paymentMethod: 'cash',
    lines: [{ menuItemId: id, unitPriceCents: priceCents, quantity: 1 }],
  };
  for (let offset = 0; offset < orderCount; offset += CONCURRENT_REQUEST_COUNT) {
    const length = Math.min(CONCURRENT_REQUEST_COUNT, orderCount - offset);
    await Promise.all(
      Array.from({ length }, () => server.callApi('guest', 'POST', '/orders', request)),
    );
  }
}

export async function selectPeriod(page: Page, label: string): Promise<void> {
  await page.getByRole('radio', { name: label }).click();
}

export async function typeOrderNumber(page: Page, orderNumber: number): Promise<void> {
  for (const digit of String(orderNumber)) await pressButton(page, digit);
}

export async function scanTicket(page: Page, code: string): Promise<void> {
  await pressButton(page, 'Scan ticket');
  await page.getByLabel('QR code text').fill(code);
  await page.keyboard.press('Enter');
}
