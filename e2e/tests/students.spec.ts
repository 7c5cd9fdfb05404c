import type {Page} from '@playwright/test';
import type {UserClient} from '../../dev/support/userClient';
import type {Student} from '../../src/types/api.generated';
import {getButton, getScreenText} from '../pages/app';
import {
  completeSheet,
  getField,
  getRow,
  openSettingsRow,
} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {
  getFeesTile,
  getStudentHeader,
  getStudentRow,
  openStudent,
  selectSheetRow,
  selectStudentAction,
  startSiblingPayment,
} from '../pages/students';
import {fillForm, getAmountInput} from '../pages/transactionForm';
import {expect, test} from '../support/fixtures';
import {
  loseWriteResponses,
  restoreRequests,
  setOffline,
} from '../support/network';
import {addStudents} from '../support/students';

async function openNewStudent(page: Page, admin: UserClient) {
  await addStudents(admin, admin, ['Ben Clarke']);
  await signIn(page, admin);
  await getFeesTile(page).click();
  await openStudent(page, 'Ben Clarke');
}

test('two siblings’ fees collected offline become one entry', async ({
  page,
  admin,
  staff,
}) => {
  await addStudents(admin, staff, ['Ben Clarke', 'Ada Clarke']);
  await signIn(page, staff);
  await expect(getFeesTile(page)).toContainText('$340.00');
  await setOffline(page, true);

  await getFeesTile(page).click();
  await startSiblingPayment(page, 'Ben Clarke', 'Ada Clarke');
  await expect(getAmountInput(page)).toHaveValue('340.00');
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();
  await expect(getStudentRow(page, 'Paid, waiting for approval')).toHaveCount(
    2,
  );
  await setOffline(page, false);

  await expect
    .poll(() => admin.listTransactions())
    .toMatchObject([
      {
        status: 'pending',
        amount_minor: 34_000,
        allocations: [{amount_minor: 17_000}, {amount_minor: 17_000}],
      },
    ]);
});

test('a fee takes three taps, and its approval reaches the open list', async ({
  page,
  admin,
  staff,
}) => {
  await addStudents(admin, staff, ['Ben Clarke']);
  await signIn(page, staff);

  await getFeesTile(page).click();
  await getButton(page, 'Collect from Ben Clarke').click();
  await getButton(page, 'Submit').click();
  await expect(getScreenText(page, 'Income #1')).toBeVisible();
  await getButton(page, 'Done').click();
  const [payment] = await admin.listTransactions();
  await admin.approveTransaction(payment?.id ?? '');

  await expect(getStudentRow(page, 'Ben Clarke')).toContainText('Paid up');
});

test('Save and add another keeps the fee, and a lost response adds no duplicate', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await openSettingsRow(page, 'Students');
  await getButton(page, 'Add student').click();
  await getField(page, 'Name').fill('Ada Clarke');
  await getField(page, 'Fee').fill('120');

  await loseWriteResponses(page, '/students');
  await getButton(page, 'Save and add another').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await restoreRequests(page);
  await getButton(page, 'Save and add another').click();
  await expect(getField(page, 'Name')).toBeEmpty();
  await getField(page, 'Name').fill('Ben Clarke');
  await getButton(page, 'Save').click();

  await expect(getStudentRow(page, 'Owes $120.00')).toHaveCount(2);
  expect(await admin.get<Student[]>('/students')).toMatchObject([
    {name: 'Ada Clarke'},
    {name: 'Ben Clarke'},
  ]);
});

test('a discount can be added, changed and removed', async ({page, admin}) => {
  await openNewStudent(page, admin);

  await getButton(page, 'Charge or discount').click();
  await page.getByRole('radio', {name: 'Discount'}).click();
  await getField(page, 'Amount').fill('40');
  await getField(page, 'Reason').fill('Missed lesson');
  await getButton(page, 'Save').click();
  await expect(getStudentHeader(page)).toContainText('$130.00');

  await getRow(page, 'Missed lesson').click();
  await getField(page, 'Amount').fill('60');
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Missed lesson')).toContainText('Owes $110.00');

  await getRow(page, 'Missed lesson').click();
  await getRow(page, 'Remove').click();
  await completeSheet(page, 'Remove');
  await expect(getStudentHeader(page)).toContainText('$170.00');
});

test('a mistaken fee can be corrected', async ({page, admin}) => {
  await openNewStudent(page, admin);

  await getRow(page, 'Piano with Elena Rossi').click();
  await selectSheetRow(page, 'Edit or end');
  await getField(page, 'Fee').fill('150');
  await getButton(page, 'Save').click();

  await expect(getStudentHeader(page)).toContainText('$150.00');
});

test('a raised fee starts next month', async ({page, admin}) => {
  await addStudents(admin, admin, ['Ben Clarke', 'Ada Clarke']);
  await signIn(page, admin);
  await getFeesTile(page).click();

  await selectStudentAction(page, 'Change a fee');
  await getField(page, 'New fee').fill('180');
  await getButton(page, 'Change fee').click();
  await openStudent(page, 'Ada Clarke');

  await expect(getScreenText(page, /^\$180\.00 a month from/)).toBeVisible();
  await expect(getStudentHeader(page)).toContainText('$170.00');
});

test('a refund beyond the credit creates no debt', async ({page, admin}) => {
  await openNewStudent(page, admin);

  await selectStudentAction(page, 'Refund');
  await fillForm(page, {amount: '50', category: 'Other'});
  await expect(
    page.getByRole('switch', {name: 'Discount the extra $50.00'}),
  ).toBeChecked();
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();

  await expect(getRow(page, 'Discount for refund')).toContainText('−$50.00');
  await expect(getStudentHeader(page)).toContainText('$170.00');
});

test('an admin exports the students', async ({page, admin}) => {
  await addStudents(admin, admin, ['Ben Clarke']);
  await signIn(page, admin);
  await getFeesTile(page).click();
  const download = page.waitForEvent('download');

  await selectStudentAction(page, 'Export students');

  expect((await download).suggestedFilename()).toMatch(
    /^ledgerline-students-.+\.xlsx$/,
  );
});
