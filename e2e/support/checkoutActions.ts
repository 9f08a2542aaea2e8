import type { Locator, Page } from '@playwright/test';

import { openTab, pressButton } from './actions';
import { expectTicket } from './assertions';
import { expect } from './fixtures';
import { getRadio, getTextbox } from './locators';
import type { TestServer } from './TestServer';
import school from '../../dev/demo-data/school.json';

export async function fillGuestForm(
  page: Page,
  firstName = 'Maya',
  lastName = 'Núñez',
): Promise<void> {
  await openTab(page, 'Order');
  await getTextbox(page, 'First name').fill(firstName);
  await getTextbox(page, 'Last name').fill(lastName);
  await getRadio(page, 'Student ID').click();
  await page.getByRole('checkbox', { name: "I'm a student at Westview High" }).click();
}

export async function fillUserForm(page: Page): Promise<void> {
  await openTab(page, 'Order');
  await expect(getTextbox(page, 'First name')).toHaveValue('Maya');
  await getRadio(page, 'Student ID').click();
}

export function getSendButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Send order/ });
}

export function getCartButton(page: Page, contents: string): Locator {
  return page.getByRole('button', { name: `Cart, ${contents}`, exact: true });
}

export async function openTicket(page: Page, orderNumber: number): Promise<void> {
  await openTab(page, 'Account');
  await pressButton(page, new RegExp(`#${orderNumber} · `));
  await expectTicket(page, orderNumber);
}

/** Gives each lunch slot room for one order, and takes the earliest. */
export async function fillFirstLunchSlot(server: TestServer, slotMinutes = 5): Promise<void> {
  const { period, ...window } = school.windows.find((entry) => entry.period === 'lunch')!;
  const update = { ...window, slotMinutes, slotCapacity: 1 };
  await server.callApi('manager', 'PUT', `/staff/windows/${period}`, update);
  await server.createOrder();
}
