import {DEMO_USERS} from '../../dev/demo/users';
import {getDeviceToday, shiftDate} from '../../src/domain/dates';
import {getButton, getScreenText, openTab} from '../pages/app';
import {getChartColumns, getReportTotal, selectPeriod} from '../pages/reports';
import {signIn} from '../pages/signIn';
import {
  failRequests,
  restoreRequests,
  setOffline,
  stallRequests,
} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';
import {addLongestContent} from './support/longestContent';

test('reports of each period', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Reports');
  for (const period of ['Day', 'Week', 'Month'] as const) {
    await selectPeriod(page, period);
    await expect(getReportTotal(page, 'net')).toBeVisible();
    await captureScreen(page, `reports/${period.toLowerCase()}`);
  }

  await getButton(page, 'Previous month').click();
  await expect(getReportTotal(page, 'net')).toBeVisible();
  await captureScreen(page, 'reports/whole-month');

  await page
    .getByTestId('report-donut')
    .last()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'reports/donut');

  await selectPeriod(page, 'Year');
  await expect(getChartColumns(page)).toHaveCount(12);
  await captureScreen(page, 'reports/year');

  await getScreenText(
    page,
    'Income by payment method',
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports/breakdowns');
});

test('reports with the longest content', async ({page, server}) => {
  const admin = await addLongestContent(server);
  await admin.updateSettings({
    currency: 'EUR',
    closed_through_date: shiftDate(getDeviceToday(), -1),
  });
  await signIn(page, admin);
  await openTab(page, 'Reports');
  await page.getByRole('radio', {name: 'USD'}).click();
  await expect(getChartColumns(page).first()).toBeVisible();
  await captureScreen(page, 'reports/longest');

  await getScreenText(page, 'Expense by category').evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, 'reports/longest-breakdowns');
});

test('reports without figures', async ({page}) => {
  await signIn(page, DEMO_USERS.lucas);
  await openTab(page, 'Reports');
  await expect(getReportTotal(page, 'net')).toBeVisible();
  await captureScreen(page, 'reports/staff-empty');

  await failRequests(page, '/reports');
  await selectPeriod(page, 'Day');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'reports/error');

  await restoreRequests(page);
  await stallRequests(page, '/reports');
  await selectPeriod(page, 'Week');
  await captureScreen(page, 'reports/loading');

  await setOffline(page, true);
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'reports/offline');
});
