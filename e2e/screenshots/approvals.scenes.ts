import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {getDeviceToday, shiftDate} from '../../src/domain/dates';
import type {ApprovalPage} from '../../src/types/api.generated';
import {getButton, getScreenText, openTab} from '../pages/app';
import {
  dragCard,
  getApprovalCard,
  getApprovalCards,
  selectApprovals,
} from '../pages/approvals';
import {signIn} from '../pages/signIn';
import {confirmReview, getSheetButton} from '../pages/transactionDetail';
import {
  failRequests,
  restoreRequests,
  setOffline,
  stallRequests,
} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';
import {addLongestContent} from './support/longestContent';

test('approvals and bulk review', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Approvals');
  await expect(getApprovalCard(page, 'Cello strings')).toBeVisible();
  await captureScreen(page, 'approvals/filled');

  await selectApprovals(page, ['Piano, Mia Chen', 'Open day flyers']);
  await captureScreen(page, 'approvals/selection');

  await getButton(page, /^Select all/).click();
  await getButton(page, 'Approve selected').click();
  await captureScreen(page, 'approvals/bulk-review');

  await confirmReview(page, 'Approve');
  await expect(getScreenText(page, 'Nothing to review')).toBeVisible();
  await captureScreen(page, 'approvals/empty');
});

test('a review that another admin made first', async ({page, server}) => {
  const otherAdmin = await server.addUser('Dana Lee', 'admin');
  const {items} = await otherAdmin.get<ApprovalPage>('/approvals');
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Approvals');
  await getButton(page, 'Reject: Open day flyers').click();
  await page.getByRole('textbox', {name: 'Note'}).fill('Wrong amount');
  await Promise.all(items.map(({id}) => otherAdmin.approveTransaction(id)));
  await getSheetButton(page, 'Reject').click();
  await expect(getScreenText(page, /^Dana Lee has already/)).toBeVisible();
  await captureScreen(page, 'approvals/conflict');
});

test('approvals during a swipe', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Approvals');
  await dragCard(getApprovalCard(page, 'Open day flyers'), 160);
  await captureScreen(page, 'approvals/swipe');
});

test('approvals in a closed period', async ({page, server}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  await admin.updateSettings({
    closed_through_date: shiftDate(getDeviceToday(), -1),
  });
  await signIn(page, admin);
  await openTab(page, 'Approvals');
  await expect(getScreenText(page, 'Closed period').first()).toBeVisible();
  await captureScreen(page, 'approvals/closed-period');

  await selectApprovals(page, [
    'Open day flyers',
    'Cello strings',
    'Piano, Mia Chen',
  ]);
  await getButton(page, 'Approve selected').click();
  await getSheetButton(page, 'Approve').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'approvals/skipped');
});

test('approvals with the longest content', async ({page, server}) => {
  await addLongestContent(server);
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Approvals');
  await getButton(page, 'Select').click();
  await page.getByRole('radio', {name: 'Maximiliana'}).click();
  await expect(getApprovalCards(page)).toHaveCount(2);
  await getButton(page, 'Select all 2').click();
  await captureScreen(page, 'approvals/longest');
});

test('approvals that cannot load', async ({page}) => {
  await stallRequests(page, '/approvals');
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Approvals');
  await captureScreen(page, 'approvals/loading');

  await restoreRequests(page);
  await failRequests(page, '/approvals');
  await page.reload();
  await openTab(page, 'Approvals');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'approvals/error');

  await setOffline(page, true);
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'approvals/offline');
});
