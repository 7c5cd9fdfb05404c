import type {Role} from '../../../src/types/api.generated';
import {createTestServer} from '../createTestServer';
import {TestPhone} from './TestPhone';

/** Installs new fake timers, which also drops the timers of the previous test's phone. */
export async function startSignedInPhone(
  role: Role = 'staff',
  server = createTestServer(),
) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const phone = new TestPhone(server);
  await phone.signIn(server[role]);
  return {server, phone, ...phone.platform};
}
