import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {TransactionFields} from '../../dev/support/userClient';
import type {ErrorCode} from '../../src/types/api.generated';
import {expectError, test} from './fixtures';

const INVALID_TRANSACTIONS: [string, TransactionFields, ErrorCode][] = [
  ['a zero amount', {amount_minor: 0}, 'amount_out_of_range'],
  [
    'an amount over the limit',
    {amount_minor: 100_000_001},
    'amount_out_of_range',
  ],
  ['a fractional amount', {amount_minor: 45.5}, 'invalid_value'],
  ['a date before 2000', {date: '1999-12-31'}, 'date_too_early'],
  ['a future date', {date: '2999-01-01'}, 'date_in_future'],
  ['an invalid calendar date', {date: '2021-02-29'}, 'invalid_value'],
  ['another currency', {currency: 'EUR'}, 'currency_mismatch'],
  ['another exponent', {currency_exponent: 0}, 'currency_mismatch'],
  ['a category of the other type', {type: 'income'}, 'category_type_mismatch'],
  ['an unknown category', {category_id: randomUUID()}, 'invalid_value'],
  [
    'an unknown payment method',
    {payment_method_id: randomUUID()},
    'invalid_value',
  ],
  [
    'a 501-character description',
    {description: 'a'.repeat(501)},
    'invalid_value',
  ],
];

for (const [name, fields, code] of INVALID_TRANSACTIONS) {
  test(`${name} is rejected with ${code}`, async ({staff}) => {
    await expectError(staff.createTransaction(fields), 422, code);
  });
}

test('the length of a description is counted in code points', async ({
  staff,
}) => {
  const description = '🎻'.repeat(500);

  expect(await staff.createTransaction({description})).toMatchObject({
    description,
  });
});

test('an edit keeps an omitted description', async ({staff}) => {
  const {id} = await staff.createTransaction({
    is_draft: true,
    description: 'Strings',
  });

  expect(
    await staff.patch(`/transactions/${id}`, {amount_minor: 1}),
  ).toMatchObject({description: 'Strings'});
});

test('an edit clears a blank description', async ({staff}) => {
  const {id} = await staff.createTransaction({
    is_draft: true,
    description: 'Strings',
  });

  expect(
    await staff.patch(`/transactions/${id}`, {description: ' '}),
  ).toMatchObject({description: null});
});

test('a failed edit changes nothing', async ({staff, draft}) => {
  const changes = {description: 'Strings', amount_minor: 0};

  await expectError(
    staff.patch(`/transactions/${draft.id}`, changes),
    422,
    'amount_out_of_range',
  );

  expect(await staff.getTransaction(draft.id)).toEqual(draft);
});

for (const [collection, field, code] of [
  ['categories', 'category_id', 'category_archived'],
  ['payment-methods', 'payment_method_id', 'payment_method_archived'],
] as const) {
  test(`a creation with an archived ${field} is rejected`, async ({
    admin,
    staff,
    draft,
  }) => {
    await admin.patch(`/${collection}/${draft[field]}`, {archived: true});

    await expectError(staff.createTransaction(), 422, code);
  });

  test(`an edit can keep an archived ${field}`, async ({
    admin,
    staff,
    draft,
  }) => {
    const changes = {[field]: draft[field], amount_minor: 1};
    await admin.patch(`/${collection}/${draft[field]}`, {archived: true});

    expect(
      await staff.patch(`/transactions/${draft.id}`, changes),
    ).toMatchObject(changes);
  });
}
