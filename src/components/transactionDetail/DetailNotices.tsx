import {useTranslation} from 'react-i18next';
import type {DelayCause} from '../../domain/outbox/syncNotice';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../domain/transactions/transactionView';
import {CorrectionLinks} from '../corrections/CorrectionLinks';
import {Notice} from '../feedback/Notice';
import {ClosedPeriodNotice} from './ClosedPeriodNotice';
import {RejectionNotice} from './RejectionNotice';
import {DeletionNotice} from './DeletionNotice';

interface DetailNoticesProps {
  transaction: TransactionDetailView;
  closedThroughDate: string | null;
  delayCause: DelayCause | null;
  onOpenTransaction: (reference: TransactionReference) => void;
}

export function DetailNotices({
  transaction,
  closedThroughDate,
  delayCause,
  onOpenTransaction,
}: DetailNoticesProps) {
  const {t} = useTranslation();
  const {status, display_status, possible_duplicate: duplicate} = transaction;
  return (
    <>
      <RejectionNotice transaction={transaction} />
      <CorrectionLinks
        transaction={transaction}
        onOpenTransaction={onOpenTransaction}
      />
      {!transaction.replaced_by && <DeletionNotice transaction={transaction} />}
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
          onPress={() => onOpenTransaction(duplicate)}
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
