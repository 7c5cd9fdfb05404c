// phone.json holds every value that version 1.0.0 stores on a phone, as that version wrote it, and
// server.json the server's records at the same time. Never edit them: add a migration instead.
import {v4 as generateUuid} from 'uuid';
import type {TestPlatform} from '../createTestPlatform';
import {TEST_PASSWORD, createTestServer} from '../createTestServer';
import type {TestServer} from '../createTestServer';
import releasedPhone from './phone.json';
import releasedServer from './server.json';

/** Overwrites new records with the released ones, so that a later field keeps its default. */
export function createReleasedServer(): TestServer {
  const server = createTestServer();
  const {state} = server;
  releasedServer.transactions.forEach(() =>
    server.addTransaction(server.staff),
  );
  for (const table of [
    'users',
    'categories',
    'paymentMethods',
    'transactions',
  ] as const) {
    state[table].forEach((row, index) =>
      Object.assign(row, releasedServer[table][index]),
    );
  }
  state.users.forEach(({id}) => state.passwordsByUserId.set(id, TEST_PASSWORD));
  const [admin, staff] = state.users;
  Object.assign(server, {admin, staff});
  state.sessionsByRefreshToken.set(releasedPhone.keychain.password, {
    user: server.staff,
    expiresAt: Infinity,
    id: generateUuid(),
    deviceId: generateUuid(),
    isRevoked: false,
  });
  state.mediaFiles = releasedServer.mediaFiles.map(file => ({
    ...file,
    content: Uint8Array.from(file.content),
  }));
  return server;
}

/** Writes the released key-value items and files to `platform`. The keychain is the caller's to mock. */
export async function installReleasedStorage({
  keyValueStore,
  fileStore,
}: TestPlatform): Promise<void> {
  keyValueStore.items = new Map(Object.entries(releasedPhone.keyValueItems));
  for (const [path, bytes] of Object.entries(releasedPhone.documents)) {
    await fileStore.importFile(
      fileStore.writeTemporaryFile(Uint8Array.from(bytes)),
      {area: 'documents', path},
    );
  }
}
