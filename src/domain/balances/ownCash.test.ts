import {buildMoneyAccount} from '../../../dev/testing/balances';
import type {PaymentMethod} from '../../types/api.generated';
import {
  applyWrittenTransaction,
  getUnsentEffectMinor,
  type CashTransaction,
} from './ownCash';

type Overrides = Partial<CashTransaction>;

const account = buildMoneyAccount({id: 'own', user_id: 'teacher'});
const paymentMethods = (['cash', 'account', 'personal'] as const).map(
  (kind): PaymentMethod => ({
    id: kind,
    name: kind,
    archived: false,
    kind,
    money_account_id: kind === 'personal' ? null : 'bank',
  }),
);

function buildTransaction(overrides: Overrides = {}): CashTransaction {
  return {
    status: 'pending',
    type: 'income',
    amount_minor: 5000,
    currency: 'USD',
    date: '2026-03-10',
    payment_method_id: 'cash',
    ...overrides,
  };
}

describe('getUnsentEffectMinor', () => {
  it.each<[string, Overrides, number]>([
    ['cash income of staff', {}, 5000],
    ['cash expense of staff', {type: 'expense'}, -5000],
    ['cash income of an admin', {status: 'approved'}, 0],
    [
      'personal expense of an admin',
      {status: 'approved', type: 'expense', payment_method_id: 'personal'},
      -5000,
    ],
    ['card income', {payment_method_id: 'account'}, 0],
    ['draft', {status: 'draft'}, 0],
    ['transaction before the start date', {date: '2019-12-31'}, 0],
    ['transaction in another currency', {currency: 'EUR'}, 0],
  ])('counts a new %s', (_name, overrides, expectedMinor) => {
    expect(
      getUnsentEffectMinor(
        buildTransaction(overrides),
        undefined,
        account,
        paymentMethods,
      ),
    ).toBe(expectedMinor);
  });

  it.each<[string, Overrides, number]>([
    ['a write that the server has applied', {}, 0],
    ['a withdrawal', {status: 'draft'}, -5000],
    ['a new amount', {amount_minor: 6000}, 1000],
    ['a change to card', {payment_method_id: 'account'}, -5000],
  ])('counts only the difference of %s', (_name, overrides, expectedMinor) => {
    const synced = buildTransaction({money_account_id: 'own'});

    expect(
      getUnsentEffectMinor(
        {...synced, ...overrides},
        synced,
        account,
        paymentMethods,
      ),
    ).toBe(expectedMinor);
  });

  it.each<[string, Overrides, number]>([
    ['a deletion', {status: 'deleted'}, -5000],
    ['a new amount', {amount_minor: 6000}, 1000],
  ])(
    'counts only the difference of %s if the stored account is unknown',
    (_name, overrides, expectedMinor) => {
      expect(
        getUnsentEffectMinor(
          buildTransaction(overrides),
          buildTransaction(),
          account,
          paymentMethods,
        ),
      ).toBe(expectedMinor);
    },
  );

  it('keeps the account of a resubmission whose method was remapped', () => {
    const synced = buildTransaction({
      status: 'rejected',
      money_account_id: 'bank',
    });

    expect(
      getUnsentEffectMinor(
        {...synced, status: 'pending'},
        synced,
        account,
        paymentMethods,
      ),
    ).toBe(0);
  });
});

describe('applyWrittenTransaction', () => {
  const pending = buildTransaction({money_account_id: 'own'});

  it('adds a submission to the pending amount', () => {
    expect(applyWrittenTransaction(account, undefined, pending)).toMatchObject({
      balance_minor: 0,
      pending_minor: 5000,
    });
  });

  it('moves an approval from the pending amount to the balance', () => {
    const withPending = {...account, pending_minor: 5000};

    expect(
      applyWrittenTransaction(withPending, pending, {
        ...pending,
        status: 'approved',
      }),
    ).toMatchObject({balance_minor: 5000, pending_minor: 0});
  });

  it("ignores another account's transaction", () => {
    expect(
      applyWrittenTransaction(account, undefined, {
        ...pending,
        money_account_id: 'bank',
      }),
    ).toEqual(account);
  });
});
