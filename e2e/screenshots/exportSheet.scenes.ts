import {DEMO_USERS} from '../../dev/demo/users';
import {getScreenText, openTab} from '../pages/app';
import {openExportSheet, startExport} from '../pages/exportSheet';
import {signIn} from '../pages/signIn';
import {selectFilter} from '../pages/transactionList';
import {
  failRequests,
  restoreRequests,
  setOffline,
  stallRequests,
} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('export from Reports', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Reports');
  await openExportSheet(page);
  await captureScreen(page, 'export/report');

  await failRequests(page, '/exports');
  await startExport(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'export/error');

  await restoreRequests(page);
  await stallRequests(page, '/exports');
  await startExport(page);
  await captureScreen(page, 'export/progress');
});

test('export from Transactions', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openTab(page, 'Transactions');
  await selectFilter(page, 'Category', 'Student Fee');
  await selectFilter(page, 'Payment method', 'Cash');
  await openExportSheet(page);
  await captureScreen(page, 'export/filters');

  await setOffline(page, true);
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'export/offline');
});
