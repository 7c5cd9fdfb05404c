import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {formatReceipt} from '../../components/students/receiptText';
import {useStudentNames} from '../../components/students/studentNames';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useFormatters} from '../../i18n/formatters';
import {ShareTextSheetContainer} from './ShareTextSheetContainer';

/** Renders nothing unless `transaction` is an income that is neither rejected nor deleted. */
export function ShareReceiptContainer({
  transaction,
}: {
  transaction: TransactionView;
}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const names = {
    schoolName: useOfflineQuery('settings').data?.school_name,
    studentNames: useStudentNames(transaction.allocations),
    paymentMethodName: useRowContext().paymentMethodsById.get(
      transaction.payment_method_id,
    )?.name,
  };
  if (
    transaction.type !== 'income' ||
    ['rejected', 'deleted'].includes(transaction.status)
  ) {
    return null;
  }
  return (
    <>
      <Button
        icon="export-variant"
        label={t('sharedTexts.shareReceipt')}
        variant="tonal"
        isSmall
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShareTextSheetContainer
          title={t('sharedTexts.shareReceipt')}
          text={formatReceipt(transaction, names, formatters)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
