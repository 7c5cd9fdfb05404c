import {format} from 'date-fns/format';
import {
  getDeviceToday,
  parseCalendarDate,
  shiftDate,
} from '../../../src/domain/dates';
import {getPeriodRange, shiftPeriod} from '../../../src/domain/periods';
import {getButton, getScreenText} from '../../pages/app';
import {
  confirmClosing,
  getClosingEvents,
  getClosingStatus,
  getClosingTotals,
  openCloseBooks,
  reopenBooks,
} from '../../pages/closing';
import {completeSheet} from '../../pages/settings';
import {signIn} from '../../pages/signIn';
import {getSheetButton} from '../../pages/transactionDetail';
import {expect, test} from '../../support/fixtures';
import {loseWriteResponses, restoreRequests} from '../../support/network';

const lastMonth = getPeriodRange(
  'month',
  shiftPeriod('month', getDeviceToday(), -1),
);

test.beforeEach(({page, admin}) => signIn(page, admin));

test('the totals cover the approved transactions through last month', async ({
  page,
  admin,
}) => {
  await admin.createTransaction({
    category: 'Student Fee',
    amount_minor: 18000,
    date: lastMonth.from,
  });
  await admin.createTransaction({amount_minor: 4550, date: lastMonth.to});
  await admin.createTransaction({date: shiftDate(lastMonth.to, 1)});

  await openCloseBooks(page);

  await expect(getClosingTotals(page)).toHaveText(
    '2 approved entries Income +$180.00 Expense −$45.50 Net $134.50',
    {useInnerText: true},
  );
});

test('only the period’s pending transactions are listed', async ({
  page,
  staff,
}) => {
  await staff.createTransaction({description: 'Hall', date: lastMonth.to});
  await staff.createTransaction({description: 'Strings'});

  await openCloseBooks(page);

  await expect(
    getScreenText(page, '1 entry isn’t in these totals'),
  ).toBeVisible();
  await expect(getScreenText(page, 'Hall')).toBeVisible();
  await expect(getScreenText(page, 'Strings')).toBeHidden();
});

test('closing locks the dates through the end of last month', async ({
  page,
  admin,
}) => {
  await openCloseBooks(page);

  await confirmClosing(page);

  await expect(getClosingStatus(page)).toContainText('Closed through');
  expect(await admin.get('/settings')).toMatchObject({
    closed_through_date: lastMonth.to,
  });
});

test('an admin closes through a chosen date', async ({page, admin}) => {
  await openCloseBooks(page);

  await getButton(page, /^Last day to close/).click();
  await getButton(
    page,
    format(parseCalendarDate(lastMonth.from), 'd MMMM yyyy'),
  ).click();
  await confirmClosing(page);

  expect(await admin.get('/settings')).toMatchObject({
    closed_through_date: lastMonth.from,
  });
});

test('reopening the last closed month keeps earlier dates closed', async ({
  page,
  admin,
}) => {
  await admin.updateSettings({closed_through_date: lastMonth.to});
  await openCloseBooks(page);

  await reopenBooks(page, 'The last closed month');

  expect(await admin.get('/settings')).toMatchObject({
    closed_through_date: shiftDate(lastMonth.from, -1),
  });
});

test('the history lists each closing and reopening with its actor, newest first', async ({
  page,
  server,
}) => {
  const otherAdmin = await server.addUser('Marcus Bell', 'admin');
  await otherAdmin.updateSettings({closed_through_date: '2025-03-31'});
  await openCloseBooks(page);

  await reopenBooks(page, 'All dates');

  await expect(getClosingEvents(page)).toHaveText([
    /Reopened all dates.*Elena Rossi/,
    /Closed through Mar 31, 2025.*Marcus Bell/,
  ]);
});

test("a stale closing names the other admin's closing instead of reopening it", async ({
  page,
  server,
}) => {
  const otherAdmin = await server.addUser('Marcus Bell', 'admin');
  await openCloseBooks(page);
  await getButton(page, /^Last day to close/).click();
  await getButton(
    page,
    format(parseCalendarDate(lastMonth.from), 'd MMMM yyyy'),
  ).click();
  await getButton(page, /^Close through /).click();
  await otherAdmin.updateSettings({closed_through_date: lastMonth.to});
  await expect(getClosingStatus(page)).toContainText('Closed through');

  await getSheetButton(page, 'Close the books').click();

  await expect(
    getScreenText(page, /^Marcus Bell has set the books to closed/),
  ).toBeVisible();
  expect(await otherAdmin.get('/settings')).toMatchObject({
    closed_through_date: lastMonth.to,
  });
});

test('a reopening retried after a lost response reopens one month', async ({
  page,
  admin,
}) => {
  await admin.updateSettings({closed_through_date: '2025-03-31'});
  await openCloseBooks(page);
  await loseWriteResponses(page, '/settings');
  await getScreenText(page, 'Reopen the books').click();
  await getSheetButton(page, 'Reopen').click();
  await expect(getScreenText(page, /Check your network/)).toBeVisible();
  await expect(getClosingStatus(page)).toContainText('Feb 28, 2025');
  await restoreRequests(page);

  await completeSheet(page, 'Reopen');

  expect(await admin.get('/settings')).toMatchObject({
    closed_through_date: '2025-02-28',
  });
});
