import {screen} from '@testing-library/react-native';
import {createTestServer} from './createTestServer';
import {renderSignedInApp, restartApp} from './renderApp';

test("a restarted app is still signed in and shows the server's data", async () => {
  const server = createTestServer();
  const {platform} = await renderSignedInApp('staff', server);
  server.addTransaction(server.staff, {description: 'Studio rent'});

  restartApp(platform);

  expect(await screen.findAllByText('Studio rent')).not.toHaveLength(0);
});
