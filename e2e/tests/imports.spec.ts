import {getButton, getScreenText, openTab} from '../pages/app';
import {
  answerCashBookQuestions,
  changeChoice,
  chooseImportFile,
  chooseOption,
  commitImport,
  getImportTotals,
} from '../pages/imports';
import {
  completeSheet,
  getField,
  getRow,
  goBack,
  openSettingsRow,
} from '../pages/settings';
import {signIn, submitSignInForm} from '../pages/signIn';
import {createPhotoFile} from '../support/files';
import {expect, test} from '../support/fixtures';
import {
  CASH_BOOK_FILE,
  createCsvFile,
  ROSTER_FILE,
} from '../support/importFiles';
import {loseWriteResponses, restoreRequests} from '../support/network';

test('an empty school imports its students and entries, and undoes the entries', async ({
  page,
  server,
}) => {
  const owner = await server.addUser('Elena Rossi', 'admin');
  await page.goto('/');
  await submitSignInForm(page, owner);
  await getField(page, 'School name').fill('Riverside Music');
  await getButton(page, 'Open the books').click();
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

test.describe('on the Import screen', () => {
  test.beforeEach(async ({page, admin}) => {
    await signIn(page, admin);
    await openSettingsRow(page, 'Import');
  });

  test('the example file is imported once, although a response is lost', async ({
    page,
    admin,
  }) => {
    const download = page.waitForEvent('download');
    await getButton(page, 'Example file of entries').click();
    await chooseImportFile(page, 'entries', await (await download).path());
    await getButton(page, 'Continue').click();
    await loseWriteResponses(page, '/imports');
    await getButton(page, 'Import 4 entries').click();
    await expect(getScreenText(page, /^Needs connection/)).toBeVisible();

    await restoreRequests(page);
    await commitImport(page, '4 entries');

    expect(await admin.listTransactions()).toHaveLength(4);
  });

  test('a column that the admin removes is not imported', async ({
    page,
    admin,
  }) => {
    await chooseImportFile(page, 'entries', CASH_BOOK_FILE);
    await answerCashBookQuestions(page);

    await changeChoice(page, 'Description', 'No column');
    await getButton(page, 'Continue').click();
    await commitImport(page, '6 entries');

    expect(
      (await admin.listTransactions()).filter(({description}) => description),
    ).toEqual([]);
  });

  test('a row that was taken for a total can be included', async ({page}) => {
    await chooseImportFile(
      page,
      'entries',
      createCsvFile('Card.csv', [
        'Date,Description,Amount,Payment method',
        '2025-11-03,Strings,-20.00,Card',
        '2025-11-04,Total,-55.00,Card',
      ]),
    );
    await getButton(page, 'Continue').click();

    await getRow(page, '1 total row').click();
    await getButton(page, 'Not a total: import row 3').click();

    await expect(getImportTotals(page)).toContainText('Net−$75.00');
  });

  test('a picture is refused with the cause', async ({page}) => {
    await chooseImportFile(page, 'entries', createPhotoFile());

    await expect(
      getScreenText(page, /^That isn’t a spreadsheet/),
    ).toBeVisible();
  });
});
