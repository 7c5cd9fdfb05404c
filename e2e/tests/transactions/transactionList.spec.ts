import {getButton, getScreenText, getTab, openTab} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {startTransaction} from '../../pages/transactionForm';
import {
  expectListRows,
  getListRow,
  getSearchField,
  getTransactionList,
  selectFilter,
} from '../../pages/transactionList';
import {expect, test} from '../../support/fixtures';
import {setOffline} from '../../support/network';

test('staff see only their own transactions', async ({
  page,
  server,
  admin,
  staff,
}) => {
  const colleague = await server.addUser('Sam Weiss');
  await staff.createTransaction({description: 'Own'});
  await colleague.createTransaction({description: 'Colleague'});
  await admin.createTransaction({description: 'Admin'});
  await signIn(page, staff);

  await openTab(page, 'Transactions');

  await expectListRows(page, ['Own']);
  await expect(getButton(page, 'Person')).toBeHidden();
});

test('staff see no admin screens', async ({page, staff}) => {
  await signIn(page, staff);

  await openTab(page, 'Settings');

  await expect(getTab(page, 'Approvals')).toBeHidden();
  await expect(getButton(page, /Sign out/)).toBeVisible();
  await expect(getButton(page, /Users/)).toBeHidden();
});

for (const [chip, option] of [
  ['Date', 'This month'],
  ['Category', 'Student Fee'],
  ['Type', 'Income'],
  ['Status', 'Pending'],
  ['Payment method', 'Card'],
  ['Person', 'Priya Nair'],
] as const) {
  test(`the ${chip} filter applies until it is removed`, async ({
    page,
    admin,
    staff,
  }) => {
    await staff.createTransaction({
      description: 'Match',
      category: 'Student Fee',
      paymentMethod: 'Card',
    });
    await admin.createTransaction({description: 'Other', date: '2020-06-15'});
    await signIn(page, admin);
    await openTab(page, 'Transactions');

    await selectFilter(page, chip, option);
    await expectListRows(page, ['Match']);

    await getButton(page, `Remove filter: ${option}`).click();
    await expectListRows(page, ['Match', 'Other']);
  });
}

test('a custom date range includes both bounds', async ({page, staff}) => {
  for (const day of ['09', '10', '12', '13']) {
    await staff.createTransaction({
      description: `Day ${day}`,
      date: `2025-03-${day}`,
    });
  }
  await page.clock.setSystemTime('2025-03-20T12:00:00Z');
  await signIn(page, staff);
  await openTab(page, 'Transactions');

  await selectFilter(page, 'Date', 'Custom range');
  await getButton(page, /^From:/).click();
  await getButton(page, '10 March 2025').click();
  await getButton(page, /^To:/).click();
  await getButton(page, '12 March 2025').click();
  await getButton(page, 'Apply').click();

  await expectListRows(page, ['Day 10', 'Day 12']);
  await expect(getTransactionList(page).getByRole('heading')).toHaveText([
    'Wed, Mar 12',
    'Mon, Mar 10',
  ]);
});

test("the Dashboard's pending link replaces the search and filters every time", async ({
  page,
  staff,
}) => {
  await staff.createTransaction({description: 'Submitted'});
  await staff.createTransaction({description: 'Unfinished', is_draft: true});
  await signIn(page, staff);
  await getButton(page, /waiting for approval/).click();
  await selectFilter(page, 'Status', 'Draft');
  await getSearchField(page).fill('Unfinished');
  await expectListRows(page, ['Unfinished']);

  await openTab(page, 'Dashboard');
  await getButton(page, /waiting for approval/).click();

  await expectListRows(page, ['Submitted']);
  await expect(getSearchField(page)).toHaveValue('');
});

test('the first page is available after an offline restart', async ({
  page,
  staff,
}) => {
  await staff.createTransaction({description: 'Hall'});
  await signIn(page, staff);
  await openTab(page, 'Transactions');
  await expect(getListRow(page, 'Hall')).toBeVisible();

  await setOffline(page, true);
  await expect(getScreenText(page, /You’re offline/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Transactions');

  await expect(getListRow(page, 'Hall')).toBeVisible();
});

test('a transaction submitted offline is listed as Queued until it is sent', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await startTransaction(page, {description: 'Hall'});
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Transactions');
  await expect(getListRow(page, 'Hall')).toContainText('Queued');

  await setOffline(page, false);
  await expect(getListRow(page, 'Hall')).toContainText('Pending');
});
