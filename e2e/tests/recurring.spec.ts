import type {Page} from '@playwright/test';
import type {UserClient} from '../../dev/support/userClient';
import {getButton, getScreenText} from '../pages/app';
import {
  createRecurring,
  getDueNotice,
  getOccurrence,
  getOccurrenceAmount,
  skipOccurrence,
} from '../pages/recurring';
import {
  completeSheet,
  getRow,
  goBack,
  openSettingsRow,
} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {openTransaction, selectMenuAction} from '../pages/transactionDetail';
import {fillForm, getAddButton, getChoice} from '../pages/transactionForm';
import {expect, test} from '../support/fixtures';
import {loseWriteResponses} from '../support/network';

const RENT = {description: 'Studio rent', amount_minor: 90_000};

async function openDueNow(page: Page, admin: UserClient) {
  await signIn(page, admin);
  await getDueNotice(page).click();
}

async function openRentForm(page: Page, admin: UserClient) {
  await createRecurring(admin, {...RENT, date: '2099-01-01'});
  await signIn(page, admin);
  await openSettingsRow(page, 'Repeating entries');
  await getRow(page, 'Studio rent').click();
}

test('Repeat lists the transaction in Settings, with nothing due', async ({
  page,
  admin,
}) => {
  await admin.createTransaction(RENT);
  await signIn(page, admin);
  await openTransaction(page, 'Studio rent');

  await selectMenuAction(page, 'Repeat');
  await page.getByRole('radio', {name: 'Every 2 weeks'}).click();
  await completeSheet(page, 'Repeat');

  await goBack(page);
  await openSettingsRow(page, 'Repeating entries');
  await expect(getRow(page, 'Studio rent')).toContainText('Every 2 weeks');
  expect(await admin.get('/occurrences')).toEqual([]);
});

test('one request saves a changed amount, skips a row and leaves another due', async ({
  page,
  admin,
}) => {
  await createRecurring(admin, RENT);
  await createRecurring(admin, {description: 'Cleaning'});
  await createRecurring(admin, {description: 'Electricity'});
  await openDueNow(page, admin);

  await getOccurrenceAmount(page, 'Studio rent').fill('950');
  await skipOccurrence(page, 'Cleaning');
  await getOccurrence(page, 'Electricity').click();
  await getButton(page, 'Save 1 and skip 1').click();

  await expect(getButton(page, '1 repeating entry is due')).toBeVisible();
  expect(await admin.listTransactions()).toMatchObject([
    {description: 'Studio rent', amount_minor: 95_000, status: 'approved'},
  ]);
});

test('an occurrence with an archived category is saved after an edit', async ({
  page,
  admin,
}) => {
  const rent = await createRecurring(admin, RENT);
  await admin.patch(`/categories/${rent.category_id}`, {archived: true});
  await openDueNow(page, admin);
  await expect(getScreenText(page, 'Its category is archived')).toBeVisible();

  await getButton(page, /^Edit: Studio rent/).click();
  await fillForm(page, {category: 'Other'});
  await getButton(page, 'Save').click();
  await getButton(page, 'Save 1 entry').click();

  await expect(getAddButton(page)).toBeVisible();
  expect(await admin.listTransactions()).toHaveLength(1);
});

test('an occurrence in a closed period is saved on an open date', async ({
  page,
  admin,
}) => {
  const {id} = await createRecurring(admin, {...RENT, date: '2020-01-31'});
  await admin.patch(`/recurring-transactions/${id}`, {end_date: '2020-01-31'});
  await admin.updateSettings({closed_through_date: '2020-01-31'});
  await openDueNow(page, admin);
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getButton(page, 'Change date').click();
  await getButton(page, '3 February 2020').click();
  await getButton(page, 'Save 1 entry').click();

  await expect(getAddButton(page)).toBeVisible();
  expect(await admin.listTransactions()).toMatchObject([{date: '2020-02-03'}]);
});

test('an occurrence that another admin skips first is reported', async ({
  page,
  admin,
  server,
}) => {
  const otherAdmin = await server.addUser('Marcus Bell', 'admin');
  const {id, start_date} = await createRecurring(admin, RENT);
  await openDueNow(page, admin);
  await page.route('**/occurrences', async route => {
    if (route.request().method() === 'POST') {
      await otherAdmin.post('/occurrences', {
        items: [
          {recurring_transaction_id: id, due_date: start_date, action: 'skip'},
        ],
      });
    }
    await route.fallback();
  });

  await getButton(page, 'Save 1 entry').click();

  await expect(
    getScreenText(page, /^Marcus Bell skipped Studio rent/),
  ).toBeVisible();
  expect(await admin.listTransactions()).toEqual([]);
});

test('a save whose response is lost ends without a failure', async ({
  page,
  admin,
}) => {
  await createRecurring(admin, RENT);
  await openDueNow(page, admin);
  await loseWriteResponses(page, '/occurrences');

  await getButton(page, 'Save 1 entry').click();

  await expect(getScreenText(page, 'Nothing is due')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await admin.listTransactions()).toHaveLength(1);
});

test('Settings adds a recurring transaction that is due today', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await openSettingsRow(page, 'Repeating entries');

  await getButton(page, 'Add repeating entry').click();
  await fillForm(page, {amount: '1200', category: 'Salary'});
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Salary')).toContainText('−$1,200.00');
  await expect(getDueNotice(page)).toBeVisible();
});

test('a new amount keeps the schedule', async ({page, admin}) => {
  await openRentForm(page, admin);

  await fillForm(page, {amount: '950'});
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Studio rent')).toContainText('−$950.00');
  expect(await admin.get('/recurring-transactions')).toHaveLength(1);
});

test('a new frequency ends the schedule and starts another', async ({
  page,
  admin,
}) => {
  await openRentForm(page, admin);

  await getButton(page, 'Repeats: Monthly').click();
  await getChoice(page, 'Yearly').click();
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Studio rent')).toContainText('Yearly');
  expect(await admin.get('/recurring-transactions')).toMatchObject([
    {frequency: 'monthly', next_due_date: null},
    {frequency: 'yearly', next_due_date: '2099-01-01'},
  ]);
});

test('an ended recurring transaction leaves the list', async ({
  page,
  admin,
}) => {
  await openRentForm(page, admin);

  await getRow(page, 'End repeating entry').click();
  await completeSheet(page, 'End it');

  await expect(getScreenText(page, 'Nothing repeats yet')).toBeVisible();
});
