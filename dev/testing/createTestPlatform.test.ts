import axios from 'axios';
import {createTestPlatform} from './createTestPlatform';
import {createTestServer, TEST_PASSWORD} from './createTestServer';

function setUpPhone() {
  const server = createTestServer();
  const platform = createTestPlatform(server);
  const logIn = () =>
    axios.post<unknown>(
      `${platform.serverUrl}/auth/login`,
      {email: server.staff.email, password: TEST_PASSWORD},
      {adapter: platform.httpAdapter},
    );
  return {...platform, logIn, sessions: server.state.sessionsByRefreshToken};
}

test('a lost request never reaches the server', async () => {
  const {network, logIn, sessions} = setUpPhone();
  network.failNextRequest('lose_request');

  await expect(logIn()).rejects.toThrow('Network Error');
  expect(sessions.size).toBe(0);
});

test('a lost response fails after the server has committed', async () => {
  const {network, logIn, sessions} = setUpPhone();
  network.failNextRequest('lose_response', 'POST /auth/{action}');

  await expect(logIn()).rejects.toThrow('Network Error');
  expect(sessions.size).toBe(1);
});

test('moving the document directory invalidates absolute URIs only', async () => {
  const {fileStore} = setUpPhone();
  const location = {area: 'documents', path: 'receipt.jpg'} as const;
  await fileStore.importFile(
    fileStore.writeTemporaryFile(Uint8Array.of(1)),
    location,
  );
  const previousUri = await fileStore.findFileUri(location);

  fileStore.moveDocumentDirectory();

  expect(fileStore.readFile(String(previousUri))).toBeUndefined();
  expect(await fileStore.findFileUri(location)).not.toBeNull();
});
