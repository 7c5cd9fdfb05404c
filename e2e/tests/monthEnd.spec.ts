import {getDeviceToday, shiftDate} from '../../src/domain/dates';
import {getPeriodRange, shiftPeriod} from '../../src/domain/periods';
import {getButton, getScreenText, openTab} from '../pages/app';
import {confirmClosing, openCloseBooks} from '../pages/closing';
import {exportFile, openExportSheet} from '../pages/exportSheet';
import {getPeriodTitle, selectPeriod} from '../pages/reports';
import {openSettingsRow} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {expect, test} from '../support/fixtures';

test('an admin closes and exports last month from the Dashboard', async ({
  page,
  admin,
}) => {
  const {from, to} = getPeriodRange(
    'month',
    shiftPeriod('month', getDeviceToday(), -1),
  );
  await admin.createTransaction({description: 'Hall', date: to});
  await admin.updateSettings({closed_through_date: shiftDate(from, -1)});
  await signIn(page, admin);

  await getButton(page, /has ended/).click();
  await confirmClosing(page);
  await getButton(page, /^Export /).click();
  const file = await exportFile(page, 'CSV file');

  expect(file.name).toBe(`ledgerline-${from}-to-${to}.csv`);
  expect(file.content).toContain(',Hall,');
});

test('only the occurrences that are due in the period are listed', async ({
  page,
  admin,
}) => {
  await admin.post('/recurring-transactions', {
    ...(await admin.createTransaction({description: 'Storage unit'})),
    frequency: 'monthly',
    start_date: shiftPeriod('month', getDeviceToday(), -1),
  });
  await signIn(page, admin);

  await openCloseBooks(page);

  await expect(getButton(page, /Storage unit.*Due/)).toHaveCount(1);
  await expect(
    getScreenText(page, '1 entry isn’t in these totals'),
  ).toBeVisible();
});

test('a saved fiscal year names the export of the Year report', async ({
  page,
  admin,
}) => {
  await page.clock.setSystemTime('2025-03-31T12:00:00Z');
  await signIn(page, admin);
  await openSettingsRow(page, 'Name and currency');
  await getButton(page, /^Financial year starts in/).click();
  await page.getByRole('radio', {name: 'September'}).click();
  await getButton(page, 'Save').click();
  await expect(getScreenText(page, 'School settings saved')).toBeVisible();

  await openTab(page, 'Reports');
  await selectPeriod(page, 'Year');
  await expect(getPeriodTitle(page)).toHaveText('2024–25');
  await openExportSheet(page);
  const file = await exportFile(page, 'Excel workbook');

  expect(file.name).toBe('ledgerline-2024–25.xlsx');
});
