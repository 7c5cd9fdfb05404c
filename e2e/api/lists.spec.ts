import {expect} from '@playwright/test';
import type {TransactionPage} from '../../src/types/api.generated';
import {test} from './fixtures';

const getIds = (rows: {id: string}[]) => rows.map(({id}) => id);

test('pages list the latest date first, then the latest creation', async ({
  staff,
}) => {
  const first = await staff.createTransaction({date: '2020-01-02'});
  const second = await staff.createTransaction({date: '2020-01-01'});
  const third = await staff.createTransaction({date: '2020-01-02'});

  const page = await staff.get<TransactionPage>('/transactions?limit=2');
  const lastPage = await staff.get<TransactionPage>(
    `/transactions?limit=2&cursor=${encodeURIComponent(page.next_cursor ?? '')}`,
  );

  expect(getIds(page.items)).toEqual([third.id, first.id]);
  expect(lastPage).toMatchObject({items: [{id: second.id}], next_cursor: null});
});

test('each filter selects the matching transaction', async ({admin, staff}) => {
  await admin.createTransaction({
    description: '100 picks',
    amount_minor: 700,
    date: '2020-01-01',
  });
  const match = await staff.createTransaction({
    category: 'Events',
    paymentMethod: 'Card',
    description: 'Étude books, 10% off',
  });
  const filters: Record<string, string>[] = [
    {q: 'books'},
    {from: match.date, to: match.date},
    {type: 'income'},
    {status: 'pending'},
    {category: match.category_id},
    {payment_method: match.payment_method_id},
    {created_by: match.created_by},
  ];

  for (const filter of filters) {
    expect(
      getIds(await admin.listTransactions(filter)),
      JSON.stringify(filter),
    ).toEqual([match.id]);
  }
});

test("templates are the caller's most frequent submissions", async ({
  staff,
  otherStaff,
}) => {
  for (const amount_minor of [100, 100, 200]) {
    await staff.createTransaction({amount_minor});
  }
  await staff.createTransaction({amount_minor: 300, is_draft: true});
  await otherStaff.createTransaction({amount_minor: 400});

  expect(await staff.get('/transaction-templates')).toMatchObject([
    {amount_minor: 100, use_count: 2},
    {amount_minor: 200, use_count: 1},
  ]);
});

test("the approval queue's counts ignore its creator filter", async ({
  admin,
  otherStaff,
  pending,
}) => {
  await otherStaff.createTransaction({description: 'Reeds'});

  expect(
    await admin.get(`/approvals?created_by=${pending.created_by}`),
  ).toMatchObject({
    items: [{id: pending.id, possible_duplicate: null}],
    total_count: 2,
    creators: [
      {id: pending.created_by, pending_count: 1},
      {id: otherStaff.user.id, pending_count: 1},
    ],
  });
});

test('possible_duplicate is returned only to an admin', async ({
  admin,
  staff,
}) => {
  const original = await admin.createTransaction({description: 'Studio rent'});

  const copy = await staff.createTransaction({description: 'stúdio  RENT'});

  expect(copy.possible_duplicate).toBeNull();
  expect(await admin.getTransaction(copy.id)).toMatchObject({
    possible_duplicate: {id: original.id},
  });
});

test('an expense without a description has duplicates, but a fee does not', async ({
  admin,
}) => {
  const {id} = await admin.createTransaction({category: 'Rent'});
  await admin.createTransaction({category: 'Student Fee'});

  const expense = await admin.createTransaction({category: 'Rent'});
  const fee = await admin.createTransaction({category: 'Student Fee'});

  expect(expense.possible_duplicate).toMatchObject({id});
  expect(fee.possible_duplicate).toBeNull();
});

test('a bulk review skips a transaction that is not pending', async ({
  admin,
  draft,
  pending,
}) => {
  const items = [draft, pending].map(({id, version}) => ({
    id,
    expected_version: version,
  }));

  expect(
    await admin.post('/approvals/review', {decision: 'approve', items}),
  ).toEqual({
    reviewed_ids: [pending.id],
    skipped: [{id: draft.id, code: 'status_conflict'}],
  });
});
