import {QueryStatus} from '@reduxjs/toolkit/query/react';
import {logRejections} from '../../services/errorReporting';
import type {LiveTopic} from '../../types/api.generated';
import type {AppServices} from '../appServices';
import {refetchQuery} from '../baseApi';
import type {AppDispatch, RootState} from '../rootReducer';
import {getQueryId, recordsReceived} from './cacheActions';
import type {RecordBatch} from './cacheActions';
import {createChangeQueue} from './changeQueue';
import type {QueuedChanges} from './changeQueue';
import {createQueryTracker} from './queryTracker';
import type {VersionedRecord} from './recordType';
import {RECORD_TYPES} from './recordTypes';
import {isRefetchedWhileHidden} from './sessionQueries';

/** The server's limit. Above it, the topic's queries are refetched instead. */
const MAX_LOOKUP_COUNT = 100;

interface CacheUpdaterOptions {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: AppServices;
  isQueryShown: (queryId: string) => boolean;
}

/** Turns changes into lookups, patches and refetches, for one user in one role. */
export function createCacheUpdater({
  dispatch,
  getState,
  services,
  isQueryShown,
}: CacheUpdaterOptions) {
  const tracker = createQueryTracker(dispatch, getState);
  const queue = createChangeQueue(
    changes =>
      void logRejections(services.logger, 'applyChanges', [
        applyChanges(changes),
      ]),
  );
  /** By record id, which is a UUID and so unique across topics. */
  const receivedVersions = new Map<string, number>();
  let isStopped = false;

  const getReceivedVersion = (id: string) => receivedVersions.get(id) ?? 0;

  /** Returns the records that were applied: those that no newer version has overtaken. */
  function receiveRecords({topic, records}: RecordBatch): RecordBatch {
    const batch = {
      topic,
      records: records.filter(
        ({id, version}) => version >= getReceivedVersion(id),
      ),
    };
    batch.records.forEach(({id, version}) => receivedVersions.set(id, version));
    if (batch.records.length > 0) {
      tracker.applyUpdate(batch);
    }
    return batch;
  }

  function invalidateTopic(topic: LiveTopic) {
    if (topic in RECORD_TYPES) {
      // Restoring a backup on the server lowers versions.
      receivedVersions.clear();
    }
    tracker.applyUpdate({topic});
  }

  async function lookUpRecords(
    topic: LiveTopic,
    versions: Map<string, number>,
  ) {
    // This drops the echo of a write, whose response had the same version.
    const ids = [...versions]
      .filter(([id, version]) => version > getReceivedVersion(id))
      .map(([id]) => id);
    if (ids.length === 0) {
      return;
    }
    const request = RECORD_TYPES[topic]?.buildLookupRequest(ids);
    if (!request || ids.length > MAX_LOOKUP_COUNT) {
      invalidateTopic(topic);
      return;
    }
    const result =
      await services.activeSession?.apiSession.sendRequest<VersionedRecord[]>(
        request,
      );
    if (isStopped) {
      return;
    }
    if (result?.data) {
      dispatch(recordsReceived({topic, records: result.data}));
    } else {
      invalidateTopic(topic);
    }
  }

  async function applyChanges({wholeTopics, versionsByTopic}: QueuedChanges) {
    wholeTopics.forEach(invalidateTopic);
    await Promise.all(
      [...versionsByTopic]
        .filter(([topic]) => !wholeTopics.has(topic))
        .map(([topic, versions]) => lookUpRecords(topic, versions)),
    );
    tracker.staleKeys.forEach(refetchIfStale);
  }

  /** A running or hidden query stays stale until it finishes or is shown. */
  function refetchIfStale(key: string) {
    const query = getState().api.queries[key];
    if (!query?.endpointName) {
      tracker.staleKeys.delete(key);
      return;
    }
    const isNeeded =
      isQueryShown(getQueryId(query)) || isRefetchedWhileHidden(query);
    const isRunning = query.status === QueryStatus.pending;
    if (tracker.staleKeys.has(key) && isNeeded && !isRunning) {
      void dispatch(refetchQuery(query));
    }
  }

  function refetchShownQuery(queryId: string) {
    const {queries} = getState().api;
    [...tracker.staleKeys]
      .filter(key => getQueryId(queries[key] ?? {}) === queryId)
      .forEach(refetchIfStale);
  }

  function stopUpdates() {
    isStopped = true;
    queue.cancelFlush();
    tracker.staleKeys.clear();
  }

  return {
    tracker,
    queue,
    receiveRecords,
    refetchIfStale,
    refetchShownQuery,
    stopUpdates,
  };
}
