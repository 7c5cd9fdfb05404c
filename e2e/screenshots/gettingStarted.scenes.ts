import {DEMO_USERS, SCHOOL_NAME} from '../../dev/demo/users';
import {runQuery} from '../../dev/support/database';
import {getButton, getScreenText} from '../pages/app';
import {getField, getRow} from '../pages/settings';
import {submitSignInForm} from '../pages/signIn';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('the checklist after the first-run set-up', async ({page, server}) => {
  await runQuery(
    server.config.databaseUrl,
    `TRUNCATE transactions, recurring_transactions, students CASCADE;
    UPDATE settings
    SET setup_completed = false, shows_getting_started = true, balances_start_date = NULL`,
  );
  await page.goto('/');
  await submitSignInForm(page, DEMO_USERS.elena);
  await getField(page, 'School name').fill(SCHOOL_NAME);
  await getButton(page, 'Open the books').click();
  await expect(getScreenText(page, '1 of 4 done')).toBeVisible();
  await captureScreen(page, 'getting-started/checklist');

  await getRow(page, 'Add students').click();
  await captureScreen(page, 'getting-started/add-students');
});
