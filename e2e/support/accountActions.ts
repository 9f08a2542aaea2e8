import type { Page } from '@playwright/test';

import type { RegistrationRequest } from '@/services/generated';

import { openTab, pressButton } from './actions';
import { getTextbox } from './locators';
import logins from '../../dev/demo-data/logins.json';

export async function pressAccountButton(page: Page, name: string): Promise<void> {
  await openTab(page, 'Account');
  await pressButton(page, name);
}

export async function submitLogIn(page: Page, email = 'maya@westview.example'): Promise<void> {
  await pressAccountButton(page, 'Log in');
  await getTextbox(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
}

export async function submitRegistration(
  page: Page,
  registration: RegistrationRequest,
): Promise<void> {
  await pressAccountButton(page, 'Register');
  await getTextbox(page, 'First name').fill(registration.firstName);
  await getTextbox(page, 'Last name').fill(registration.lastName);
  await getTextbox(page, 'Email').fill(registration.email);
  await pressButton(page, 'Send code');
}

export async function enterSignInCode(page: Page, code = logins.signInCode): Promise<void> {
  await getTextbox(page, 'Sign-in code').pressSequentially(code);
}
