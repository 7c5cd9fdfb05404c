import type {Page} from '@playwright/test';
import {extractCode} from '../../../dev/support/smtpSink';
import {getButton, getScreenText, getTab} from '../../pages/app';
import {
  openSettingsRow,
  submitPasskeyForm,
  submitPasswordChange,
} from '../../pages/settings';
import {signIn} from '../../pages/signIn';
import {acceptInvitation, submitInvitation} from '../../pages/users';
import {addVirtualAuthenticator} from '../../support/device';
import {expect, test} from '../../support/fixtures';
import {loseWriteResponses, restoreRequests} from '../../support/network';

const NEW_PASSWORD = 'four strings and a bow';
const INVITEE = {name: 'Zoë Müller', email: 'zoe@riverside.example'};

async function retryAfterFailure(page: Page, buttonName: string) {
  await expect(page.getByRole('alert')).toBeVisible();
  await restoreRequests(page);
  await getButton(page, buttonName).click();
}

test('a retried password change succeeds', async ({page, staff}) => {
  await signIn(page, staff);
  await loseWriteResponses(page, '/me/password');
  await submitPasswordChange(page, staff.password, NEW_PASSWORD);

  await retryAfterFailure(page, 'Save password');

  await expect(getScreenText(page, 'Password changed')).toBeVisible();
});

test('a retried passkey registration succeeds', async ({page, staff}) => {
  await addVirtualAuthenticator(page);
  await signIn(page, staff);
  await openSettingsRow(page, 'Passkeys');
  await loseWriteResponses(page, '/me/passkeys');
  await page.route('**/me/passkeys/challenge', route => route.continue());
  await submitPasskeyForm(page, staff.password);

  await retryAfterFailure(page, 'Continue');

  await expect(getScreenText(page, 'Passkey added')).toBeVisible();
});

test('a retried invitation succeeds', async ({page, admin}) => {
  await signIn(page, admin);
  await loseWriteResponses(page, '/users');
  await submitInvitation(page, INVITEE);

  await retryAfterFailure(page, 'Send invitation');

  await expect(getScreenText(page, 'Invitation on its way')).toBeVisible();
});

test('a retried code signs its user in', async ({page, admin, server}) => {
  const {name, email} = INVITEE;
  await admin.post('/users', {display_name: name, email, role: 'staff'});
  const code = extractCode(await server.smtpSink.waitForMessage(email));
  await loseWriteResponses(page, '/auth/set-password');
  await acceptInvitation(page, {email, code, password: NEW_PASSWORD});

  await retryAfterFailure(page, 'Set password and sign in');

  await expect(getTab(page, 'Dashboard')).toBeVisible();
});
