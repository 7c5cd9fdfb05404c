import {v4 as generateUuid} from 'uuid';
import type {MoneyAccount} from '../../src/types/api.generated';

export const BALANCES_START_DATE = '2020-01-01';

export function buildMoneyAccount(
  overrides: Partial<MoneyAccount> = {},
): MoneyAccount {
  const {balance_minor = 0, pending_minor = 0} = overrides;
  return {
    id: generateUuid(),
    name: 'Cash box',
    user_id: null,
    archived: false,
    active: true,
    currency: 'USD',
    currency_exponent: 2,
    opening_date: BALANCES_START_DATE,
    opening_minor: 0,
    balance_minor,
    pending_minor,
    pending_count: 0,
    settlement_minor: overrides.user_id ? balance_minor + pending_minor : 0,
    last_check: null,
    ...overrides,
  };
}
