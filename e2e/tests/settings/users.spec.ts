import {extractCode} from '../../../dev/support/smtpSink';
import {getButton, getScreenText, getTab, openTab} from '../../pages/app';
import {
  completeSheet,
  getField,
  getRow,
  openSettingsRow,
  pressSheetButton,
} from '../../pages/settings';
import {signIn, submitSignInForm} from '../../pages/signIn';
import {
  acceptInvitation,
  getRoleRadio,
  getUserRow,
  openUser,
  submitInvitation,
} from '../../pages/users';
import {expect, test} from '../../support/fixtures';
import {setOffline} from '../../support/network';

const INVITEE = {
  name: 'Yuki Mori',
  email: 'yuki@riverside.example',
  password: 'eighty-eight keys',
};

test.beforeEach(({page, admin}) => signIn(page, admin));

test('an invited teacher signs in with the mailed code', async ({
  page,
  server,
  openDevice,
}) => {
  await submitInvitation(page, INVITEE);
  await expect(getUserRow(page, INVITEE)).toContainText('Invited');

  const code = extractCode(await server.smtpSink.waitForMessage(INVITEE.email));
  const inviteePage = await openDevice();
  await acceptInvitation(inviteePage, {...INVITEE, code});

  await expect(getTab(inviteePage, 'Dashboard')).toBeVisible();
  await expect(getUserRow(page, INVITEE)).toContainText('Staff');
});

test('a resent invitation mails a code that signs in', async ({
  page,
  server,
  openDevice,
}) => {
  await submitInvitation(page, INVITEE);
  await server.smtpSink.waitForMessage(INVITEE.email);

  await getUserRow(page, INVITEE).click();
  await getRow(page, 'Resend invitation').click();
  await completeSheet(page, 'Send new code');

  const code = extractCode(await server.smtpSink.waitForMessage(INVITEE.email));
  const inviteePage = await openDevice();
  await acceptInvitation(inviteePage, {...INVITEE, code});
  await expect(getTab(inviteePage, 'Dashboard')).toBeVisible();
});

test('an email that is in use is reported at its field', async ({
  page,
  staff,
}) => {
  await submitInvitation(page, {
    name: 'Priya',
    email: ` ${staff.email.toUpperCase()}`,
  });

  await expect(page.getByRole('alert')).toHaveText(
    'Someone at the school already uses that email.',
  );
  await expect(getField(page, 'Email')).toBeFocused();
});

test('the only active admin cannot demote themself', async ({page, admin}) => {
  await openUser(page, admin);
  await getRoleRadio(page, 'Staff').click();
  await pressSheetButton(page, 'Change to staff');

  await expect(page.getByRole('alert')).toContainText(
    'The school needs at least one active admin',
  );
  expect(await admin.get('/me')).toMatchObject({role: 'admin'});
});

test('a promotion adds the admin screens to the open app', async ({
  page,
  staff,
  openDevice,
}) => {
  const staffPage = await openDevice();
  await signIn(staffPage, staff);
  await openTab(staffPage, 'Settings');

  await openUser(page, staff);
  await getRoleRadio(page, 'Admin').click();
  await completeSheet(page, 'Make admin');

  await expect(getTab(staffPage, 'Approvals')).toBeVisible();
  await getRow(staffPage, 'Users').click();
  await expect(getButton(staffPage, 'Invite someone')).toBeVisible();
});

test('a demotion closes the admin screens in the open app', async ({
  page,
  server,
  admin,
}) => {
  const otherAdmin = await server.addUser('Marcus Bell', 'admin');
  await openUser(page, otherAdmin);

  await otherAdmin.patch(`/users/${admin.user.id}`, {role: 'staff'});

  await expect(getScreenText(page, 'Elena Rossi · Staff')).toBeVisible();
  await expect(getRow(page, 'Users')).toBeHidden();
  await expect(getTab(page, 'Approvals')).toBeHidden();
  await expect(page.getByText(otherAdmin.email)).toHaveCount(0);
});

test('a deactivated user returns to Sign-in with the reason', async ({
  page,
  staff,
  openDevice,
}) => {
  const staffPage = await openDevice();
  await signIn(staffPage, staff);

  await openUser(page, staff);
  await getRow(page, 'Deactivate').click();
  await completeSheet(page, 'Deactivate');

  await expect(getButton(staffPage, 'Sign in')).toBeVisible();
  await expect(
    getScreenText(staffPage, /^Your account has been deactivated/),
  ).toBeVisible();
});

test('a reactivated user signs in again', async ({
  page,
  admin,
  staff,
  openDevice,
}) => {
  await admin.patch(`/users/${staff.user.id}`, {active: false});

  await openUser(page, staff);
  await getRow(page, 'Reactivate').click();
  await completeSheet(page, 'Reactivate');

  const staffPage = await openDevice();
  await staffPage.goto('/');
  await submitSignInForm(staffPage, staff);
  await expect(getTab(staffPage, 'Dashboard')).toBeVisible();
});

test('completing a deletion request anonymises the user’s transactions', async ({
  page,
  admin,
  staff,
}) => {
  const transaction = await staff.createTransaction();
  await staff.post('/deletion-requests');

  await openSettingsRow(page, 'Users');
  await getButton(page, '1 account deletion request').click();
  await getButton(page, 'Delete account of Priya Nair').click();
  await completeSheet(page, 'Delete account');

  await expect(getScreenText(page, 'No open requests')).toBeVisible();
  expect(await admin.getTransaction(transaction.id)).toMatchObject({
    created_by_name: 'Former user',
  });
});

test('the user list loads when the connection is restored', async ({page}) => {
  await setOffline(page, true);
  await openSettingsRow(page, 'Users');
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();

  await setOffline(page, false);

  await expect(getRow(page, 'Elena Rossi (you)')).toBeVisible();
});

test.describe('an invitation that the mail server rejects', () => {
  const invitee = {name: 'Zoë Müller', email: 'zoe@riverside.invalid'};

  test.beforeEach(async ({page}) => {
    await submitInvitation(page, invitee);
    await expect(getUserRow(page, invitee)).toContainText('Not delivered');
    await getUserRow(page, invitee).click();
  });

  test('is sent once its address is corrected', async ({page}) => {
    await getRow(page, 'Correct invitation').click();
    await getField(page, 'Email').fill('zoe@riverside.example');
    await getButton(page, 'Save').click();

    await expect(getScreenText(page, 'Sent, not accepted yet')).toBeVisible();
  });

  test('leaves the list once it is withdrawn', async ({page}) => {
    await getRow(page, 'Withdraw invitation').click();
    await completeSheet(page, 'Withdraw invitation');

    await expect(getButton(page, 'Invite someone')).toBeVisible();
    await expect(getUserRow(page, invitee)).toBeHidden();
  });
});
