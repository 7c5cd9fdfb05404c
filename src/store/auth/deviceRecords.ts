// What the device remembers of its sign-ins. A change to an id list must run as a session task.
import {v4 as generateUuid} from 'uuid';
import {logRejections} from '../../services/errorReporting';
import type {AppServices} from '../appServices';
import type {AppThunk} from '../rootReducer';

type IdListName = 'sessionIds' | 'userIds';

/** Returns this installation's random id. Never rejects. */
export async function getDeviceId({
  deviceStorage,
  logger,
}: AppServices): Promise<string> {
  const storedId = await deviceStorage.deviceId.read();
  if (storedId !== null) {
    return storedId;
  }
  const id = generateUuid();
  await logRejections(logger, 'getDeviceId', [
    deviceStorage.deviceId.write(id),
  ]);
  return id;
}

export async function readIds(
  {deviceStorage}: AppServices,
  listName: IdListName,
): Promise<string[]> {
  return (await deviceStorage[listName].read()) ?? [];
}

/** Makes `id` the last of the list. Never rejects. */
export async function appendId(
  services: AppServices,
  listName: IdListName,
  id: string,
): Promise<void> {
  const ids = await readIds(services, listName);
  if (ids[ids.length - 1] !== id) {
    await logRejections(services.logger, `Appending to ${listName}`, [
      services.deviceStorage[listName].write([
        ...ids.filter(other => other !== id),
        id,
      ]),
    ]);
  }
}

export async function removeId(
  services: AppServices,
  listName: IdListName,
  id: string,
): Promise<void> {
  const ids = await readIds(services, listName);
  await services.deviceStorage[listName].write(
    ids.filter(other => other !== id),
  );
}

/** Revokes every session of this device but the current one. A failed request leaves its id for the next call. */
export function revokeEndedSessions(): AppThunk {
  return async (_dispatch, getState, services) => {
    const endedIds = await services.enqueueSessionTask(async () => {
      const ids = await readIds(services, 'sessionIds');
      return getState().session.status === 'signed_out'
        ? ids
        : ids.slice(0, -1);
    });
    for (const id of endedIds) {
      const {error} = await services.sendPublicRequest({
        method: 'post',
        url: '/auth/logout',
        data: {session_id: id},
      });
      if (!error) {
        await services.enqueueSessionTask(() =>
          removeId(services, 'sessionIds', id),
        );
      }
    }
  };
}
