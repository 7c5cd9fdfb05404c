import {skipToken} from '@reduxjs/toolkit/query/react';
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
  const {firstRows, ...group} = props.group;
  const query = useListSkippedRowsInfiniteQuery(
    firstRows.length < group.row_count
      ? {id: props.draft.preview.id, ...group}
      : skipToken,
  );
  const {currentData, hasNextPage} = query;
  const rows = useMemo(() => currentData?.pages.flat(), [currentData]);
  const state = useQueryState(query, rows ?? firstRows);
  const fetchNextPage = () => void query.fetchNextPage();
  return (
    <SkippedRowsScreen
      {...props}
      query={{...state, hasNextPage, fetchNextPage}}
    />
  );
}
