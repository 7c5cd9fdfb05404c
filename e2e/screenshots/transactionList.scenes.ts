import {DEMO_USERS} from '../../dev/demo/users';
import {getButton, getScreenText, openTab} from '../pages/app';
import {signIn} from '../pages/signIn';
import {
  getListRows,
  getSearchField,
  getTransactionList,
  scrollToListEnd,
  scrollUntilVisible,
  selectFilter,
} from '../pages/transactionList';
import {
  failRequests,
  restoreRequests,
  setOffline,
  stallRequests,
} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';
import {addLongestContent, LONGEST_CATEGORY} from './support/longestContent';

test('transaction list and its filters', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Transactions');
  await expect(getListRows(page).first()).toBeVisible();
  await captureScreen(page, 'transaction-list/admin');

  for (const chip of [
    'Date',
    'Category',
    'Type',
    'Status',
    'Payment method',
    'Person',
  ]) {
    await getButton(page, chip).click();
    await captureScreen(
      page,
      `transaction-list/filter-${chip.toLowerCase().replace(' ', '-')}`,
    );
    await page.getByRole('radio').first().click();
  }
  await selectFilter(page, 'Date', 'Custom range');
  await captureScreen(page, 'transaction-list/filter-custom-range');
});

test('transaction list of a staff member', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openTab(page, 'Transactions');
  await selectFilter(page, 'Date', 'This month');
  await expect(page.getByTestId('list-totals')).toBeVisible();
  await captureScreen(page, 'transaction-list/staff');

  await getButton(page, 'All filters').click();
  await captureScreen(page, 'transaction-list/all-filters');
  await getButton(page, 'Dismiss').click();

  await getSearchField(page).fill('harpsichord');
  await expect(getScreenText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'transaction-list/no-matches');

  await setOffline(page, true);
  await getSearchField(page).fill('fee');
  await expect(getScreenText(page, 'Only entries on this phone')).toBeVisible();
  await captureScreen(page, 'transaction-list/offline-search');
});

test('transaction list without rows', async ({page}) => {
  await signIn(page, DEMO_USERS.lucas);
  await openTab(page, 'Transactions');
  await expect(getScreenText(page, 'No entries yet')).toBeVisible();
  await captureScreen(page, 'transaction-list/empty');

  await failRequests(page, '/transactions');
  await selectFilter(page, 'Type', 'Income');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'transaction-list/error');

  await restoreRequests(page);
  await stallRequests(page, '/transactions');
  await selectFilter(page, 'Type', 'Expense');
  await captureScreen(page, 'transaction-list/loading');
});

test('transaction list with the longest content', async ({page, server}) => {
  await addLongestContent(server);
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Transactions');
  await selectFilter(page, 'Category', LONGEST_CATEGORY);
  await expect(getListRows(page)).toHaveCount(2);
  await captureScreen(page, 'transaction-list/longest');
});

test('transaction list whose next page fails', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Transactions');
  await expect(getListRows(page).first()).toBeVisible();
  await failRequests(page, '/transactions');
  await scrollUntilVisible(
    getTransactionList(page),
    getButton(page, 'Try again'),
  );
  await scrollToListEnd(getTransactionList(page));
  await captureScreen(page, 'transaction-list/page-error');
});
