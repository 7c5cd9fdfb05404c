import type {Page} from '@playwright/test';
import {BIOMETRIC_PROMPT_MESSAGE} from '../../../dev/preview/adapters/credentialStore';
import {getButton, getTab, openTab} from '../../pages/app';
import {getBiometricSwitch, getRow} from '../../pages/settings';
import {signIn, submitSignInForm} from '../../pages/signIn';
import {setDeviceSetting} from '../../support/device';
import {expect, test} from '../../support/fixtures';

async function enrollBiometrics(page: Page) {
  await page.goto('/');
  await setDeviceSetting(page, 'biometrics', 'passing');
}

async function enableBiometricUnlock(page: Page) {
  await openTab(page, 'Settings');
  await getBiometricSwitch(page).click();
  await expect(getBiometricSwitch(page)).toBeChecked();
}

test('a passed biometric check opens the Dashboard without a password', async ({
  page,
  staff,
}) => {
  await enrollBiometrics(page);
  await signIn(page, staff);
  await enableBiometricUnlock(page);

  const prompt = page.waitForEvent(
    'console',
    message => message.text() === BIOMETRIC_PROMPT_MESSAGE,
  );
  await page.reload();
  await prompt;

  await expect(getButton(page, 'Add entry')).toBeVisible();
});

test('a failed biometric check falls back to the password', async ({
  page,
  staff,
}) => {
  await enrollBiometrics(page);
  await signIn(page, staff);
  await enableBiometricUnlock(page);

  await setDeviceSetting(page, 'biometrics', 'failing');
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getTab(page, 'Dashboard')).toBeHidden();

  await submitSignInForm(page, staff);
  await expect(getTab(page, 'Dashboard')).toBeVisible();
});

test('after biometrics are removed, the user can stay signed in without the lock', async ({
  page,
  staff,
}) => {
  await enrollBiometrics(page);
  await signIn(page, staff);
  await enableBiometricUnlock(page);
  await setDeviceSetting(page, 'biometrics', 'not_enrolled');
  await page.reload();
  await submitSignInForm(page, staff);

  await getButton(page, 'Turn off the lock').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(getButton(page, 'Add entry')).toBeVisible();
});

test('biometric unlock is not offered without Remember me', async ({
  page,
  staff,
}) => {
  await enrollBiometrics(page);
  await signIn(page, staff, {rememberMe: false});

  await openTab(page, 'Settings');

  await expect(getRow(page, 'Passkeys')).toBeVisible();
  await expect(getBiometricSwitch(page)).toBeHidden();
});

test('biometric unlock is not offered without enrolled biometrics', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);

  await openTab(page, 'Settings');

  await expect(getRow(page, 'Passkeys')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();
});
