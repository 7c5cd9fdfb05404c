import {DEMO_USERS} from '../../dev/demo/users';
import {getButton, getScreenText, openTab} from '../pages/app';
import {
  completeSheet,
  getBiometricSwitch,
  getField,
  getRow,
  goBack,
  openProfile,
  openSettingsRow,
  submitPasswordChange,
} from '../pages/settings';
import {signIn, submitSignInForm} from '../pages/signIn';
import {startTransaction} from '../pages/transactionForm';
import {addVirtualAuthenticator, setDeviceSetting} from '../support/device';
import {setOffline} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('settings of an admin', async ({page}) => {
  await page.goto('/');
  await setDeviceSetting(page, 'biometrics', 'passing');
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Settings');
  await getBiometricSwitch(page).click();
  await expect(getRow(page, 'Users')).toContainText('deletion request');
  await captureScreen(page, 'settings/admin');

  await getScreenText(page, /^Ledgerline \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/scrolled');

  await getRow(page, 'Appearance').click();
  await captureScreen(page, 'settings/appearance');
});

test('settings of a staff member', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/staff');

  await getRow(page, 'Request account deletion').click();
  await captureScreen(page, 'settings/request-deletion');

  await completeSheet(page, 'Cancel');
  await getRow(page, 'Sign out').click();
  await captureScreen(page, 'settings/sign-out');
});

test('sign-out with an unsent transaction', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await startTransaction(page);
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await goBack(page);
  await openSettingsRow(page, 'Sign out');
  await expect(getScreenText(page, '1 entry hasn’t been sent')).toBeVisible();
  await captureScreen(page, 'settings/sign-out-unsent');
});

test('settings with an open deletion request', async ({page}) => {
  await page.goto('/');
  await submitSignInForm(page, DEMO_USERS.nora);
  await expect(getButton(page, 'Keep my account')).toBeVisible();
  await captureScreen(page, 'settings/cancel-deletion');

  await completeSheet(page, 'Continue with deletion');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/deletion-requested');
});

test('profile', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openProfile(page);
  await captureScreen(page, 'settings/profile');

  await getField(page, 'Name').fill(
    'Priyadarshini Venkataraghavan-Featherstonehaugh de la Santísima Trinidad Nair',
  );
  await getButton(page, 'Save').click();
  await expect(getScreenText(page, /Trinidad Nair · Staff/)).toBeVisible();
  await captureScreen(page, 'settings/longest');
});

test('change of password', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await submitPasswordChange(page, 'an incorrect password', 'a new password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings/change-password');
});

test('support form', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openSettingsRow(page, 'Contact support');
  await captureScreen(page, 'settings/support');
});

test('passkeys', async ({page}) => {
  await addVirtualAuthenticator(page);
  await signIn(page, DEMO_USERS.priya);
  await openSettingsRow(page, 'Passkeys');
  await expect(getScreenText(page, 'No passkeys yet')).toBeVisible();
  await captureScreen(page, 'passkeys/empty');

  await getButton(page, 'Add a passkey').click();
  await captureScreen(page, 'passkeys/add');

  await getField(page, 'Current password').fill(DEMO_USERS.priya.password);
  await getButton(page, 'Continue').click();
  await expect(getButton(page, /^Remove the passkey/)).toBeVisible();
  await captureScreen(page, 'passkeys/filled');

  await getButton(page, /^Remove the passkey/).click();
  await captureScreen(page, 'passkeys/remove');
});

test('signed-in devices', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openSettingsRow(page, 'Signed-in devices');
  await expect(getButton(page, 'Sign out iPhone')).toBeVisible();
  await captureScreen(page, 'devices/filled');

  await getButton(page, 'Sign out all others').click();
  await captureScreen(page, 'devices/revoke-others');

  await completeSheet(page, 'Cancel');
  await getButton(page, 'Sign out iPhone').click();
  await captureScreen(page, 'devices/revoke');

  await completeSheet(page, 'Sign out');
  await expect(getButton(page, 'Sign out iPhone')).toBeHidden();
  await captureScreen(page, 'devices/empty');
});
