export type Cursor = string | null;

const PAGE_SIZE = 50;

export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: {next_cursor: Cursor}) => lastPage.next_cursor,
};

export function getPageParams(cursor: Cursor) {
  return {cursor: cursor ?? undefined, limit: PAGE_SIZE};
}
