import {createCsvFile} from '../../../dev/support/imports';
import {getButton, getScreenText} from '../../pages/app';
import {
  answerCashBookQuestions,
  changeChoice,
  chooseImportFile,
  chooseOption,
  commitImport,
  getImportTotals,
} from '../../pages/imports';
import {getRow, openSettingsRow} from '../../pages/settings';
import {signIn} from '../../pages/signIn';
import {scrollUntilVisible} from '../../pages/transactionList';
import {createPhotoFile} from '../../support/files';
import {expect, test} from '../../support/fixtures';
import {
  CARD_FILE,
  CASH_BOOK_FILE,
  exportWorkbook,
  GROUPED_ROSTER_FILE,
  UNDATED_ROWS_FILE,
} from '../../support/importFiles';
import {loseWriteResponses, restoreRequests} from '../../support/network';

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

test('undated rows take the date above', async ({page}) => {
  await chooseImportFile(page, 'entries', UNDATED_ROWS_FILE);

  await chooseOption(page, 'Use the date above');
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Import 3 entries')).toBeVisible();
});

test("a roster's headings do not become students", async ({page}) => {
  await chooseImportFile(page, 'students', GROUPED_ROSTER_FILE);

  await chooseOption(page, 'Headings');
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Import 2 students')).toBeVisible();
});

test('a row that was taken for a total can be included', async ({page}) => {
  await chooseImportFile(page, 'entries', CARD_FILE);
  await getButton(page, 'Continue').click();

  await getRow(page, '1 total row').click();
  await getButton(page, 'Not a total: import row 3').click();

  await expect(getImportTotals(page)).toContainText('Net−$75.00');
});

test('a picture is refused with the cause', async ({page}) => {
  await chooseImportFile(page, 'entries', createPhotoFile());

  await expect(getScreenText(page, /^That isn’t a spreadsheet/)).toBeVisible();
});

test('the rows of an exported workbook are duplicates', async ({
  page,
  admin,
}) => {
  await admin.createTransaction();

  await chooseImportFile(page, 'entries', await exportWorkbook(admin));
  await getButton(page, 'Continue').click();

  await expect(getRow(page, '1 already in the books')).toBeVisible();
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});

test('another sheet can be chosen', async ({page, admin}) => {
  await admin.createTransaction();
  await chooseImportFile(page, 'entries', await exportWorkbook(admin));

  await getButton(page, 'Change').click();
  await getRow(page, 'Sheet').click();
  await chooseOption(page, 'Summary');

  await expect(getScreenText(page, /^Sheet “Summary”/)).toBeVisible();
});

test('a row that was taken for the header can be read as a student', async ({
  page,
}) => {
  await chooseImportFile(
    page,
    'students',
    createCsvFile('Choir.csv', ['Kofi Boateng,free', 'Mia Chen,120']),
  );

  await getButton(page, 'Change').click();
  await getRow(page, 'Column names').click();
  await chooseOption(page, 'None');
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Import 2 students')).toBeEnabled();
});

test('the skipped rows continue after the first 1,000', async ({page}) => {
  const lines = Array<string>(1005).fill('1999-11-03,-20.00');
  await chooseImportFile(
    page,
    'entries',
    createCsvFile('Old.csv', ['Date,Amount', ...lines]),
  );
  await getButton(page, 'Continue').click();

  await getRow(page, '1,005 dates are too early').click();

  await scrollUntilVisible(
    page.getByTestId('skipped-list'),
    page.getByTestId('skipped-row').filter({hasText: 'Row 1006'}),
  );
});

test('skipping every row can be reversed', async ({page}) => {
  await chooseImportFile(page, 'entries', CARD_FILE);
  await getButton(page, 'Continue').click();
  await changeChoice(page, 'Card', 'Skip');
  await expect(getButton(page, 'Nothing to import')).toBeVisible();

  await changeChoice(page, 'Card', 'Cash');

  await expect(getButton(page, 'Import 1 entry')).toBeEnabled();
});
