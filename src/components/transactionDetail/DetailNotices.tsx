import {useTranslation} from 'react-i18next';
import type {DelayCause} from '../../domain/outbox/syncNotice';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../domain/transactions/transactionView';
import {Notice} from '../feedback/Notice';
import {ClosedPeriodNotice} from './ClosedPeriodNotice';
import {CorrectionNotice} from './CorrectionNotice';
import {DeletionNotice} from './DeletionNotice';

interface DetailNoticesProps {
  transaction: TransactionDetailView;
  closedThroughDate: string | null;
  delayCause: DelayCause | null;
  onOpenDuplicate: (reference: TransactionReference) => void;
}

export function DetailNotices({
  transaction,
  closedThroughDate,
  delayCause,
  onOpenDuplicate,
}: DetailNoticesProps) {
  const {t} = useTranslation();
  const {status, display_status, possible_duplicate: duplicate} = transaction;
  return (
    <>
      <CorrectionNotice transaction={transaction} />
      <DeletionNotice transaction={transaction} />
      {display_status === 'queued' && delayCause && (
        <Notice
          tone="info"
          icon="cellphone-check"
          title={
            status === 'deleted'
              ? t('transactionDetail.notices.queuedDeletion')
              : t('transactionDetail.notices.queued')
          }
          detail={t(`sendDelays.${delayCause}`)}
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
