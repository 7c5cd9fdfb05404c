import {useTranslation} from 'react-i18next';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../domain/transactions/transactionView';
import {Notice} from '../feedback/Notice';
import {ClosedPeriodNotice} from './ClosedPeriodNotice';
import {CorrectionNotice} from './CorrectionNotice';

interface DetailNoticesProps {
  transaction: TransactionDetailView;
  closedThroughDate: string | null;
  isSending: boolean;
  onOpenDuplicate: (reference: TransactionReference) => void;
}

export function DetailNotices({
  transaction,
  closedThroughDate,
  isSending,
  onOpenDuplicate,
}: DetailNoticesProps) {
  const {t} = useTranslation();
  const {status, display_status, possible_duplicate: duplicate} = transaction;
  return (
    <>
      <CorrectionNotice transaction={transaction} />
      {display_status === 'queued' && !isSending && (
        <Notice
          tone="info"
          icon="cellphone-check"
          title={t('transactionDetail.notices.queued')}
          detail={
            status === 'deleted'
              ? t('transactionDetail.notices.queuedDeletion')
              : t('transactionDetail.notices.queuedDetail')
          }
        />
      )}
      {duplicate && (
        <Notice
          tone="warning"
          icon="content-copy"
          title={t('transactionDetail.notices.duplicate')}
          detail={t('transactionDetail.notices.duplicateDetail', {
            number: duplicate.number,
            name: duplicate.created_by_name,
            status: t(`statuses.${duplicate.status}`),
          })}
          onPress={() => onOpenDuplicate(duplicate)}
        />
      )}
      {(status === 'draft' || status === 'pending') && (
        <ClosedPeriodNotice
          date={transaction.date}
          closedThroughDate={closedThroughDate}
          helperText={t('transactionDetail.notices.closedPeriod')}
        />
      )}
    </>
  );
}
