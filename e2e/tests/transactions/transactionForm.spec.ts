import type {Report} from '../../../src/types/api.generated';
import {getButton, getScreenText, openTab} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  getDetailField,
  getDetailHeader,
  getSheetButton,
  openTransaction,
  selectMenuAction,
} from '../../pages/transactionDetail';
import {
  fillForm,
  getAddButton,
  getAmountInput,
  getChoice,
  getDescriptionInput,
  openTemplateSheet,
  pickFormDate,
  startTransaction,
} from '../../pages/transactionForm';
import {pickFiles} from '../../support/device';
import {createPhotoFile} from '../../support/files';
import {expect, test} from '../../support/fixtures';
import {setOffline, stallRequests} from '../../support/network';

test('staff submit an expense with three taps and its digits', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await getAddButton(page).click();
  await expect(getAmountInput(page)).toBeFocused();
  await page.keyboard.type('45.50');
  await getChoice(page, 'Rent').click();
  await getButton(page, 'Submit').click();

  await expect(getDetailHeader(page)).toHaveText('−$45.50RentPending');
  await expect(getDetailField(page, 'Payment method')).toContainText('Cash');
  await getButton(page, 'Back').click();
  await expect(getScreenText(page, '1 waiting for approval')).toBeVisible();
});

test('an invalid amount names its cause and disables Submit', async ({
  page,
  staff,
}) => {
  const expectedErrors = {
    '0.00': 'more than zero',
    '-5': 'more than zero',
    '45.505': 'at most 2 decimal places',
    '€45.50': 'in USD, not “€”',
    '1000000.01': 'at most $1,000,000.00',
    '4o': 'Enter a number, like 45.50',
  };
  await signIn(page, staff);
  await startTransaction(page);

  for (const [amount, expectedError] of Object.entries(expectedErrors)) {
    await fillForm(page, {amount});
    await expect(page.getByRole('alert'), amount).toContainText(expectedError);
    await expect(getButton(page, 'Submit'), amount).toBeDisabled();
  }
});

for (const [locale, groupedAmount] of [
  ['en-US', '2,450.75'],
  ['de-DE', '2.450,75'],
] as const) {
  test.describe(`in ${locale}`, () => {
    test.use({locale});

    test('either decimal separator and grouping give exact minor units', async ({
      page,
      staff,
    }) => {
      await signIn(page, staff);
      for (const amount of ['45,50', '19.99', groupedAmount]) {
        await startTransaction(page, {amount});
        await getButton(page, 'Submit').click();
        await expect(getDetailHeader(page)).toContainText('Pending');
        await getButton(page, 'Back').click();
      }

      const transactions = await staff.listTransactions();
      expect(transactions.map(({amount_minor}) => amount_minor)).toEqual([
        245075, 1999, 4550,
      ]);
    });
  });
}

test('8000 yen is stored as 8000 and formatted identically on every screen', async ({
  page,
  admin,
}) => {
  await admin.updateSettings({currency: 'JPY'});
  await signIn(page, admin);
  await startTransaction(page, {amount: '8000'});
  await getButton(page, 'Save').click();

  await expect(getDetailHeader(page)).toHaveText('−¥8,000RentApproved');
  expect(await admin.listTransactions()).toMatchObject([
    {amount_minor: 8000, currency: 'JPY'},
  ]);
  await getButton(page, 'Back').click();
  for (const tab of ['Dashboard', 'Transactions', 'Reports'] as const) {
    await openTab(page, tab);
    await expect(getScreenText(page, '−¥8,000').first(), tab).toBeVisible();
  }
});

test('a reviewer sees a yen amount without decimal places', async ({
  page,
  admin,
  staff,
}) => {
  await admin.updateSettings({currency: 'JPY'});
  await staff.createTransaction({amount_minor: 8000});
  await signIn(page, admin);
  await openTab(page, 'Approvals');

  await expect(getButton(page, /Expense ¥8,000,/)).toBeVisible();
});

test('a yen amount with a fraction is an error', async ({page, admin}) => {
  await admin.updateSettings({currency: 'JPY'});
  await signIn(page, admin);
  await startTransaction(page, {amount: '8000.5'});

  await expect(page.getByRole('alert')).toHaveText(
    'JPY has no decimal places.',
  );
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test.describe('in America/Los_Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('a picked date survives two saves and counts in its own month', async ({
    page,
    admin,
  }) => {
    await signIn(page, admin);
    await startTransaction(page);
    await pickFormDate(page, '2026-10-01');
    await getButton(page, 'Save draft').click();
    await expect(getDetailHeader(page)).toContainText('Draft');
    await selectMenuAction(page, 'Edit');
    await expect(getButton(page, /^Date: .*Oct 1/)).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(getDetailHeader(page)).toContainText('Approved');
    await expect(getDetailField(page, 'Date')).toContainText(
      'Thu, Oct 1, 2026',
    );
    const report = await admin.get<Report>(
      '/reports?period=month&start=2026-10-01',
    );
    expect(report.expense_minor).toBe(4550);
  });
});

test('a double tap on Submit creates one transaction', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await startTransaction(page);
  // Both clicks run in one task, before the button can be disabled.
  await getButton(page, 'Submit').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getDetailHeader(page)).toContainText('Pending');
  expect(await staff.listTransactions()).toHaveLength(1);
});

test('the detail screen opens before the server responds', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await startTransaction(page);
  await stallRequests(page, '/transactions');
  await getButton(page, 'Submit').click();

  await expect(getDetailHeader(page)).toHaveText('−$45.50RentQueued');
});

test('an open form and its receipt are restored after a restart', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await startTransaction(page, {paymentMethod: 'Card', description: 'Hall'});
  await pickFiles(getButton(page, 'Camera'), createPhotoFile());
  await expect(getButton(page, 'Receipt 1')).toBeVisible();
  await page.reload();

  await expect(getChoice(page, 'Card')).toBeChecked();
  await getButton(page, 'Submit').click();
  await expect(getDetailHeader(page)).toContainText('Pending');
  expect(await staff.listTransactions()).toMatchObject([
    {amount_minor: 4550, description: 'Hall', attachment_count: 1},
  ]);
});

test('a discarded form is not restored after a restart', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await startTransaction(page);
  await getButton(page, 'Close').click();
  await getSheetButton(page, 'Discard').click();
  await expect(getAddButton(page)).toBeVisible();
  await page.reload();

  await getAddButton(page).click();
  await expect(getAmountInput(page)).toHaveValue('');
});

test('"Add again" creates a copy dated today', async ({page, staff}) => {
  await staff.createTransaction({date: '2020-03-02', description: 'Hall'});
  await signIn(page, staff);
  await openTransaction(page, 'Hall');
  await selectMenuAction(page, 'Add again');
  await expect(getButton(page, /^Date: Today/)).toBeVisible();
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', {name: 'Expense #2'})).toBeVisible();
  await expect(getDetailHeader(page)).toHaveText('−$45.50HallPending');
});

test('a long press on + prefills a frequent transaction while offline', async ({
  page,
  staff,
}) => {
  const fields = {
    category: 'Student Fee',
    amount_minor: 2500,
    description: 'Trial lesson',
  };
  await staff.createTransaction(fields);
  await staff.createTransaction(fields);
  await signIn(page, staff);
  await openTemplateSheet(page);
  await expect(getSheetButton(page, /Trial lesson/)).toBeVisible();
  await expect
    .poll(
      () => page.evaluate(() => JSON.stringify(localStorage)),
      'the templates are persisted',
    )
    .toContain('use_count');
  await setOffline(page, true);
  await page.reload();

  await openTemplateSheet(page);
  await getSheetButton(page, /Trial lesson/).click();
  await expect(getAmountInput(page)).toHaveValue('25.00');
  await expect(getChoice(page, 'Student Fee')).toBeChecked();
  await expect(getDescriptionInput(page)).toHaveValue('Trial lesson');
});
