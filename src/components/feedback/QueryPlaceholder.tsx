import type {QueryState} from '../../hooks/useQueryState';
import {LoadFailure} from './LoadFailure';
import {ListSkeleton} from './Skeleton';

export interface QueryPlaceholderProps<Data> {
  query: QueryState<Data>;
  offlineMessage: string;
  skeletonRowCount?: number;
}

/** The skeleton, offline state or error state of a query without data. */
export function QueryPlaceholder({
  query: {failure, refetch},
  offlineMessage,
  skeletonRowCount,
}: QueryPlaceholderProps<unknown>) {
  return failure ? (
    <LoadFailure
      failure={failure}
      offlineMessage={offlineMessage}
      onRetry={refetch}
    />
  ) : (
    <ListSkeleton rowCount={skeletonRowCount} />
  );
}
