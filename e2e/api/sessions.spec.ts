import {expect} from '@playwright/test';
import {ApiClient} from '../../dev/support/apiClient';
import type {SessionTokens} from '../../src/types/api.generated';
import {expectError, test} from './fixtures';

test('HEAD /health returns 204', async ({server}) => {
  const response = await fetch(`${server.url}/health`, {method: 'HEAD'});

  expect(response.status).toBe(204);
});

test('sign-in ignores the case and surrounding spaces of the email', async ({
  anonymous,
  staff,
}) => {
  const login = {
    email: ` ${staff.email.toUpperCase()} `,
    password: staff.password,
  };

  expect(await anonymous.post('/auth/login', login)).toMatchObject({
    user: staff.user,
  });
});

test('a wrong password and an unknown email return the same error', async ({
  anonymous,
  staff,
}) => {
  for (const email of [staff.email, 'unknown@riverside.example']) {
    const login = {email, password: 'incorrect password'};
    await expectError(
      anonymous.post('/auth/login', login),
      401,
      'invalid_credentials',
    );
  }
});

test('a request without an access token is unauthorized', async ({
  anonymous,
}) => {
  await expectError(anonymous.get('/transactions'), 401, 'unauthorized');
});

test('a refresh issues an access token and keeps the refresh token', async ({
  server,
  anonymous,
  staff,
}) => {
  const tokens = await anonymous.post<SessionTokens>('/auth/refresh', {
    refresh_token: staff.refreshToken,
  });

  expect(tokens.refresh_token).toBe(staff.refreshToken);
  expect(
    await new ApiClient(server.url, tokens.access_token).get('/me'),
  ).toEqual(staff.user);
});

test('an unknown refresh token returns session_expired', async ({
  anonymous,
}) => {
  await expectError(
    anonymous.post('/auth/refresh', {refresh_token: 'unknown'}),
    401,
    'session_expired',
  );
});

test('sign-out revokes both tokens', async ({anonymous, staff}) => {
  const body = {refresh_token: staff.refreshToken};

  await anonymous.post('/auth/logout', body);

  await expectError(staff.get('/me'), 401, 'session_revoked');
  await expectError(
    anonymous.post('/auth/refresh', body),
    401,
    'session_revoked',
  );
});

test('every credential of a deactivated user returns 403', async ({
  anonymous,
  admin,
  staff,
}) => {
  const {email, password, refreshToken} = staff;

  await admin.patch(`/users/${staff.user.id}`, {active: false});

  await expectError(staff.get('/me'), 403, 'deactivated');
  await expectError(
    anonymous.post('/auth/refresh', {refresh_token: refreshToken}),
    403,
    'deactivated',
  );
  await expectError(
    anonymous.post('/auth/login', {email, password}),
    403,
    'deactivated',
  );
});

test('reactivation does not restore earlier sessions', async ({
  admin,
  staff,
}) => {
  await admin.patch(`/users/${staff.user.id}`, {active: false});
  await admin.patch(`/users/${staff.user.id}`, {active: true});

  await expectError(staff.get('/me'), 401, 'session_revoked');
});

test("a deletion request revokes the user's session", async ({staff}) => {
  await staff.post('/deletion-requests');

  await expectError(staff.get('/me'), 401, 'session_revoked');
});

test('a deletion request is listed as open', async ({admin, staff}) => {
  await staff.post('/deletion-requests');

  expect(await admin.get('/deletion-requests')).toMatchObject([
    {user_id: staff.user.id, state: 'open'},
  ]);
});
