import {createLocalFailure, ApiError} from '../domain/failure';
import type {OpenForm} from '../domain/transactionForm/transactionForm';
import type {Logger} from '../platform/logger';
import type {AppPlatform} from '../platform/platform';
import type {ApiSession} from '../services/apiSession';
import {createHttpClient} from '../services/httpClient';
import type {SendRequest} from '../services/httpClient';
import type {OutboxStorage} from '../services/outbox/outboxStorage';
import type {ReplayScheduler} from '../services/outbox/replayScheduler';
import {createDeviceStorage} from '../services/storage/deviceStorage';
import type {
  DeviceStorage,
  UserStorage,
} from '../services/storage/deviceStorage';
import {createTaskQueue} from '../services/taskQueue';
import type {EnqueueTask} from '../services/taskQueue';

/** The non-serialisable parts of one sign-in. All of them are bound to `userId`. */
export interface ActiveSession {
  userId: string;
  apiSession: ApiSession;
  userStorage: UserStorage;
  outboxStorage: OutboxStorage;
  replayScheduler: ReplayScheduler;
  /** Kept outside Redux, so that a keystroke notifies no subscriber. */
  openForm: OpenForm | null;
}

/** The extra argument of every thunk. */
export interface AppServices {
  platform: AppPlatform;
  logger: Logger;
  deviceStorage: DeviceStorage;
  sendPublicRequest: SendRequest;
  /** Serialises launch, sign-in, unlock and sign-out, which share the keychain. */
  enqueueSessionTask: EnqueueTask;
  /** Serialises access to the stored outboxes and forms, across sessions too. */
  enqueueStorageTask: EnqueueTask;
  /** Resolves when the offline cache is on disk. */
  flushCache: () => Promise<unknown>;
  activeSession: ActiveSession | null;
}

export function createAppServices(
  platform: AppPlatform,
  flushCache: AppServices['flushCache'],
): AppServices {
  return {
    platform,
    logger: platform.logger,
    deviceStorage: createDeviceStorage(platform),
    sendPublicRequest: createHttpClient(platform),
    enqueueSessionTask: createTaskQueue(),
    enqueueStorageTask: createTaskQueue(),
    flushCache,
    activeSession: null,
  };
}

export function requireActiveSession({
  activeSession,
}: AppServices): ActiveSession {
  if (activeSession === null) {
    throw new ApiError(createLocalFailure('session_ended'));
  }
  return activeSession;
}
