import {expect} from '@playwright/test';
import type {Report} from '../../src/types/api.generated';
import {test} from './fixtures';

test("the admin's dashboard totals approved transactions and counts pending ones", async ({
  admin,
  staff,
}) => {
  await admin.createTransaction({category: 'Events', amount_minor: 1000});
  await admin.createTransaction({amount_minor: 300});
  await staff.createTransaction();

  expect(await admin.get('/dashboard')).toMatchObject({
    income_minor: 1000,
    expense_minor: 300,
    net_minor: 700,
    pending_count: 1,
    today_count: 3,
  });
});

test('the totals of staff cover only their own transactions', async ({
  admin,
  staff,
  pending,
}) => {
  await admin.createTransaction({amount_minor: 300});
  await admin.approveTransaction(pending.id);
  const expense_minor = pending.amount_minor;

  expect(await staff.get('/dashboard')).toMatchObject({
    expense_minor,
    recent_transactions: [{id: pending.id}],
  });
  expect(
    await staff.get(`/reports?period=day&start=${pending.date}`),
  ).toMatchObject({expense_minor});
});

test('a week runs from Monday to Sunday across the new year', async ({
  admin,
}) => {
  const amountsByDate = {
    '2025-12-28': 100,
    '2025-12-29': 1000,
    '2026-01-04': 2000,
    '2026-01-05': 4000,
  };
  for (const [date, amount_minor] of Object.entries(amountsByDate)) {
    await admin.createTransaction({date, amount_minor});
  }

  expect(
    await admin.get('/reports?period=week&start=2026-01-01'),
  ).toMatchObject({
    from: '2025-12-29',
    to: '2026-01-04',
    expense_minor: 3000,
    previous: {expense_minor: 100},
    buckets: [1000, 0, 0, 0, 0, 0, 2000].map(expense_minor => ({
      expense_minor,
    })),
  });
});

test('a year has one bucket per month', async ({admin}) => {
  await admin.createTransaction({date: '2020-02-29', amount_minor: 100});

  const {buckets} = await admin.get<Report>(
    '/reports?period=year&start=2020-07-01',
  );

  expect(buckets).toHaveLength(12);
  expect(buckets[1]).toEqual({
    date: '2020-02-01',
    income_minor: 0,
    expense_minor: 100,
  });
});

test('the percentages of each type sum to 100', async ({admin}) => {
  const amountsByCategory = {
    Admission: 1000,
    Events: 15_000,
    Rent: 1000,
    Salary: 1000,
    Repairs: 1000,
  };
  for (const [category, amount_minor] of Object.entries(amountsByCategory)) {
    await admin.createTransaction({category, amount_minor, date: '2020-01-01'});
  }

  const {categories} = await admin.get<Report>(
    '/reports?period=day&start=2020-01-01',
  );

  expect(categories.filter(({type}) => type === 'income')).toMatchObject([
    {percentage: 93.8},
    {percentage: 6.2},
  ]);
  expect(categories.filter(({type}) => type === 'expense')).toMatchObject([
    {percentage: 33.4},
    {percentage: 33.3},
    {percentage: 33.3},
  ]);
});

test('a report covers one currency and lists the others', async ({admin}) => {
  const path = '/reports?period=day&start=2020-01-01';
  await admin.createTransaction({date: '2020-01-01', amount_minor: 100});
  await admin.updateSettings({currency: 'JPY'});
  await admin.createTransaction({date: '2020-01-01', amount_minor: 8000});

  expect(await admin.get(path)).toMatchObject({
    currency_exponent: 0,
    expense_minor: 8000,
    other_currencies: ['USD'],
  });
  expect(await admin.get(`${path}&currency=USD`)).toMatchObject({
    currency_exponent: 2,
    expense_minor: 100,
    other_currencies: ['JPY'],
  });
});

test('a report has no comparison before the first transaction', async ({
  admin,
}) => {
  await admin.createTransaction({date: '2020-01-01'});

  expect(
    await admin.get('/reports?period=month&start=2020-01-01'),
  ).toMatchObject({previous: null, previous_to: '2019-12-31'});
});

test("only an admin's report has the totals of each person", async ({
  admin,
  staff,
  pending,
}) => {
  await admin.approveTransaction(pending.id);
  const path = `/reports?period=day&start=${pending.date}`;

  expect(await admin.get(path)).toMatchObject({
    people: [{created_by: pending.created_by, transaction_count: 1}],
  });
  expect(await staff.get(path)).toMatchObject({people: []});
});

test('the totals of a search keep pending transactions separate', async ({
  admin,
  staff,
}) => {
  await admin.createTransaction({description: 'Hall', amount_minor: 100});
  await admin.createTransaction({description: 'Reeds', amount_minor: 200});
  await staff.createTransaction({description: 'Hall', amount_minor: 400});

  expect(await admin.get('/transaction-totals?q=hall')).toMatchObject({
    expense_minor: 100,
    approved_count: 1,
    pending: {expense_minor: 400},
    pending_count: 1,
  });
});
