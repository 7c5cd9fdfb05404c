import type {Page} from '@playwright/test';
import {DEMO_USERS} from '../../dev/demo/users';
import type {PasswordLogin} from '../../src/types/api.generated';
import {getButton, getScreenText} from '../pages/app';
import {getField, getRow, goBack, openSettingsRow} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {
  getFeesTile,
  openStudent,
  searchStudents,
  selectSheetRow,
  selectStudentAction,
} from '../pages/students';
import {fillForm} from '../pages/transactionForm';
import {
  failRequests,
  restoreRequests,
  setOffline,
  stallRequests,
} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

async function openStudents(page: Page, login: PasswordLogin) {
  await signIn(page, login);
  await getFeesTile(page).click();
  await expect(getScreenText(page, 'Owing')).toBeVisible();
}

test('a teacher collects from siblings', async ({page}) => {
  await openStudents(page, DEMO_USERS.priya);
  await captureScreen(page, 'students/teacher');

  await getButton(page, 'Collect from Ben Clarke').click();
  await getButton(page, 'Add a student').click();
  await captureScreen(page, 'students/picker');
  await selectSheetRow(page, 'Ada Clarke');
  await captureScreen(page, 'students/siblings');

  await getButton(page, 'Submit').click();
  await expect(getScreenText(page, 'History')).toBeVisible();
  await captureScreen(page, 'students/entry');
  await getButton(page, 'Share receipt').click();
  await captureScreen(page, 'students/receipt');
});

test('a teacher’s student', async ({page}) => {
  await openStudents(page, DEMO_USERS.priya);
  await openStudent(page, 'Omar Haddad');
  await captureScreen(page, 'students/student-teacher');

  await getButton(page, /^Collect/).click();
  await getButton(page, 'Save draft').click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Collect/).click();
  await captureScreen(page, 'students/existing-draft');
  await getButton(page, 'Dismiss').click({position: {x: 5, y: 5}});

  await getButton(page, 'Remind').click();
  await captureScreen(page, 'students/reminder');
});

test('an admin’s list', async ({page}) => {
  await openStudents(page, DEMO_USERS.elena);
  await captureScreen(page, 'students/admin');

  await getButton(page, 'Add student').click();
  await captureScreen(page, 'students/new');
  await goBack(page);
  await selectStudentAction(page, 'Change a fee');
  await captureScreen(page, 'students/fee-change');
  await goBack(page);
  await selectStudentAction(page, 'Months without fees');
  await getButton(page, 'Previous year').click();
  await captureScreen(page, 'students/fee-free-months');
  await goBack(page);

  await searchStudents(page, 'theremin');
  await expect(getScreenText(page, 'No students found')).toBeVisible();
  await captureScreen(page, 'students/no-match');
});

test('an admin’s student', async ({page}) => {
  await openStudents(page, DEMO_USERS.elena);
  await searchStudents(page, 'Omar');
  await openStudent(page, 'Omar Haddad');
  await expect(getRow(page, 'Missed lesson')).toBeVisible();
  await captureScreen(page, 'students/student-admin');

  await getRow(page, 'Missed lesson').click();
  await captureScreen(page, 'students/adjustment');
  await goBack(page);
  await getRow(page, 'Violin with Priya Nair').click();
  await captureScreen(page, 'students/enrollment-menu');
  await selectSheetRow(page, 'Edit or end');
  await expect(getField(page, 'Fee')).toBeVisible();
  await captureScreen(page, 'students/enrollment');
  await goBack(page);

  await selectStudentAction(page, 'Refund');
  await fillForm(page, {amount: '40', category: 'Other'});
  await captureScreen(page, 'students/refund');
});

test('a statement while offline', async ({page}) => {
  await openStudents(page, DEMO_USERS.elena);
  await setOffline(page, true);
  await openStudent(page, 'Eli Brooks');
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'students/statement-offline');
});

test('students while loading', async ({page}) => {
  await stallRequests(page, '/students');
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Students');
  await captureScreen(page, 'students/loading');
});

test('students after an error, and without any', async ({page}) => {
  await failRequests(page, '/students');
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Students');
  await expect(getScreenText(page, 'Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'students/error');

  await restoreRequests(page);
  await page.route('**/students', route => route.fulfill({json: []}));
  await getButton(page, 'Try again').click();
  await expect(getScreenText(page, 'No students yet')).toBeVisible();
  await captureScreen(page, 'students/empty');
});
