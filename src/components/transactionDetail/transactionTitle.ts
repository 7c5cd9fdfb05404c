import {t} from 'i18next';
import type {LocalTransaction} from '../../domain/transactions/transactionView';

/** Returns "Expense #186", or "Expense" until the server has assigned a number. */
export function formatTransactionTitle({
  type,
  number,
}: LocalTransaction): string {
  const typeName = t(`types.${type}`);
  return number === null ? typeName : `${typeName} #${number}`;
}
