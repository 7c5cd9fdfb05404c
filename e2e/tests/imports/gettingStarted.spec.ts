import type {Page} from '@playwright/test';
import type {TemporaryServer} from '../../../dev/support/temporaryServer';
import {getButton, getScreenText, openTab} from '../../pages/app';
import {
  answerCashBookQuestions,
  changeChoice,
  chooseImportFile,
  chooseOption,
  commitImport,
  getImportTotals,
} from '../../pages/imports';
import {
  completeSheet,
  getField,
  getRow,
  goBack,
  openSettingsRow,
} from '../../pages/settings';
import {submitSignInForm} from '../../pages/signIn';
import {expect, test} from '../../support/fixtures';
import {CASH_BOOK_FILE, ROSTER_FILE} from '../../support/importFiles';

async function completeSetup(page: Page, server: TemporaryServer) {
  const owner = await server.addUser('Elena Rossi', 'admin');
  await page.goto('/');
  await submitSignInForm(page, owner);
  await getField(page, 'School name').fill('Riverside Music');
  await getButton(page, 'Open the books').click();
  return owner;
}

test('an empty school imports its students and entries, and undoes the entries', async ({
  page,
  server,
}) => {
  const owner = await completeSetup(page, server);
  await expect(getScreenText(page, '0 of 4 done')).toBeVisible();

  await getRow(page, 'Add students').click();
  await getRow(page, 'Import a spreadsheet').click();
  await chooseImportFile(page, 'students', ROSTER_FILE);
  await chooseOption(page, 'Next month');
  await getButton(page, 'Continue').click();
  await expect(getImportTotals(page)).toContainText('Owed today$60.00');
  await commitImport(page, '3 students');
  expect(await owner.get('/students')).toHaveLength(3);

  await chooseImportFile(page, 'entries', CASH_BOOK_FILE);
  await expect(getButton(page, '2 questions to answer')).toBeDisabled();
  await answerCashBookQuestions(page);
  await getButton(page, 'Continue').click();
  await changeChoice(page, 'Hall hire', 'Events');
  await expect(getImportTotals(page)).toContainText('Net$804.50');
  await commitImport(page, '6 entries');
  await goBack(page);
  await expect(getScreenText(page, '2 of 4 done')).toBeVisible();

  await getScreenText(page, 'Winter recital').click();
  await expect(page.getByTestId('transaction-header')).toContainText(
    'Imported',
  );
  await expect(getScreenText(page, 'Events')).toBeVisible();
  await expect(getScreenText(page, 'Sat, Dec 6, 2025')).toBeVisible();
  await goBack(page);

  await openSettingsRow(page, 'Import');
  await getButton(page, 'Undo the import of Cash book.csv').click();
  await completeSheet(page, 'Undo import');
  await goBack(page);
  await openTab(page, 'Dashboard');
  await expect(getScreenText(page, '1 of 4 done')).toBeVisible();
  expect(await owner.listTransactions()).toEqual([]);
});

test('the checklist opens the invitation form', async ({page, server}) => {
  await completeSetup(page, server);

  await getRow(page, 'Invite teachers').click();

  await expect(getButton(page, 'Send invitation')).toBeVisible();
});

test('the checklist opens the set-up of Balances', async ({page, server}) => {
  await completeSetup(page, server);

  await getRow(page, 'Enter opening balances').click();

  await expect(getButton(page, 'Set up Balances')).toBeVisible();
});
