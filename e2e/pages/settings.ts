import {expect, type Locator, type Page} from '@playwright/test';
import {getButton, openTab} from './app';

/** A row's accessible name is its title, followed by its subtitle and value. */
export function getRow(page: Page, title: string): Locator {
  return page
    .getByRole('button')
    .filter({has: page.getByText(title, {exact: true})});
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', {name: label, exact: true});
}

export async function openSettingsRow(
  page: Page,
  title: string,
): Promise<void> {
  await openTab(page, 'Settings');
  await getRow(page, title).click();
}

export async function openProfile(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, / · (Admin|Staff)/).click();
}

export function goBack(page: Page): Promise<void> {
  return getButton(page, 'Back').click();
}

export function pressSheetButton(page: Page, name: string): Promise<void> {
  return page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

/** Presses a sheet's button and waits until the sheet has closed. */
export async function completeSheet(
  page: Page,
  buttonName: string,
): Promise<void> {
  await pressSheetButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function signOut(page: Page): Promise<void> {
  await openSettingsRow(page, 'Sign out');
  await completeSheet(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

export function getBiometricSwitch(page: Page): Locator {
  return page.getByRole('switch', {name: 'Unlock with Face ID'});
}

export async function submitPasswordChange(
  page: Page,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await openSettingsRow(page, 'Change password');
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill(newPassword);
  await getButton(page, 'Save password').click();
}

/** Starts on the Passkeys screen. */
export async function submitPasskeyForm(
  page: Page,
  password: string,
): Promise<void> {
  await getButton(page, 'Add a passkey').click();
  await getField(page, 'Current password').fill(password);
  await getButton(page, 'Continue').click();
}

/** Requires a virtual authenticator. Leaves the Passkeys screen open. */
export async function addPasskey(page: Page, password: string): Promise<void> {
  await openSettingsRow(page, 'Passkeys');
  await submitPasskeyForm(page, password);
  await expect(getButton(page, /^Remove the passkey/)).toBeVisible();
}
