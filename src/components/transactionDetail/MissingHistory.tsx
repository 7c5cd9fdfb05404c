import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {Notice} from '../feedback/Notice';
import {ListSkeleton} from '../feedback/Skeleton';

interface MissingHistoryProps {
  failure: ApiFailure | null;
  onRetry: () => void;
}

/** Replaces the attachments and the history while only a list row of the transaction is cached. */
export function MissingHistory({failure, onRetry}: MissingHistoryProps) {
  const {t} = useTranslation();
  if (failure === null) {
    return <ListSkeleton rowCount={2} />;
  }
  if (failure.code === 'network_error') {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={t('transactionDetail.incompleteOffline')}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      icon="refresh"
      title={t('transactionDetail.incompleteFailed')}
      detail={t(`failures.${failure.code}`)}
      onPress={onRetry}
    />
  );
}
