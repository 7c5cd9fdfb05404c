import type {LiveTopic} from '../../types/api.generated';
import {studentRecordType} from '../students/studentRecordType';
import {transactionRecordType} from '../transactions/transactionRecordType';
import type {RecordBatch} from './cacheActions';
import type {PatchContext, RecordType} from './recordType';

export const RECORD_TYPES: Partial<Record<LiveTopic, RecordType>> = {
  transactions: transactionRecordType,
  students: studentRecordType,
};

export interface QueryContext extends PatchContext {
  endpointName: string;
}

/** Returns `data` itself if `batch` does not concern the query. */
export function applyRecords(
  data: unknown,
  {topic, records}: RecordBatch,
  context: QueryContext,
): unknown {
  const patcher = RECORD_TYPES[topic]?.patchers[context.endpointName];
  return records.reduce(
    (result, record) =>
      patcher?.applyRecord?.(result, record, context) ?? result,
    data,
  );
}

/** For a query that provides the topic's tag, with its `data` from before `applyRecords`. */
export function needsRefetch(
  data: unknown,
  {topic, records}: RecordBatch,
  context: QueryContext,
): boolean {
  const patcher = RECORD_TYPES[topic]?.patchers[context.endpointName];
  return (
    !patcher ||
    data === undefined ||
    records.some(record => patcher.needsRefetch?.(data, record, context))
  );
}
