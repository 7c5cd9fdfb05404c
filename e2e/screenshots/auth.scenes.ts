import {DEMO_USERS} from '../../dev/demo/users';
import {getButton, getScreenText, openTab} from '../pages/app';
import {getBiometricSwitch, getField, goBack} from '../pages/settings';
import {signIn, submitSignInForm} from '../pages/signIn';
import {setDeviceSetting} from '../support/device';
import {setOffline, stallRequests} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test.beforeEach(({page}) => page.goto('/'));

test('sign-in', async ({page}) => {
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth/sign-in');

  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth/sign-in-incomplete');

  await submitSignInForm(page, {
    ...DEMO_USERS.priya,
    password: 'an incorrect password',
  });
  await expect(getScreenText(page, /don’t match/)).toBeVisible();
  await captureScreen(page, 'auth/sign-in-error');
});

test('password reset and invitation', async ({page}) => {
  await getButton(page, 'I have an invitation code').click();
  await captureScreen(page, 'auth/invitation');

  await goBack(page);
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Email').fill(DEMO_USERS.priya.email);
  await captureScreen(page, 'auth/forgot-password');

  await getButton(page, 'Send code').click();
  await expect(getScreenText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'auth/reset-code');
});

test('biometric unlock', async ({page}) => {
  await setDeviceSetting(page, 'biometrics', 'passing');
  await signIn(page, DEMO_USERS.priya);
  await openTab(page, 'Settings');
  await getBiometricSwitch(page).click();
  await expect(getBiometricSwitch(page)).toBeChecked();
  await setDeviceSetting(page, 'biometrics', 'waiting');
  await page.reload();
  await expect(getScreenText(page, 'Welcome back, Priya Nair')).toBeVisible();
  await captureScreen(page, 'auth/unlock');

  await setDeviceSetting(page, 'biometrics', 'not_enrolled');
  await page.reload();
  await submitSignInForm(page, DEMO_USERS.priya);
  await expect(getButton(page, 'Turn off the lock')).toBeVisible();
  await captureScreen(page, 'auth/biometrics-unavailable');
});

test('legal pages', async ({page}) => {
  await getButton(page, 'Privacy policy').click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'legal/filled');

  await goBack(page);
  await stallRequests(page, '/legal');
  await getButton(page, 'Terms').click();
  await captureScreen(page, 'legal/loading');

  await setOffline(page, true);
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'legal/offline');
});
