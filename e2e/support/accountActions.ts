import type { Locator, Page } from '@playwright/test';

import type { RegistrationRequest } from '@/services/generated';

import { openTab, pressButton } from './actions';
import logins from '../../dev/demo-data/logins.json';

function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressAccountButton(page: Page, name: string): Promise<void> {
  await openTab(page, 'Account');
  await pressButton(page, name);
}

export async function submitLogIn(page: Page, email = 'maya@westview.example'): Promise<void> {
  await pressAccountButton(page, 'Log in');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
}

export async function submitRegistration(
  page: Page,
  registration: RegistrationRequest,
): Promise<void> {
  await pressAccountButton(page, 'Register');
  await getField(page, 'First name').fill(registration.firstName);
  await getField(page, 'Last name').fill(registration.lastName);
  await getField(page, 'Email').fill(registration.email);
  await pressButton(page, 'Send code');
}

export async function enterSignInCode(page: Page, code = logins.signInCode): Promise<void> {
  await getField(page, 'Sign-in code').pressSequentially(code);
}
