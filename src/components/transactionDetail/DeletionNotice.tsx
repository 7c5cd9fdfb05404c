import {useTranslation} from 'react-i18next';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {Notice} from '../feedback/Notice';

/** Renders nothing unless another user than its creator deleted `transaction`. */
export function DeletionNotice({
  transaction,
}: {
  transaction: TransactionDetailView;
}) {
  const {t} = useTranslation();
  const event = transaction.status_events.at(-1);
  if (
    event?.to_status !== 'deleted' ||
    event.actor_id === transaction.created_by
  ) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="trash-can-outline"
      title={t('transactionDetail.notices.deletedBy', {name: event.actor_name})}
      detail={event.note ?? t('transactionDetail.notices.noReason')}
    />
  );
}
