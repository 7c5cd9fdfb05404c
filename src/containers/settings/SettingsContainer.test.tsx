import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/controls';
import {
  renderSignedInApp,
  restartApp,
  submitSignInForm,
} from '../../../dev/testing/renderApp';

async function openSettings() {
  fireEvent.press(await screen.findByLabelText('Settings'));
  await screen.findByText('Security');
}

test('staff have no School section', async () => {
  await renderSignedInApp('staff');

  await openSettings();

  expect(screen.queryByText('School')).toBeNull();
});

test('the chosen appearance survives a restart', async () => {
  const {platform} = await renderSignedInApp('staff');
  await openSettings();
  fireEvent.press(screen.getByText('Appearance'));
  fireEvent.press(await screen.findByText('Dark'));
  await waitFor(() =>
    expect([...platform.keyValueStore.items.values()]).toContainEqual(
      expect.stringContaining('dark'),
    ),
  );

  restartApp(platform);
  await openSettings();

  expect(screen.getByText('Dark')).toBeOnTheScreen();
});

test('a failed biometric check leaves biometric unlock off', async () => {
  const {platform} = await renderSignedInApp('staff');
  platform.credentialStore.passesBiometricCheck = false;
  await openSettings();

  fireEvent.press(screen.getByRole('switch'));

  await screen.findByText(/so nothing changed/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('biometric unlock can be turned off after the biometrics are removed', async () => {
  const {server, platform} = await renderSignedInApp('staff');
  await openSettings();
  fireEvent.press(screen.getByRole('switch'));
  await screen.findByRole('switch', {checked: true});
  platform.credentialStore.biometryType = null;
  platform.credentialStore.passesBiometricCheck = false;
  restartApp(platform);
  await submitSignInForm(server.staff);
  await pressButton('Sign in each time');
  await openSettings();

  fireEvent.press(screen.getByText('Unlock with biometrics'));

  await waitForElementToBeRemoved(() =>
    screen.getByText('Unlock with biometrics'),
  );
});

test('the sign-out sheet shows the unsent transaction count', async () => {
  const {platform} = await renderSignedInApp('staff');
  await pressButton('Add entry');
  fireEvent.press(await screen.findByRole('radio', {name: 'Rent'}));
  fireEvent.changeText(screen.getByLabelText(/^Amount/), '45.50');
  act(() => platform.connectivityMonitor.setOnline(false));
  await pressButton('Submit');
  await pressButton('Back');
  await openSettings();

  await pressButton('Sign out');

  expect(await screen.findByText('1 entry hasn’t been sent')).toBeOnTheScreen();
});

test.each([
  'Users',
  'Categories',
  'Payment methods',
  'Name and currency',
  'Close the books',
])('%s needs a connection', async rowTitle => {
  const {platform} = await renderSignedInApp('admin');
  await openSettings();
  act(() => platform.connectivityMonitor.setOnline(false));

  fireEvent.press(screen.getByText(rowTitle));

  expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
});
