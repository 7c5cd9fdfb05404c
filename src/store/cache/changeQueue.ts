import type {LiveTopic} from '../../types/api.generated';
import type {DataChange} from './cacheActions';

/** Covers a burst of live messages, and the interval between a write's response and its message. */
const COALESCING_DELAY_MS = 100;
const MIN_LIVE_FLUSH_INTERVAL_MS = 1000;
/** After this long, changes are flushed even during a write, such as a slow upload. */
const MAX_WRITE_DELAY_MS = 5000;

export interface QueuedChanges {
  /** The topics of which any record may have changed. */
  wholeTopics: Set<LiveTopic>;
  /** The highest announced version of each id. An unknown version is `Infinity`. */
  versionsByTopic: Map<LiveTopic, Map<string, number>>;
}

function createEmptyChanges(): QueuedChanges {
  return {wholeTopics: new Set(), versionsByTopic: new Map()};
}

/** Merges changes, and decides when to pass them to `onFlush`. */
export function createChangeQueue(onFlush: (changes: QueuedChanges) => void) {
  let changes = createEmptyChanges();
  let isWriting = false;
  let lastLiveFlushTime = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeChanges(): QueuedChanges {
    const takenChanges = changes;
    changes = createEmptyChanges();
    clearTimeout(timer);
    timer = undefined;
    return takenChanges;
  }

  function startTimer(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => onFlush(takeChanges()), delayMs);
  }

  function mergeChange({topics, records = []}: DataChange) {
    for (const topic of topics) {
      if (!records.some(record => record.topic === topic)) {
        changes.wholeTopics.add(topic);
      }
    }
    for (const {topic, id, version = Infinity} of records) {
      const versions =
        changes.versionsByTopic.get(topic) ?? new Map<string, number>();
      versions.set(id, Math.max(version, versions.get(id) ?? 0));
      changes.versionsByTopic.set(topic, versions);
    }
  }

  function addChange(change: DataChange, delayMs = 0) {
    mergeChange(change);
    if (!isWriting) {
      startTimer(delayMs);
    } else if (timer === undefined) {
      startTimer(MAX_WRITE_DELAY_MS);
    }
  }

  function addLiveChange(change: DataChange) {
    if (timer !== undefined) {
      mergeChange(change);
      return;
    }
    const now = Date.now();
    const elapsedMs = Math.max(now - lastLiveFlushTime, 0);
    const delayMs = Math.max(
      COALESCING_DELAY_MS,
      MIN_LIVE_FLUSH_INTERVAL_MS - elapsedMs,
    );
    lastLiveFlushTime = now + delayMs;
    addChange(change, delayMs);
  }

  function setWriting(value: boolean) {
    if (value === isWriting) {
      return;
    }
    isWriting = value;
    if (!isWriting) {
      startTimer(0);
    } else if (timer !== undefined) {
      startTimer(MAX_WRITE_DELAY_MS);
    }
  }

  return {
    addChange,
    addLiveChange,
    addWrittenChange: (change: DataChange) =>
      addChange(change, COALESCING_DELAY_MS),
    setWriting,
    cancelFlush: () => clearTimeout(timer),
  };
}
