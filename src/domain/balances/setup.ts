import type {
  MoneyAccount,
  PaymentMethod,
  Settings,
} from '../../types/api.generated';
import {formatAmountInput, parseAmount, type AmountFormat} from '../amountText';
import {EARLIEST_DATE, shiftDate} from '../dates';
import {isInClosedPeriod} from '../transactions/transactionActions';
import {BALANCE_RANGE, listOpenSchoolAccounts} from './accountViews';

/** The fields of a payment method that select a transaction's account. */
export type AccountRule = Pick<PaymentMethod, 'kind' | 'money_account_id'>;

export interface SetupFormValues {
  startDate: string;
  /** By account id. */
  openingTexts: Record<string, string>;
  /** By payment method id. */
  rules: Record<string, AccountRule>;
  addsOwnMoney: boolean;
}

export function getAccountRule({
  kind,
  money_account_id,
}: AccountRule): AccountRule {
  return {kind, money_account_id};
}

export function getDefaultRule(accounts: MoneyAccount[]): AccountRule {
  return {
    kind: 'account',
    money_account_id: listOpenSchoolAccounts(accounts)[0]?.id ?? null,
  };
}

export function isOpeningLocked(settings: Settings): boolean {
  return (
    settings.balances_start_date !== null &&
    isInClosedPeriod(settings.balances_start_date, settings.closed_through_date)
  );
}

/** Returns the first open date on or after `earliestDate`. */
export function getFirstOpenDate(
  {closed_through_date: closedThroughDate}: Settings,
  earliestDate = EARLIEST_DATE,
): string {
  return closedThroughDate !== null && closedThroughDate >= earliestDate
    ? shiftDate(closedThroughDate, 1)
    : earliestDate;
}

export function formatOpeningText(
  openingMinor: number,
  format: AmountFormat,
): string {
  return openingMinor === 0 ? '' : formatAmountInput(openingMinor, format);
}

/** Reads a field that its form has validated, so the only invalid text is blank. */
export function parseBalanceText(text: string, format: AmountFormat): number {
  const amount = parseAmount(text, format, BALANCE_RANGE);
  return amount.isValid ? amount.amountMinor : 0;
}

export function canAddOwnMoney(
  paymentMethods: PaymentMethod[],
  ownMoneyName: string,
): boolean {
  return paymentMethods.every(
    ({kind, name}) =>
      kind !== 'personal' && name.toLowerCase() !== ownMoneyName.toLowerCase(),
  );
}
