import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/controls';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {
  renderApp,
  renderSignedInApp,
  restartApp,
  submitSignInForm,
} from '../../../dev/testing/renderApp';

async function completeSetup() {
  const server = createTestServer();
  server.state.settings.setup_completed = false;
  const platform = createTestPlatform(server);
  renderApp(platform);
  await submitSignInForm(server.admin);
  fireEvent.changeText(
    await screen.findByLabelText('School name'),
    'Raga House',
  );
  await pressButton('Open the books');
  await screen.findByText('Getting started');
  return platform;
}

/** Also waits for the reads and requests that the Dashboard starts. */
async function waitForDashboard() {
  await screen.findByText(/^No entries yet/);
  await act(() => new Promise<void>(resolve => setImmediate(resolve)));
}

test('the checklist remains after a restart', async () => {
  restartApp(await completeSetup());

  expect(await screen.findByText('Getting started')).toBeOnTheScreen();
});

test('a dismissed checklist stays hidden after a restart', async () => {
  const platform = await completeSetup();

  await pressButton('Hide Getting started');
  restartApp(platform);
  await waitForDashboard();

  expect(screen.queryByText('Getting started')).toBeNull();
});

test('a school that was already set up neither shows nor loads the checklist', async () => {
  const {platform} = await renderSignedInApp('admin');

  await waitForDashboard();

  expect(screen.queryByText('Getting started')).toBeNull();
  expect(platform.network.listRequests('GET /imports')).toEqual([]);
  expect(platform.network.listRequests('GET /users')).toEqual([]);
});
