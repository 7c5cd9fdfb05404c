import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {getButton, getScreenText, openTab} from '../pages/app';
import {
  createRecurring,
  getDueNotice,
  getOccurrence,
  getOccurrenceAmount,
  skipOccurrence,
} from '../pages/recurring';
import {getRow, openSettingsRow} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {openTransaction, selectMenuAction} from '../pages/transactionDetail';
import {getSearchField} from '../pages/transactionList';
import {loseWriteResponses, setOffline} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('due occurrences', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await getDueNotice(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'recurring/dashboard');

  await getDueNotice(page).click();
  await getOccurrence(page, 'Internet and phone').click();
  await captureScreen(page, 'recurring/due');

  await getOccurrence(page, 'Internet and phone').click();
  await loseWriteResponses(page, '/occurrences');
  await getButton(page, 'Save 3 entries').click();
  await expect(getScreenText(page, 'Nothing is due')).toBeVisible();
  await captureScreen(page, 'recurring/nothing-due');
});

test('blocked, skipped and invalid occurrences', async ({page, server}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const {category_id} = await createRecurring(admin, {
    category: 'Marketing',
    description: 'Half-page advertisement in the Riverside Gazette',
  });
  await admin.patch(`/categories/${category_id}`, {archived: true});
  await signIn(page, DEMO_USERS.elena);
  await getDueNotice(page).click();
  await skipOccurrence(page, 'Internet and phone');
  await getOccurrenceAmount(page, 'Studio rent').fill('');
  await getOccurrence(page, 'Half-page').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recurring/due-problems');

  await setOffline(page, true);
  await expect(getScreenText(page, /^Needs connection/)).toBeVisible();
  await captureScreen(page, 'recurring/due-offline');
});

test('the recurring list and its form', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Repeating entries');
  await expect(getRow(page, 'Studio rent')).toBeVisible();
  await captureScreen(page, 'recurring/list');

  await getRow(page, 'Studio rent').click();
  await getRow(page, 'End repeating entry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recurring/form');

  await getRow(page, 'End repeating entry').click();
  await captureScreen(page, 'recurring/end');
});

test('the empty recurring list', async ({page}) => {
  await page.route('**/recurring-transactions', route =>
    route.fulfill({json: []}),
  );
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Repeating entries');
  await expect(getScreenText(page, 'Nothing repeats yet')).toBeVisible();
  await captureScreen(page, 'recurring/empty');
});

test('the frequency sheet', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Transactions');
  await getSearchField(page).fill('insurance');
  await openTransaction(page, 'Instrument insurance');
  await selectMenuAction(page, 'Repeat');
  await captureScreen(page, 'recurring/repeat');
});
