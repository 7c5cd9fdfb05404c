import type {
  CreateTransferRequest,
  MoneyAccount,
} from '../../types/api.generated';
import {
  getHeldMinor,
  getSettlementDirection,
  listOpenSchoolAccounts,
  type AccountView,
} from './accountViews';

export interface SettlementInput {
  /** The user's account, with the figures that the admin saw. */
  account: MoneyAccount;
  schoolAccountId: string;
  amountMinor: number;
}

export function hasSettlementChanged(
  previous: MoneyAccount,
  current: MoneyAccount,
): boolean {
  return (
    getHeldMinor(previous) !== getHeldMinor(current) ||
    previous.settlement_minor !== current.settlement_minor
  );
}

/** Lists the school's accounts with the likeliest first: cash for a hand-over, a bank for a repayment. */
export function listSettlementAccounts(
  accounts: AccountView[],
  userAccount: MoneyAccount,
): AccountView[] {
  const preferredMedium =
    getSettlementDirection(userAccount) === 'handOver' ? 'cash' : 'bank';
  const getRank = (account: AccountView) =>
    account.medium === preferredMedium ? 0 : 1;
  return listOpenSchoolAccounts(accounts).sort(
    (left, right) => getRank(left) - getRank(right),
  );
}

export function buildSettlementTransfer({
  account,
  schoolAccountId,
  amountMinor,
}: SettlementInput): Omit<CreateTransferRequest, 'client_id' | 'date'> {
  const isHandOver = getSettlementDirection(account) === 'handOver';
  return {
    from_account_id: isHandOver ? account.id : schoolAccountId,
    to_account_id: isHandOver ? schoolAccountId : account.id,
    amount_minor: amountMinor,
    expected_held_minor: getHeldMinor(account),
    expected_currency: account.currency,
  };
}
