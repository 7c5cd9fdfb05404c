import type {
  AccountTotals,
  MoneyAccount,
  PaymentMethod,
  Settings,
} from '../../types/api.generated';
import type {AmountRange} from '../amountText';
import {sumAmounts} from '../money';

const MAX_BALANCE_MINOR = 1_000_000_000_000;

export const TRANSFER_RANGE: AmountRange = {
  minimumMinor: 1,
  maximumMinor: MAX_BALANCE_MINOR,
};
export const BALANCE_RANGE: AmountRange = {
  minimumMinor: -MAX_BALANCE_MINOR,
  maximumMinor: MAX_BALANCE_MINOR,
};

export interface AccountView extends MoneyAccount {
  /** Whether the money is counted by hand, or read from a statement. */
  medium: 'cash' | 'bank';
  /** The net of this phone's unsent transactions. */
  queuedMinor: number;
  /** A user's includes pending and queued transactions, because the cash has already changed hands. */
  displayedMinor: number;
}

/** The accounts that the user may read, with the records that their screens need. */
export interface Balances {
  accounts: AccountView[];
  settings: Settings;
  paymentMethods: PaymentMethod[];
}

export function isSchoolAccount(
  account: Pick<MoneyAccount, 'user_id'>,
): boolean {
  return account.user_id === null;
}

export function getHeldMinor(account: MoneyAccount): number {
  return account.balance_minor + account.pending_minor;
}

/** Returns the part of a user's negative balance that rejected or withdrawn income explains. */
export function getExplainedMinor(account: MoneyAccount): number {
  return account.settlement_minor - getHeldMinor(account);
}

export function getSettlementDirection(account: MoneyAccount) {
  return account.settlement_minor < 0 ? 'payBack' : 'handOver';
}

export function toAccountView(
  account: MoneyAccount,
  paymentMethods: PaymentMethod[],
  queuedMinor: number,
): AccountView {
  const receivesCash = paymentMethods.some(
    method => method.kind === 'cash' && method.money_account_id === account.id,
  );
  const isSchools = isSchoolAccount(account);
  return {
    ...account,
    medium: receivesCash || !isSchools ? 'cash' : 'bank',
    queuedMinor,
    displayedMinor: isSchools
      ? account.balance_minor
      : getHeldMinor(account) + queuedMinor,
  };
}

/** An archived account or a deactivated user stays listed while it has money. */
export function isInUse(account: AccountView): boolean {
  return account.active || account.displayedMinor !== 0;
}

export function listOpenSchoolAccounts<Account extends MoneyAccount>(
  accounts: Account[],
): Account[] {
  return accounts.filter(
    account => isSchoolAccount(account) && !account.archived,
  );
}

export function summarizeAccounts(accounts: AccountView[]) {
  const schoolAccounts = accounts.filter(isSchoolAccount);
  const people = accounts
    .filter(
      account => !isSchoolAccount(account) && account.displayedMinor !== 0,
    )
    .sort((left, right) => right.displayedMinor - left.displayedMinor);
  const peopleAmounts = people.map(account => account.displayedMinor);
  return {
    schoolAccounts: schoolAccounts.filter(isInUse),
    archivedAccounts: schoolAccounts.filter(account => !isInUse(account)),
    /** Those who hold or are owed money, largest holder first. */
    people,
    schoolMinor: sumAmounts(
      schoolAccounts.map(account => account.displayedMinor),
    ),
    peopleMinor: sumAmounts(peopleAmounts),
    heldMinor: sumAmounts(peopleAmounts.filter(amount => amount > 0)),
    owedMinor: Math.abs(sumAmounts(peopleAmounts.filter(amount => amount < 0))),
    peoplePendingMinor: sumAmounts(
      people.map(account => account.pending_minor),
    ),
  };
}

/** Prefers an account of `medium`, and otherwise returns the first. */
export function findDefaultAccount(
  accounts: AccountView[],
  medium: AccountView['medium'],
): AccountView | undefined {
  const openAccounts = listOpenSchoolAccounts(accounts);
  return (
    openAccounts.find(account => account.medium === medium) ?? openAccounts[0]
  );
}

/** Returns the school's accounts, and the users' that had money, as they stood at the end of `totals`. */
export function listClosingViews(
  accounts: AccountView[],
  totals: AccountTotals[],
): AccountView[] {
  return accounts.flatMap(account => {
    const closing = totals.find(({id}) => id === account.id);
    return closing && (isSchoolAccount(account) || closing.closing_minor !== 0)
      ? {
          ...account,
          displayedMinor: closing.closing_minor,
          last_check: closing.last_check,
        }
      : [];
  });
}
