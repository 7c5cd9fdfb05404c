import type {SearchedRecords} from '../../domain/transactionList/transactionSearch';
import type {ApiRequest} from '../../services/apiRequest';

export interface VersionedRecord {
  id: string;
  version: number;
}

export interface PatchContext<Argument = unknown> {
  /** The query's argument. */
  argument: Argument;
  userId: string | undefined;
  searchedRecords: SearchedRecords;
}

/** How a changed record affects the cached data of one endpoint. */
export interface QueryPatcher<
  Row = VersionedRecord,
  Data = unknown,
  Argument = unknown,
> {
  /** Must keep a version of the record that is newer than `record`. */
  applyRecord?(data: Data, record: Row, context: PatchContext<Argument>): Data;
  /** Whether `data` changes in a way that only the server can compute. */
  needsRefetch?(
    data: Data,
    record: Row,
    context: PatchContext<Argument>,
  ): boolean;
}

/** A topic whose live messages name records. */
export interface RecordType {
  buildLookupRequest: (ids: string[]) => ApiRequest;
  /** By endpoint name. Any other query that provides the topic's tag is refetched. */
  patchers: Partial<Record<string, QueryPatcher>>;
}
