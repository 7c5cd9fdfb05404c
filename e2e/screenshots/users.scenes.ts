import {DEMO_USERS} from '../../dev/demo/users';
import {getButton, getScreenText} from '../pages/app';
import {
  completeSheet,
  getRow,
  goBack,
  openSettingsRow,
  pressSheetButton,
} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {
  getRoleRadio,
  getUserRow,
  openUser,
  submitInvitation,
} from '../pages/users';
import {failRequests} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test.beforeEach(({page}) => signIn(page, DEMO_USERS.elena));

test('user list and invitations', async ({page}) => {
  await openSettingsRow(page, 'Users');
  await expect(getUserRow(page, DEMO_USERS.priya)).toBeVisible();
  await captureScreen(page, 'users/filled');

  await getRow(page, 'Yuki Mori').click();
  await captureScreen(page, 'users/detail-invited');

  await goBack(page);
  await getButton(page, 'Invite someone').click();
  await captureScreen(page, 'users/invite');
});

test('undeliverable invitation', async ({page}) => {
  const invitee = {name: 'Zoë Müller', email: 'zoe@riverside.invalid'};
  await submitInvitation(page, invitee);
  await expect(getUserRow(page, invitee)).toContainText('Not delivered');
  await getUserRow(page, invitee).scrollIntoViewIfNeeded();
  await captureScreen(page, 'users/undeliverable');

  await getUserRow(page, invitee).click();
  await captureScreen(page, 'users/detail-undeliverable');

  await getRow(page, 'Withdraw invitation').click();
  await captureScreen(page, 'users/withdraw-invitation');

  await completeSheet(page, 'Cancel');
  await getRow(page, 'Correct invitation').click();
  await captureScreen(page, 'users/correct-invitation');
});

test('deactivated user', async ({page}) => {
  await openUser(page, DEMO_USERS.dan);
  await getRow(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'users/detail-deactivated');
});

test('user detail', async ({page}) => {
  await openUser(page, DEMO_USERS.priya);
  await captureScreen(page, 'users/detail');

  await getRoleRadio(page, 'Admin').click();
  await captureScreen(page, 'users/change-role');

  await completeSheet(page, 'Cancel');
  await getRow(page, 'Deactivate').click();
  await captureScreen(page, 'users/deactivate');

  await failRequests(page, '/users/');
  await pressSheetButton(page, 'Deactivate');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'users/deactivate-error');
});

test('user with the longest name', async ({page}) => {
  const user = {
    name: 'Alexandria Wolfeschlegelsteinhausen-Featherstonehaugh de la Santísima Trinidad',
    email: 'alexandria.wolfeschlegelsteinhausen@strings.riverside.example',
  };
  await submitInvitation(page, user);
  await expect(getUserRow(page, user)).toBeVisible();
  await captureScreen(page, 'users/longest');

  await getUserRow(page, user).click();
  await captureScreen(page, 'users/detail-longest');
});

test('deletion requests', async ({page}) => {
  await openSettingsRow(page, 'Users');
  await getButton(page, '1 account deletion request').click();
  await expect(getButton(page, /^Delete account of/)).toBeVisible();
  await captureScreen(page, 'users/deletion-requests');

  await getButton(page, /^Delete account of/).click();
  await captureScreen(page, 'users/complete-deletion');

  await completeSheet(page, 'Delete account');
  await expect(getScreenText(page, 'No open requests')).toBeVisible();
  await captureScreen(page, 'users/deletion-requests-empty');
});
