import {expect, type Page} from '@playwright/test';
import type {PasswordLogin} from '../../src/types/api.generated';
import {getButton, getTab} from './app';

interface SignInOptions {
  rememberMe?: boolean;
}

/** Fills in and submits the Sign-in screen, which must be open. */
export async function submitSignInForm(
  page: Page,
  {email, password}: PasswordLogin,
  {rememberMe = true}: SignInOptions = {},
): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('switch', {name: 'Remember me'}).setChecked(rememberMe);
  await getButton(page, 'Sign in').click();
}

/** Starts the app, signs in and waits for the tabs. */
export async function signIn(
  page: Page,
  login: PasswordLogin,
  options?: SignInOptions,
): Promise<void> {
  await page.goto('/');
  await submitSignInForm(page, login, options);
  await expect(getTab(page, 'Dashboard')).toBeVisible();
}
