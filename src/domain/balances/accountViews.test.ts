import {buildMoneyAccount} from '../../../dev/testing/balances';
import type {MoneyAccount} from '../../types/api.generated';
import {summarizeAccounts, toAccountView} from './accountViews';

function buildSummary(...accounts: Partial<MoneyAccount>[]) {
  return summarizeAccounts(
    accounts.map(overrides =>
      toAccountView(buildMoneyAccount(overrides), [], 0),
    ),
  );
}

test("pending transactions count in the people's total and not in the school's", () => {
  const amounts = {balance_minor: 1000, pending_minor: 200};

  expect(buildSummary(amounts, {...amounts, user_id: 'priya'})).toMatchObject({
    schoolMinor: 1000,
    peopleMinor: 1200,
  });
});

test('only people who hold or are owed money are listed, deactivated ones too', () => {
  const {people} = buildSummary(
    {user_id: 'tom', balance_minor: -3850},
    {user_id: 'sam', balance_minor: -500, pending_minor: 500},
    {user_id: 'dan', balance_minor: 100, active: false},
  );

  expect(people.map(account => account.user_id)).toEqual(['dan', 'tom']);
});

test('held and owed amounts are summed separately', () => {
  expect(
    buildSummary(
      {user_id: 'tom', balance_minor: -300},
      {user_id: 'sam', balance_minor: 500},
    ),
  ).toMatchObject({heldMinor: 500, owedMinor: 300});
});

test('an archived account whose balance has changed is listed and counted', () => {
  expect(
    buildSummary({archived: true, active: false, balance_minor: 700}),
  ).toMatchObject({
    schoolAccounts: [{archived: true}],
    archivedAccounts: [],
    schoolMinor: 700,
  });
});
