import {t} from 'i18next';
import type {TransactionView} from '../../domain/transactions/transactionView';
import type {Formatters} from '../../i18n/formatters';

interface ReceiptNames {
  schoolName: string | undefined;
  studentNames: string | null;
  paymentMethodName: string | undefined;
}

/** Returns the text that confirms an income to whoever paid it. */
export function formatReceipt(
  transaction: TransactionView,
  {schoolName, studentNames, paymentMethodName}: ReceiptNames,
  {formatDate, formatMoney}: Formatters,
): string {
  const {number, display_status: status} = transaction;
  return [
    schoolName,
    number === null
      ? t('sharedTexts.receipt.title')
      : t('sharedTexts.receipt.numberedTitle', {number}),
    t('sharedTexts.receipt.date', {
      date: formatDate(transaction.date, 'dayMonthYear'),
    }),
    studentNames && t('sharedTexts.receipt.students', {names: studentNames}),
    t('sharedTexts.receipt.amount', {
      amount: formatMoney(transaction.amount_minor, transaction),
    }),
    paymentMethodName &&
      t('sharedTexts.receipt.method', {method: paymentMethodName}),
    t('sharedTexts.receipt.receiver', {name: transaction.created_by_name}),
    status !== 'approved' &&
      t(`sharedTexts.receipt.${status === 'pending' ? 'pending' : 'unsent'}`),
  ]
    .filter(Boolean)
    .join('\n');
}
