import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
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
  server.state.settings.shows_getting_started = true;
  const platform = createTestPlatform(server);
  renderApp(platform);
  await submitSignInForm(server.admin);
  fireEvent.changeText(
    await screen.findByLabelText('School name'),
    'Raga House',
  );
  await pressButton('Open the books');
  await screen.findByText('Getting started');
  return {server, platform};
}

/** Also waits for the reads and requests that the Dashboard starts. */
async function waitForDashboard() {
  await screen.findByText(/^No entries yet/);
  await act(() => new Promise<void>(resolve => setImmediate(resolve)));
}

test('the checklist remains after a restart', async () => {
  const {platform} = await completeSetup();

  restartApp(platform);

  expect(await screen.findByText('Getting started')).toBeOnTheScreen();
});

test('the checklist appears on another phone', async () => {
  const {server} = await completeSetup();
  screen.unmount();

  await renderSignedInApp('admin', server);

  expect(await screen.findByText('Getting started')).toBeOnTheScreen();
});

test('dismissing the checklist hides it for the school', async () => {
  const {server} = await completeSetup();

  await pressButton('Hide Getting started');

  await waitFor(() =>
    expect(server.state.settings.shows_getting_started).toBe(false),
  );
});

test('a checklist that is dismissed offline stays hidden after a restart', async () => {
  const {platform} = await completeSetup();
  act(() => platform.connectivityMonitor.setOnline(false));

  await pressButton('Hide Getting started');
  await waitForDashboard();
  act(() => platform.connectivityMonitor.setOnline(true));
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
