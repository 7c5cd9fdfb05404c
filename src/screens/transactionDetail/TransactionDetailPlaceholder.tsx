import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {LoadFailure} from '../../components/feedback/LoadFailure';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {DetailHeaderSkeleton} from '../../components/transactionDetail/DetailHeader';
import type {ApiFailure} from '../../domain/failure';

interface TransactionDetailPlaceholderProps {
  /** Null while the transaction is loading. */
  failure: ApiFailure | null;
  droppedChanges: ReactNode;
  onRetry: () => Promise<void>;
  onBack: () => void;
}

/** The detail screen of a transaction that is loading, failed to load or was not found. */
export function TransactionDetailPlaceholder({
  failure,
  droppedChanges,
  onRetry,
  onBack,
}: TransactionDetailPlaceholderProps) {
  const {t} = useTranslation();
  const isNotFound = failure?.code === 'not_found';
  return (
    <Screen>
      <StackHeader title={t('transactionDetail.title')} onBack={onBack} />
      <ScrollContent header={!failure && <DetailHeaderSkeleton />}>
        {failure ? droppedChanges : <ListSkeleton rowCount={4} />}
        {isNotFound && (
          <EmptyState
            icon="file-remove-outline"
            title={t('transactionDetail.notFoundTitle')}
            message={t('transactionDetail.notFoundMessage')}
            action={{label: t('transactionDetail.goBack'), onPress: onBack}}
          />
        )}
        {failure && !isNotFound && (
          <LoadFailure
            failure={failure}
            offlineMessage={t('transactionDetail.offline')}
            onRetry={onRetry}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
