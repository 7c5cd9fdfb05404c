import type {TestServer} from '../../../dev/testing/createTestServer';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitUntilIdle} from '../../../dev/testing/store/TestPhone';
import {signOut} from './authentication';

function countValidSessions({state}: TestServer) {
  const sessions = [...state.sessionsByRefreshToken.values()];
  return sessions.filter(session => !session.isRevoked).length;
}

test('every sign-in of an installation sends the same device_id', async () => {
  const {server, phone} = await startSignedInPhone();
  await phone.dispatch(signOut());
  await phone.restartApp();

  await phone.signIn(server.staff);

  const [first, second] = server.state.sessionsByRefreshToken.values();
  expect(second?.deviceId).toBe(first?.deviceId);
});

test('a session signed out offline is revoked on reconnect, after a restart too', async () => {
  const {server, phone} = await startSignedInPhone();
  await phone.setOnline(false);
  await phone.dispatch(signOut());
  await phone.restartApp();
  expect(countValidSessions(server)).toBe(1);

  await phone.setOnline(true);

  expect(countValidSessions(server)).toBe(0);
});

test('an offline sign-out stores no refresh token', async () => {
  const {server, phone, keyValueStore} = await startSignedInPhone();
  const [refreshToken] = server.state.sessionsByRefreshToken.keys();
  await phone.setOnline(false);

  await phone.dispatch(signOut());

  expect(JSON.stringify([...keyValueStore.items])).not.toContain(refreshToken);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'a restart with rememberMe %s leaves %i valid sessions',
  async (rememberMe, expectedCount) => {
    const {server, phone} = await startSignedInPhone();
    await phone.signIn(server.staff, {rememberMe});

    await phone.restartApp();

    expect(countValidSessions(server)).toBe(expectedCount);
  },
);

test('a sign-in that replaces the running session is not reported as a revocation', async () => {
  const {server, phone, network} = await startSignedInPhone();
  const response = network.holdNextResponse('POST /auth/login');
  const signIn = phone.signIn(server.staff);
  await waitUntilIdle();

  await phone.simulateBackground(1000);

  expect(phone.state.session.status).toBe('signed_in');
  response.release();
  await signIn;
});
