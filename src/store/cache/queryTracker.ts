import type {LiveTopic} from '../../types/api.generated';
import {baseApi, untypedApi} from '../baseApi';
import type {AppDispatch, RootState} from '../rootReducer';
import type {RecordBatch} from './cacheActions';
import {applyRecords, needsRefetch} from './recordTypes';
import type {QueryContext} from './recordTypes';

/** Without `records`, any record of the topic may have changed. */
type TopicUpdate = Pick<RecordBatch, 'topic'> & Partial<RecordBatch>;

/** Patches the cached queries, and records which of them need a refetch. */
export function createQueryTracker(
  dispatch: AppDispatch,
  getState: () => RootState,
) {
  const staleKeys = new Set<string>();
  /** The updates since each running request started, which its response may lack. */
  const updatesByRequestId = new Map<string, TopicUpdate[]>();

  function listKeys(topic: LiveTopic): string[] {
    return baseApi.util
      .selectInvalidatedBy(getState(), [topic])
      .map(query => query.queryCacheKey);
  }

  function getContext(key: string): QueryContext {
    const {api, session, offlineCache} = getState();
    const {endpointName = '', originalArgs} = api.queries[key] ?? {};
    return {
      endpointName,
      argument: originalArgs,
      userId: session.user?.id,
      searchedRecords: offlineCache,
    };
  }

  function markIfStale(
    key: string,
    data: unknown,
    {topic, records}: TopicUpdate,
  ) {
    if (!records || needsRefetch(data, {topic, records}, getContext(key))) {
      staleKeys.add(key);
    }
  }

  function patchData(
    key: string,
    data: unknown,
    {topic, records}: TopicUpdate,
  ) {
    return records && data !== undefined
      ? applyRecords(data, {topic, records}, getContext(key))
      : data;
  }

  function applyUpdate(update: TopicUpdate) {
    updatesByRequestId.forEach(updates => updates.push(update));
    for (const key of listKeys(update.topic)) {
      const data = getState().api.queries[key]?.data;
      markIfStale(key, data, update);
      const value = patchData(key, data, update);
      if (value !== data) {
        const {endpointName, argument} = getContext(key);
        dispatch(
          untypedApi.util.updateQueryData(endpointName, argument, () => value),
        );
      }
    }
  }

  return {
    staleKeys,
    applyUpdate,
    startRequest(requestId: string) {
      updatesByRequestId.set(requestId, []);
    },
    /** Applies the records that arrived during the request, so that `response` cannot revert them. */
    patchResponse(requestId: string, key: string, response: unknown): unknown {
      return (updatesByRequestId.get(requestId) ?? []).reduce(
        (data, update) => patchData(key, data, update),
        response,
      );
    },
    /** Call this after the reducer, which records the tags of a first response. */
    finishRequest(requestId: string, key: string, response: unknown) {
      updatesByRequestId
        .get(requestId)
        ?.filter(({topic}) => listKeys(topic).includes(key))
        .forEach(update => markIfStale(key, response, update));
      updatesByRequestId.delete(requestId);
    },
  };
}
