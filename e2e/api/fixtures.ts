import {expect} from '@playwright/test';
import {buildTestUser} from '../../dev/demo/users';
import {createMemoryServer} from '../../dev/memory-server/createMemoryServer';
import {serveMemoryServer} from '../../dev/memory-server/listen';
import {ApiClient} from '../../dev/support/apiClient';
import type {TemporaryServer} from '../../dev/support/temporaryServer';
import {UserClient} from '../../dev/support/userClient';
import type {ErrorCode, TransactionDetail} from '../../src/types/api.generated';
import {serverTest, startTestServer} from '../support/testServer';

export interface ServerOptions {
  implementation: 'memory' | 'rust';
}

type ContractServer = Pick<TemporaryServer, 'url' | 'addUser' | 'dispose'>;

interface Fixtures {
  /** A new school for each test. */
  server: ContractServer;
  anonymous: ApiClient;
  admin: UserClient;
  staff: UserClient;
  otherStaff: UserClient;
  /** A draft of `staff`. */
  draft: TransactionDetail;
  /** A pending transaction of `staff`. */
  pending: TransactionDetail;
}

async function startMemoryServer(): Promise<ContractServer> {
  const server = createMemoryServer();
  const listener = await serveMemoryServer(server);
  return {
    url: listener.url,
    addUser(displayName, role = 'staff') {
      const user = buildTestUser(displayName, role);
      server.addUser(user);
      return UserClient.signIn(listener.url, user);
    },
    dispose: () => listener.close(),
  };
}

export const test = serverTest.extend<ServerOptions & Fixtures>({
  implementation: ['memory', {option: true}],
  server: async ({implementation, disposeInBackground}, provide) => {
    const server =
      implementation === 'memory'
        ? await startMemoryServer()
        : await startTestServer();
    await provide(server);
    disposeInBackground(server);
  },
  anonymous: ({server}, provide) => provide(new ApiClient(server.url)),
  admin: async ({server}, provide) =>
    provide(await server.addUser('Elena Rossi', 'admin')),
  staff: async ({server}, provide) =>
    provide(await server.addUser('Priya Nair')),
  otherStaff: async ({server}, provide) =>
    provide(await server.addUser('Tom Okafor')),
  draft: async ({staff}, provide) =>
    provide(await staff.createTransaction({is_draft: true})),
  pending: async ({staff}, provide) => provide(await staff.createTransaction()),
});

/** Asserts that `request`, a call of `ApiClient`, fails with this status and error code. */
export function expectError(
  request: Promise<unknown>,
  status: number,
  code: ErrorCode,
) {
  return expect(request).rejects.toThrow(
    new RegExp(`returned ${status}: .*"code":"${code}"`),
  );
}
