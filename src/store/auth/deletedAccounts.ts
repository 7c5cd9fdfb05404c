import {
  filterReferences,
  listUnsentChanges,
} from '../../domain/auth/deletedAccount';
import type {
  DeletedAccount,
  UnsentChange,
} from '../../domain/auth/deletedAccount';
import {createOutboxStorage} from '../../services/outbox/outboxStorage';
import {
  DOWNLOAD_DIRECTORY,
  getMediaLocation,
  getOutboxFileLocation,
} from '../../services/storage/fileLocations';
import type {UserDeletionState} from '../../types/api.generated';
import type {AppServices} from '../appServices';
import type {AppThunk, RootState} from '../rootReducer';
import {getDeviceId, readIds, removeId} from './deviceRecords';
import {
  deletedAccountFound,
  deletionRequestConfirmed,
  sessionEnded,
} from './sessionSlice';

/** A signed-out user's outbox has no copy in the store to update. */
function openOutbox(
  {platform, enqueueStorageTask}: AppServices,
  userId: string,
) {
  return createOutboxStorage({
    platform,
    userId,
    enqueueTask: enqueueStorageTask,
    onStored: () => {},
    onUnreadable: () => {},
  });
}

async function readUnsentChanges(services: AppServices, userId: string) {
  return listUnsentChanges(
    await openOutbox(services, userId).updateOutbox(stored => stored),
  );
}

/** Keeps the names that describe unsent changes, which an erased user cannot fetch again. */
export async function storeOutboxReferences(
  services: AppServices,
  cache: RootState['offlineCache'],
): Promise<void> {
  if (cache.owner && cache.categories) {
    const changes = await readUnsentChanges(services, cache.owner.id);
    const {outboxReferences} = services.deviceStorage.getUserStorage(
      cache.owner.id,
    );
    await (changes.length === 0
      ? outboxReferences.remove()
      : outboxReferences.write(filterReferences(changes, cache)));
  }
}

async function readDeletedAccount(
  services: AppServices,
  userId: string,
): Promise<DeletedAccount> {
  const {outboxReferences} = services.deviceStorage.getUserStorage(userId);
  const unsentChanges = await readUnsentChanges(services, userId);
  const references = (await outboxReferences.read()) ?? {};
  return {
    userId,
    unsentChanges,
    ...filterReferences(unsentChanges, references),
  };
}

/** The id goes last, so that an interrupted removal is repeated. Must run as a session task. */
async function removeUserData(services: AppServices, userId: string) {
  await openOutbox(services, userId).removeOutbox();
  for (const storedValue of Object.values(
    services.deviceStorage.getUserStorage(userId),
  )) {
    await storedValue.remove();
  }
  await services.platform.fileStore.removePath(DOWNLOAD_DIRECTORY);
  await removeId(services, 'userIds', userId);
}

/** Must run as a session task. */
function applyDeletionState({
  user_id: userId,
  state,
}: UserDeletionState): AppThunk {
  return async (dispatch, getState, services) => {
    const userIds = await readIds(services, 'userIds');
    const {status, deletedAccount} = getState().session;
    if (status !== 'signed_out' || deletedAccount) {
      return;
    }
    const isLatestUser = userId === userIds[userIds.length - 1];
    if (state === 'open') {
      if (isLatestUser) {
        dispatch(deletionRequestConfirmed());
      }
      return;
    }
    const account = await readDeletedAccount(services, userId);
    if (isLatestUser || account.unsentChanges.length > 0) {
      dispatch(deletedAccountFound(account));
    } else {
      await removeUserData(services, userId);
    }
  };
}

/** Asks the server what became of the users of a signed-out device. */
export function checkDeletionStates(): AppThunk {
  return async (dispatch, getState, services) => {
    if (getState().session.status !== 'signed_out') {
      return;
    }
    const userIds = await readIds(services, 'userIds');
    if (userIds.length === 0) {
      return;
    }
    const {data: states = []} = await services.sendPublicRequest<
      UserDeletionState[]
    >({
      method: 'post',
      url: '/auth/deletion-states',
      data: {user_ids: userIds, device_id: await getDeviceId(services)},
    });
    for (const state of states) {
      await services.enqueueSessionTask(() =>
        dispatch(applyDeletionState(state)),
      );
    }
  };
}

export function removeDeletedAccount(userId: string): AppThunk {
  return (dispatch, _getState, services) =>
    services.enqueueSessionTask(async () => {
      await removeUserData(services, userId);
      dispatch(sessionEnded(null));
    });
}

/** Only a file in the cache can be shared. */
export function shareUnsentFiles({
  transaction,
  addedAttachments,
}: UnsentChange): AppThunk {
  return async (_dispatch, _getState, {platform: {fileStore, shareSheet}}) => {
    for (const attachment of addedAttachments) {
      const copy = getMediaLocation(attachment);
      await fileStore.copyFile(
        getOutboxFileLocation(transaction.created_by, attachment),
        copy,
      );
      await shareSheet.shareFile(copy, attachment.mime);
    }
  };
}
