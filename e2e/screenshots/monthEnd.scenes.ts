import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {getDeviceToday, shiftDate} from '../../src/domain/dates';
import {shiftPeriod} from '../../src/domain/periods';
import {getButton, getScreenText, openTab} from '../pages/app';
import {confirmClosing} from '../pages/closing';
import {getPeriodTitle, selectPeriod} from '../pages/reports';
import {goBack, openSettingsRow} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('month end', async ({page, server}) => {
  const date = shiftPeriod('month', getDeviceToday(), -1);
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const staff = await UserClient.signIn(server.url, DEMO_USERS.tom);
  await staff.createTransaction({description: 'Recital hall deposit', date});
  await staff.createTransaction({
    description: 'Practice room',
    date,
    is_draft: true,
  });
  await admin.post('/recurring-transactions', {
    ...(await admin.createTransaction({description: 'Storage unit'})),
    frequency: 'monthly',
    start_date: date,
  });
  await admin.updateSettings({closed_through_date: shiftDate(date, -1)});
  await signIn(page, DEMO_USERS.elena);
  await getButton(page, /has ended/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'month-end/dashboard');

  await openTab(page, 'Reports');
  await getButton(page, 'Previous month').click();
  await expect(page.getByTestId('report-net')).toBeVisible();
  await captureScreen(page, 'month-end/report-open');

  await getButton(page, /has ended/).click();
  await getButton(page, /Storage unit.*Due/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'month-end/unresolved');

  await confirmClosing(page);
  await expect(getButton(page, /^Export /)).toBeVisible();
  await captureScreen(page, 'month-end/closed');

  await goBack(page);
  await expect(getButton(page, /is closed/)).toBeVisible();
  await captureScreen(page, 'month-end/report-closed');

  await admin.updateSettings({closed_through_date: shiftDate(date, -1)});
  await openTab(page, 'Approvals');
  await expect(getButton(page, /The books are reopened/)).toBeVisible();
  await captureScreen(page, 'month-end/reopened');
});

test('fiscal year', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Name and currency');
  await getButton(page, /^Financial year starts in/).click();
  await captureScreen(page, 'fiscal-year/months');

  await page.getByRole('radio', {name: 'September'}).click();
  await captureScreen(page, 'fiscal-year/form');

  await getButton(page, 'Save').click();
  await expect(getScreenText(page, 'School settings saved')).toBeVisible();
  await openTab(page, 'Reports');
  await selectPeriod(page, 'Year');
  await expect(getPeriodTitle(page)).toContainText('–');
  await expect(page.getByTestId('report-net')).toBeVisible();
  await captureScreen(page, 'fiscal-year/report');
});
