import type {Locator, Page} from '@playwright/test';
import {getButton} from './app';
import {getField, getRow, openSettingsRow} from './settings';

export function getUserRow(page: Page, {email}: {email: string}): Locator {
  return getRow(page, email);
}

export function getRoleRadio(page: Page, role: 'Staff' | 'Admin'): Locator {
  return page.getByRole('radio', {name: new RegExp(`^${role}`)});
}

export async function openUser(
  page: Page,
  user: {email: string},
): Promise<void> {
  await openSettingsRow(page, 'Users');
  await getUserRow(page, user).click();
}

/** Fills in and submits the invitation form, starting on any tab. */
export async function submitInvitation(
  page: Page,
  {name, email}: {name: string; email: string},
): Promise<void> {
  await openSettingsRow(page, 'Users');
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send invitation').click();
}

/** Starts the app and submits the form that "I have an invitation code" opens. */
export async function acceptInvitation(
  page: Page,
  {email, code, password}: {email: string; code: string; password: string},
): Promise<void> {
  await page.goto('/');
  await getButton(page, 'I have an invitation code').click();
  await getField(page, 'Code').fill(code);
  await getField(page, 'Email').fill(email);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Set password and sign in').click();
}
