import type {Page} from '@playwright/test';
import {DEMO_USERS} from '../../dev/demo/users';
import {createCsvFile} from '../../dev/support/imports';
import {UserClient} from '../../dev/support/userClient';
import {getButton, getScreenText} from '../pages/app';
import {
  answerCashBookQuestions,
  changeChoice,
  chooseImportFile,
  chooseOption,
  commitImport,
} from '../pages/imports';
import {
  completeSheet,
  getRow,
  goBack,
  openSettingsRow,
} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {createPhotoFile} from '../support/files';
import {
  CASH_BOOK_FILE,
  exportWorkbook,
  GROUPED_ROSTER_FILE,
  ROSTER_FILE,
  UNDATED_ROWS_FILE,
} from '../support/importFiles';
import {setOffline, stallRequests} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

async function captureSheet(page: Page, name: string) {
  await captureScreen(page, name);
  await getButton(page, 'Dismiss').click({position: {x: 4, y: 4}});
}

test.beforeEach(async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Import');
});

test('choosing a file', async ({page}) => {
  await expect(getScreenText(page, /^Nothing imported yet/)).toBeVisible();
  await captureScreen(page, 'imports/start');

  await chooseImportFile(page, 'entries', createPhotoFile());
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureSheet(page, 'imports/refused');

  await stallRequests(page, '/imports');
  await chooseImportFile(page, 'entries', CASH_BOOK_FILE);
  await captureSheet(page, 'imports/uploading');

  await setOffline(page, true);
  await expect(getButton(page, 'Choose a file of students')).toBeDisabled();
  await captureScreen(page, 'imports/offline');
});

test('questions and columns', async ({page}) => {
  await chooseImportFile(
    page,
    'entries',
    createCsvFile('Kontoauszug November bis Dezember.csv', [
      'Datum;Verwendungszweck;Betrag;S/H',
      '17.11.2025;Unterricht;1.200,00;H',
      '18.11.2025;Noten;85,50;S',
    ]),
  );
  await expect(getScreenText(page, 'What does “H” mean?')).toBeVisible();
  await captureScreen(page, 'imports/direction-codes');

  await getButton(page, 'Change').click();
  await captureSheet(page, 'imports/change-file');

  await getButton(page, /^Amount: /).click();
  await captureSheet(page, 'imports/change-column');

  await getRow(page, 'Use another column').scrollIntoViewIfNeeded();
  await captureScreen(page, 'imports/columns');
});

test('rows without a date', async ({page}) => {
  await chooseImportFile(page, 'entries', UNDATED_ROWS_FILE);
  await chooseOption(page, 'Use the date above');
  await captureScreen(page, 'imports/missing-dates');
});

test('importing entries', async ({page}) => {
  await chooseImportFile(page, 'entries', CASH_BOOK_FILE);
  await answerCashBookQuestions(page);
  await getButton(page, 'Change').scrollIntoViewIfNeeded();
  await captureScreen(page, 'imports/question');

  await getButton(page, 'Continue').click();
  await changeChoice(page, 'Fees', 'Student Fee');
  await expect(getButton(page, 'Fees: Student Fee')).toBeVisible();
  await captureScreen(page, 'imports/review');

  await getRow(page, 'See each month').click();
  await captureSheet(page, 'imports/months');

  await getRow(page, '1 date can’t be read').click();
  await expect(page.getByTestId('skipped-row')).toBeVisible();
  await captureScreen(page, 'imports/left-out');

  await goBack(page);
  await getButton(page, 'Import 6 entries').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'imports/done');
});

test('a workbook with several sheets', async ({page, server}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  await chooseImportFile(page, 'entries', await exportWorkbook(admin));
  const notice = getScreenText(page, /^Reading 1 of/);
  await expect(notice).toBeVisible();
  await captureScreen(page, 'imports/workbook');

  await notice.click();
  await captureSheet(page, 'imports/change-sheet');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Nothing to import')).toBeVisible();
  await captureScreen(page, 'imports/nothing-new');
});

test('questions about a roster', async ({page}) => {
  await chooseImportFile(
    page,
    'students',
    createCsvFile('Pupils.csv', [
      'Name,Instrument,Balance',
      'Ines Duarte,Piano,-60.00',
      'Ines Duarte,Cello,-20.00',
    ]),
  );
  await expect(getButton(page, '2 questions to answer')).toBeVisible();
  await captureScreen(page, 'imports/roster-questions');
});

test('a roster with headings', async ({page}) => {
  await chooseImportFile(page, 'students', GROUPED_ROSTER_FILE);
  await expect(getButton(page, '1 question to answer')).toBeVisible();
  await captureScreen(page, 'imports/roster-headings');
});

test('importing students', async ({page}) => {
  await chooseImportFile(page, 'students', ROSTER_FILE);
  await chooseOption(page, 'Next month');
  await captureScreen(page, 'imports/students-question');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'imports/students-review');

  await getRow(page, 'See the list').click();
  await captureSheet(page, 'imports/students-list');

  await commitImport(page, '3 students');
  const undoButton = getButton(page, 'Undo the import of Students.csv');
  await undoButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'imports/history');

  await undoButton.click();
  await captureScreen(page, 'imports/undo');

  await completeSheet(page, 'Undo import');
  await expect(undoButton).toBeHidden();
  await captureScreen(page, 'imports/undone');
});
