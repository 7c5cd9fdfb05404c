import {createAction} from '@reduxjs/toolkit';
import type {Dispatch} from '@reduxjs/toolkit';
import type {LiveRecord, LiveTopic} from '../../types/api.generated';
import type {VersionedRecord} from './recordType';

export interface DataChange {
  topics: readonly LiveTopic[];
  /**
   * If a topic has no element here, any of its records may have changed. An element without a
   * version is always fetched.
   */
  records?: (Omit<LiveRecord, 'version'> & {version?: number})[];
}

export interface RecordBatch {
  topic: LiveTopic;
  records: VersionedRecord[];
}

export const liveChangeReceived = createAction<DataChange>(
  'cache/liveChangeReceived',
);
/** For a change that no live message may announce. */
export const dataChanged = createAction<DataChange>('cache/dataChanged');
/** For a change whose live message is about to arrive. */
export const writeSettled = createAction<DataChange>('cache/writeSettled');
/** Patches the cached queries with the response of a write or a lookup. */
export const recordsReceived = createAction<RecordBatch>(
  'cache/recordsReceived',
);
/** The payload of these two is the result of `getQueryId`. */
export const queryShown = createAction<string>('cache/queryShown');
export const queryHidden = createAction<string>('cache/queryHidden');

export function getQueryId(query: {
  endpointName?: string;
  originalArgs?: unknown;
}): string {
  return JSON.stringify([query.endpointName, query.originalArgs]);
}

/**
 * Returns a mutation's `onQueryStarted`. Unlike `invalidatesTags`, it spares hidden screens and
 * shares one refetch with the write's live message.
 */
export function invalidateTopics(...topics: LiveTopic[]) {
  return async (
    _argument: unknown,
    lifecycle: {dispatch: Dispatch; queryFulfilled: Promise<unknown>},
  ) => {
    // A write whose response was lost may have succeeded. The caller reports the failure.
    await lifecycle.queryFulfilled.catch(() => null);
    lifecycle.dispatch(writeSettled({topics}));
  };
}
