import {getButton, getScreenText, getTab} from '../../pages/app';
import {
  addPasskey,
  completeSheet,
  getField,
  goBack,
  openSettingsRow,
  signOut,
  submitPasskeyForm,
  submitPasswordChange,
} from '../../pages/settings';
import {signIn, submitSignInForm} from '../../pages/signIn';
import {addVirtualAuthenticator} from '../../support/device';
import {expect, test} from '../../support/fixtures';

const NEW_PASSWORD = 'four strings and a bow';
const REVOKED_MESSAGE =
  'This phone was signed out of your account. Sign in again.';

test.describe('passkeys', () => {
  test.beforeEach(async ({page, staff}) => {
    await addVirtualAuthenticator(page);
    await signIn(page, staff);
    await addPasskey(page, staff.password);
  });

  test('a registered passkey signs its user in', async ({page}) => {
    await goBack(page);
    await signOut(page);

    await getButton(page, 'Use a passkey').click();

    await openSettingsRow(page, 'Passkeys');
    await expect(getScreenText(page, /^Last used /)).toBeVisible();
  });

  test('a removed passkey is rejected', async ({page}) => {
    await getButton(page, /^Remove the passkey/).click();
    await completeSheet(page, 'Remove passkey');
    await goBack(page);
    await signOut(page);

    await getButton(page, 'Use a passkey').click();

    await expect(page.getByRole('alert')).toContainText(
      'That passkey didn’t work',
    );
  });

  test('a second passkey on the same authenticator is rejected with a specific error', async ({
    page,
    staff,
  }) => {
    await submitPasskeyForm(page, staff.password);

    await expect(getScreenText(page, /already has a passkey/)).toBeVisible();
    expect(await staff.get('/me/passkeys')).toHaveLength(1);
  });
});

test.describe('change of password', () => {
  test.beforeEach(({page, staff}) => signIn(page, staff));

  test('the new password signs in', async ({page, staff}) => {
    await submitPasswordChange(page, staff.password, NEW_PASSWORD);
    await signOut(page);

    await submitSignInForm(page, {email: staff.email, password: NEW_PASSWORD});

    await expect(getTab(page, 'Dashboard')).toBeVisible();
  });

  test('other devices return to Sign-in', async ({page, staff, openDevice}) => {
    const otherPage = await openDevice();
    await signIn(otherPage, staff);

    await submitPasswordChange(page, staff.password, NEW_PASSWORD);

    await expect(getScreenText(otherPage, REVOKED_MESSAGE)).toBeVisible();
  });

  test('an incorrect current password is reported at its field', async ({
    page,
  }) => {
    await submitPasswordChange(page, 'an incorrect password', NEW_PASSWORD);

    await expect(page.getByRole('alert')).toHaveText(
      'That isn’t your current password.',
    );
    await expect(getField(page, 'Current password')).toBeFocused();
  });
});

test('a revoked device returns to Sign-in with the reason', async ({
  page,
  staff,
  openDevice,
}) => {
  const revokedPage = await openDevice();
  await signIn(revokedPage, staff);
  await signIn(page, staff);

  await openSettingsRow(page, 'Signed-in devices');
  await getButton(page, 'Sign out Browser preview').click();
  await completeSheet(page, 'Sign out');

  await expect(getScreenText(revokedPage, REVOKED_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Sign out Browser preview')).toBeHidden();
});

test('"Sign out all others" leaves only this device', async ({page, staff}) => {
  await signIn(page, staff);

  await openSettingsRow(page, 'Signed-in devices');
  await getButton(page, 'Sign out all others').click();
  await completeSheet(page, 'Sign out all others');

  await expect(
    getScreenText(page, 'You aren’t signed in anywhere else.'),
  ).toBeVisible();
});
