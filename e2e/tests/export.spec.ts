import {getDeviceToday} from '../../src/domain/dates';
import {getPeriodRange, shiftPeriod} from '../../src/domain/periods';
import {getButton, openTab} from '../pages/app';
import {exportFile, openExportSheet, startExport} from '../pages/exportSheet';
import {signIn} from '../pages/signIn';
import {selectFilter} from '../pages/transactionList';
import {expect, test} from '../support/fixtures';
import {failRequests, restoreRequests, stallRequests} from '../support/network';

const DESCRIPTION_COLUMN_INDEX = 5;

/** No field of `csv` may contain a comma or a line break. */
function listDescriptions(csv: string) {
  const [, ...rows] = csv.trim().split(/\r?\n/);
  return rows.map(row => row.split(',')[DESCRIPTION_COLUMN_INDEX]).sort();
}

test.describe('the export of a closed month', () => {
  const {from, to} = getPeriodRange(
    'month',
    shiftPeriod('month', getDeviceToday(), -1),
  );

  test.beforeEach(async ({page, admin}) => {
    await admin.createTransaction({description: 'First day', date: from});
    await admin.createTransaction({description: 'Last day', date: to});
    await admin.createTransaction({description: 'Current month'});
    await admin.updateSettings({closed_through_date: to});
    await signIn(page, admin);
    await openTab(page, 'Reports');
    await getButton(page, 'Previous month').click();
    await openExportSheet(page);
  });

  test('has the date range in its file name', async ({page}) => {
    const file = await exportFile(page, 'CSV file');

    expect(file.name).toBe(`ledgerline-${from}-to-${to}.csv`);
  });

  test('contains only the transactions of that month', async ({page}) => {
    const file = await exportFile(page, 'CSV file');

    expect(listDescriptions(file.content)).toEqual(['First day', 'Last day']);
  });
});

test('Reports exports a range other than its period', async ({page, admin}) => {
  for (const date of ['2025-02-09', '2025-02-10', '2025-03-31']) {
    await admin.createTransaction({description: `On ${date}`, date});
  }
  await page.clock.setSystemTime('2025-03-31T12:00:00Z');
  await signIn(page, admin);
  await openTab(page, 'Reports');
  await openExportSheet(page);

  await getButton(page, /^From:/).click();
  await getButton(page, 'Previous month').click();
  await getButton(page, '10 February 2025').click();
  const file = await exportFile(page, 'CSV file');

  expect(listDescriptions(file.content)).toEqual([
    'On 2025-02-10',
    'On 2025-03-31',
  ]);
});

test.describe('the export of a filtered list', () => {
  test.beforeEach(async ({page, admin, staff}) => {
    await admin.createTransaction({description: 'Approved rent'});
    await admin.createTransaction({
      description: 'Fee',
      category: 'Student Fee',
    });
    await staff.createTransaction({description: 'Pending rent'});
    await signIn(page, admin);
    await openTab(page, 'Transactions');
    await selectFilter(page, 'Category', 'Rent');
    await openExportSheet(page);
  });

  test('states its scope in the sheet', async ({page}) => {
    await expect(page.getByRole('dialog')).toContainText(
      /Approved entries only\s*All dates · Rent/,
    );
  });

  test('contains only the approved transactions that match', async ({page}) => {
    const file = await exportFile(page, 'CSV file');

    expect(listDescriptions(file.content)).toEqual(['Approved rent']);
  });
});

test.describe('an export can be repeated', () => {
  test.beforeEach(async ({page, admin}) => {
    await signIn(page, admin);
    await openTab(page, 'Reports');
    await openExportSheet(page);
  });

  test('after it is cancelled', async ({page}) => {
    await stallRequests(page, '/exports');
    await startExport(page);
    await expect(
      page.getByRole('progressbar', {name: 'Preparing'}),
    ).toBeVisible();

    await getButton(page, 'Cancel export').click();
    await restoreRequests(page);

    expect((await exportFile(page, 'Excel workbook')).name).toMatch(/\.xlsx$/);
  });

  test('after it fails', async ({page}) => {
    await failRequests(page, '/exports');
    await startExport(page);
    await expect(page.getByRole('alert')).toContainText('school’s server');

    await restoreRequests(page);

    expect((await exportFile(page, 'Workbook and receipts')).name).toMatch(
      /\.zip$/,
    );
  });
});
