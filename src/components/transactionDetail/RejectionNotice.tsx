import {useTranslation} from 'react-i18next';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {Notice} from '../feedback/Notice';

/** Shows the `sync_error` or rejection note of `transaction`. Renders nothing if neither applies. */
export function RejectionNotice({
  transaction,
}: {
  transaction: TransactionDetailView;
}) {
  const {t} = useTranslation();
  if (transaction.sync_error) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t('transactionDetail.notices.syncFailed')}
        detail={t(`failures.${transaction.sync_error}`)}
      />
    );
  }
  if (transaction.status !== 'rejected') {
    return null;
  }
  const lastEvent = transaction.status_events.at(-1);
  return (
    <Notice
      tone="danger"
      icon="message-alert-outline"
      title={
        lastEvent?.to_status === 'rejected'
          ? t('transactionDetail.notices.rejectedBy', {
              name: lastEvent.actor_name,
            })
          : t('transactionDetail.notices.rejected')
      }
      detail={transaction.review_note ?? t('transactionDetail.notices.noNote')}
    />
  );
}
