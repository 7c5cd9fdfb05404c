import {DEMO_USERS} from '../../dev/demo/users';
import type {NewUser} from '../../dev/support/serverProcess';
import {UserClient} from '../../dev/support/userClient';
import {getButton, getScreenText} from '../pages/app';
import {goBack, openSettingsRow} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {startTransaction} from '../pages/transactionForm';
import {pickFiles} from '../support/device';
import {createPhotoFile} from '../support/files';
import {setOffline} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

async function eraseUser(serverUrl: string, demoUser: NewUser) {
  const admin = await UserClient.signIn(serverUrl, DEMO_USERS.elena);
  const {user} = await UserClient.signIn(serverUrl, demoUser);
  await admin.patch(`/users/${user.id}`, {active: false});
  await admin.delete(`/users/${user.id}`);
}

test('deletion request of the only admin', async ({page, server}) => {
  await eraseUser(server.url, DEMO_USERS.marcus);
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Request account deletion');
  await expect(getScreenText(page, 'You’re the only admin')).toBeVisible();
  await captureScreen(page, 'account-deletion/only-admin');
});

test('deleted account', async ({page, server}) => {
  await signIn(page, DEMO_USERS.priya);
  await eraseUser(server.url, DEMO_USERS.priya);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'account-deletion/deleted');
});

test('deleted account with an unsent transaction', async ({page, server}) => {
  await signIn(page, DEMO_USERS.priya);
  await startTransaction(page);
  await pickFiles(getButton(page, 'Camera'), createPhotoFile());
  await expect(getButton(page, 'Receipt 1')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await goBack(page);
  await openSettingsRow(page, 'Request account deletion');
  await expect(getScreenText(page, '1 entry hasn’t been sent')).toBeVisible();
  await captureScreen(page, 'account-deletion/request-unsent');

  await eraseUser(server.url, DEMO_USERS.priya);
  await setOffline(page, false);
  await expect(getButton(page, 'Share with the school')).toBeVisible();
  await captureScreen(page, 'account-deletion/deleted-unsent');

  await getButton(page, 'Remove from this phone').click();
  await captureScreen(page, 'account-deletion/remove');
});
