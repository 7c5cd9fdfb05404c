import {getButton, getScreenText, openTab} from '../pages/app';
import {closeLastMonth} from '../pages/closing';
import {
  getChartColumns,
  getPeriodTitle,
  getReportTotal,
  selectPeriod,
} from '../pages/reports';
import {signIn} from '../pages/signIn';
import {expectListRows} from '../pages/transactionList';
import {expect, test} from '../support/fixtures';

test.describe('the weekly report', () => {
  test.beforeEach(async ({page, admin, staff}) => {
    for (const [category, amount_minor] of [
      ['Student Fee', 10000],
      ['Student Fee', 5000],
      ['Admission', 1000],
      ['Rent', 1000],
      ['Salary', 1000],
      ['Marketing', 1000],
    ] as const) {
      await admin.createTransaction({category, amount_minor});
    }
    await staff.createTransaction();
    await signIn(page, admin);
    await openTab(page, 'Reports');
    await selectPeriod(page, 'Week');
  });

  test('has one chart column per day', async ({page}) => {
    await expect(getChartColumns(page)).toHaveCount(7);
  });

  test('sums the approved transactions', async ({page}) => {
    await expect(getReportTotal(page, 'income')).toHaveText('$160.00');
    await expect(getReportTotal(page, 'expense')).toHaveText('$30.00');
    await expect(getReportTotal(page, 'net')).toHaveText('$130.00');
  });

  test('has percentages that total 100 for each type', async ({page}) => {
    for (const rowName of [
      'Student Fee, $150.00, 93.8%',
      'Admission, $10.00, 6.2%',
      'Rent, $10.00, 33.4%',
      'Salary, $10.00, 33.3%',
      'Marketing, $10.00, 33.3%',
    ]) {
      await expect(getButton(page, rowName)).toBeVisible();
    }
  });
});

test('a month that an admin has closed is marked as closed', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await closeLastMonth(page);

  await openTab(page, 'Reports');
  await getButton(page, 'Previous month').click();

  await expect(getScreenText(page, 'Closed period')).toBeVisible();
});

test('on 31 March, the previous month is the whole of February', async ({
  page,
  admin,
}) => {
  for (const date of ['2025-01-31', '2025-02-01', '2025-02-28', '2025-03-01']) {
    await admin.createTransaction({date, amount_minor: 1000});
  }
  await page.clock.setSystemTime('2025-03-31T12:00:00Z');
  await signIn(page, admin);
  await openTab(page, 'Reports');

  await getButton(page, 'Previous month').click();

  await expect(getPeriodTitle(page)).toHaveText('February 2025');
  await expect(getChartColumns(page)).toHaveCount(28);
  await expect(getReportTotal(page, 'expense')).toHaveText('$20.00');
});

test("a tap on a bar shows that day's figures", async ({page, admin}) => {
  await admin.createTransaction({
    date: '2025-03-05',
    category: 'Events',
    amount_minor: 12000,
  });
  await admin.createTransaction({date: '2025-03-20'});
  await page.clock.setSystemTime('2025-03-31T12:00:00Z');
  await signIn(page, admin);
  await openTab(page, 'Reports');

  await page
    .getByRole('img', {name: 'Wed, Mar 5: income $120.00, expense $0.00'})
    .click();

  await expect(page.getByTestId('chart-figures')).toHaveText(
    /Wed, Mar 5\s*\+\$120\.00/,
  );
});

test.describe('a breakdown row opens exactly the transactions that it sums', () => {
  test.beforeEach(async ({page, admin, staff}) => {
    await admin.createTransaction({description: 'In dollars'});
    await admin.updateSettings({currency: 'EUR'});
    await admin.createTransaction({description: 'Cash rent'});
    await admin.createTransaction({
      description: 'Card rent',
      paymentMethod: 'Card',
    });
    await admin.createTransaction({
      description: 'Card fee',
      category: 'Student Fee',
      paymentMethod: 'Card',
    });
    await admin.createTransaction({description: 'Old', date: '2020-06-15'});
    await staff.createTransaction({description: 'Unreviewed'});
    await signIn(page, admin);
    await openTab(page, 'Reports');
  });

  test('for a category', async ({page}) => {
    await getButton(page, 'Rent, €91.00, 100.0%').click();

    await expectListRows(page, ['Cash rent', 'Card rent']);
  });

  test("for a payment method's expenses", async ({page}) => {
    await getButton(page, 'Card, €45.50, 50.0%').click();

    await expectListRows(page, ['Card rent']);
  });

  test('for another currency', async ({page}) => {
    await page.getByRole('radio', {name: 'USD'}).click();
    await getButton(page, 'Rent, $45.50, 100.0%').click();

    await expectListRows(page, ['In dollars']);
  });

  test('for the pending count', async ({page}) => {
    await getButton(page, /1 pending entry isn’t counted/).click();

    await expectListRows(page, ['Unreviewed']);
  });
});

test('the period stays in view while the report scrolls', async ({
  page,
  admin,
}) => {
  await admin.createTransaction();
  await admin.createTransaction({category: 'Student Fee'});
  await signIn(page, admin);
  await openTab(page, 'Reports');

  await getScreenText(
    page,
    'Expense by payment method',
  ).scrollIntoViewIfNeeded();

  await expect(getReportTotal(page, 'net')).not.toBeInViewport();
  await expect(getPeriodTitle(page)).toBeInViewport();
});
