import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openStaffTab, openTab, pressButton } from './actions';
import { getSheet } from './locators';

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

const PHOTO_PATH = 'assets/icon.png';

export async function openEditorSection(page: Page, section: string): Promise<void> {
  await openStaffTab(page, 'Menu');
  await openTab(page, section);
}

export async function openManageScreen(page: Page, linkName: RegExp): Promise<void> {
  await openStaffTab(page, 'Manage');
  await pressButton(page, linkName);
}

/** Presses an item in the editor's list or in the special's item picker. */
export async function selectEditorItem(page: Page, itemName: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search items' }).fill(itemName);
  await page.getByRole('button', { name: itemName }).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: ChosenFile,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function chooseMenuFile(page: Page, csvLines: string[]): Promise<void> {
  const buffer = Buffer.from(csvLines.join('\n'));
  await chooseFile(page, 'Choose a file', {
    name: 'spring-menu.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

export async function choosePhoto(page: Page, file: ChosenFile = PHOTO_PATH): Promise<void> {
  await pressButton(page, /^(Add a|Change) photo$/);
  await chooseFile(page, 'Choose from your photos', file);
}

export const INVALID_PHOTO = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('text'),
};

export async function pickTime(page: Page, label: string, timeOfDay: string): Promise<void> {
  await page.getByRole('button', { name: `${label},` }).click();
  await getSheet(page, label).getByLabel(label).fill(timeOfDay);
  await pressButton(page, 'Set time');
}

/** Presses a day of January 2027 on the calendar. */
export async function pressCalendarDay(page: Page, dayOfMonth: number): Promise<void> {
  await page.getByRole('dialog').getByText(`${dayOfMonth}`, { exact: true }).click();
}

export async function downloadFile(
  page: Page,
  buttonName: string | RegExp,
): Promise<{ name: string; buffer: Buffer }> {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
