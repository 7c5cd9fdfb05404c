import type {ApiThunk} from './baseApi';

export type Cursor = string | null;

const PAGE_SIZE = 50;

export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: {next_cursor: Cursor}) => lastPage.next_cursor,
};

export function getPageParams(cursor: Cursor) {
  return {cursor: cursor ?? undefined, limit: PAGE_SIZE};
}

interface InfiniteEndpoint<Argument> {
  initiate(
    argument: Argument,
    options: {subscribe: boolean; direction?: 'forward'},
  ): ApiThunk<PromiseLike<{error?: unknown}>>;
}

/** Resolves with the request's error, if any. */
export function requestNextPage<Argument>(
  endpoint: InfiniteEndpoint<Argument>,
  argument: Argument,
): ApiThunk<Promise<{error?: unknown}>> {
  return async dispatch => {
    // This joins a running refetch, during which RTK Query would ignore the page request.
    await dispatch(endpoint.initiate(argument, {subscribe: false}));
    return dispatch(
      endpoint.initiate(argument, {subscribe: false, direction: 'forward'}),
    );
  };
}
