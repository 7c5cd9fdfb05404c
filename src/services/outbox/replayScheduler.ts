import {getBackoffDelayMs} from '../backoff';
import {createTaskQueue} from '../taskQueue';

export interface ReplayStatus {
  isSyncing: boolean;
  /** A write has failed and will be repeated. */
  isRetrying: boolean;
}

interface ReplaySchedulerOptions {
  /** Returns the `client_id` of each item that can be sent now, oldest first. */
  listSendableIds: () => string[];
  /** Sends the item's next write. Resolves with false if it must be repeated. */
  sendNextWrite: (clientId: string) => Promise<boolean>;
  onStatusChanged: (status: ReplayStatus) => void;
  /** Receives a rejection of `sendNextWrite`, which halts the replay without scheduling a retry. */
  onError: (error: unknown) => void;
}

/** The promises resolve when nothing more can be sent, and never reject. */
export interface ReplayScheduler {
  replayDueItems(): Promise<void>;
  replayWithoutBackoff(): Promise<void>;
  stop(): void;
}

/**
 * Sends one write at a time. Each item has its own backoff, and the one with the fewest failures
 * goes first, so that a failing item cannot block the others.
 */
export function createReplayScheduler({
  listSendableIds,
  sendNextWrite,
  onStatusChanged,
  onError,
}: ReplaySchedulerOptions): ReplayScheduler {
  const enqueueTask = createTaskQueue();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function getFailureCount(clientId: string) {
    return failureCounts.get(clientId) ?? 0;
  }

  function scheduleRetry(clientId: string) {
    if (isStopped) {
      return;
    }
    const failureCount = getFailureCount(clientId) + 1;
    const timer = setTimeout(() => {
      retryTimers.delete(clientId);
      void replayDueItems();
    }, getBackoffDelayMs(failureCount));
    failureCounts.set(clientId, failureCount);
    retryTimers.set(clientId, timer);
  }

  function cancelRetries() {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
  }

  async function sendDueWrites() {
    while (!isStopped) {
      const sendableIds = listSendableIds();
      const [clientId] = sendableIds
        .filter(id => !retryTimers.has(id))
        .sort((left, right) => getFailureCount(left) - getFailureCount(right));
      onStatusChanged({
        isSyncing: clientId !== undefined,
        isRetrying: sendableIds.some(id => failureCounts.has(id)),
      });
      if (clientId === undefined) {
        return;
      }
      if (await sendNextWrite(clientId)) {
        failureCounts.delete(clientId);
      } else {
        scheduleRetry(clientId);
      }
    }
  }

  function replayDueItems() {
    return enqueueTask(sendDueWrites).catch((error: unknown) => {
      onError(error);
      if (!isStopped) {
        onStatusChanged({isSyncing: false, isRetrying: true});
      }
    });
  }

  return {
    replayDueItems,
    replayWithoutBackoff() {
      cancelRetries();
      return replayDueItems();
    },
    stop() {
      isStopped = true;
      cancelRetries();
    },
  };
}
