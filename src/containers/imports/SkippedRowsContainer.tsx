import {useMemo} from 'react';
import {useQueryState} from '../../hooks/useQueryState';
import {
  SkippedRowsScreen,
  type SkippedRowsScreenProps,
} from '../../screens/imports/SkippedRowsScreen';
import {useListSkippedRowsInfiniteQuery} from '../../store/imports/importsApi';

export function SkippedRowsContainer(
  props: Omit<SkippedRowsScreenProps, 'query'>,
) {
  const query = useListSkippedRowsInfiniteQuery({
    id: props.draft.preview.id,
    reason: props.group.reason,
    row_count: props.group.row_count,
  });
  const {currentData, hasNextPage} = query;
  const rows = useMemo(() => currentData?.pages.flat(), [currentData]);
  const state = useQueryState(query, rows);
  const fetchNextPage = () => void query.fetchNextPage();
  return (
    <SkippedRowsScreen
      {...props}
      query={{...state, hasNextPage, fetchNextPage}}
    />
  );
}
