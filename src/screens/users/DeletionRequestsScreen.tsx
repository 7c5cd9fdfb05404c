import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {Section} from '../../components/layout/Section';
import {Footnote} from '../../components/common/Footnote';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {DeletionRequestCard} from '../../components/users/DeletionRequestCard';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {DeletionRequest} from '../../types/api.generated';

interface DeletionRequestsScreenProps {
  query: QueryState<DeletionRequest[]>;
  onComplete: (request: DeletionRequest) => void;
  onBack: () => void;
}

export function DeletionRequestsScreen({
  query,
  onComplete,
  onBack,
}: DeletionRequestsScreenProps) {
  const {t} = useTranslation();
  return (
    <QueryScreen
      title={t('deletionRequests.title')}
      query={query}
      offlineMessage={t('users.offline')}
      skeletonRowCount={2}
      onBack={onBack}>
      {requests => (
        <>
          <OpenRequests
            requests={requests.filter(request => request.state === 'open')}
            onComplete={onComplete}
          />
          <CompletedRequests
            requests={requests.filter(request => request.state === 'done')}
          />
        </>
      )}
    </QueryScreen>
  );
}

interface OpenRequestsProps extends Pick<
  DeletionRequestsScreenProps,
  'onComplete'
> {
  requests: DeletionRequest[];
}

function OpenRequests({requests, onComplete}: OpenRequestsProps) {
  const {t} = useTranslation();
  if (requests.length === 0) {
    return (
      <EmptyState
        icon="check"
        title={t('deletionRequests.emptyTitle')}
        message={t('deletionRequests.emptyMessage')}
      />
    );
  }
  return (
    <>
      {requests.map(request => (
        <DeletionRequestCard
          key={request.id}
          request={request}
          onComplete={() => onComplete(request)}
        />
      ))}
      <Footnote text={t('deletionRequests.explanation')} />
    </>
  );
}

function CompletedRequests({requests}: {requests: DeletionRequest[]}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  if (requests.length === 0) {
    return null;
  }
  return (
    <Section title={t('deletionRequests.completedSection')}>
      <ListGroup>
        {requests.map(request => (
          <ListRow
            key={request.id}
            accessible
            icon="account-off-outline"
            title={request.display_name}
            subtitle={t('deletionRequests.requestedAt', {
              time: formatTimestamp(request.requested_at),
            })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
