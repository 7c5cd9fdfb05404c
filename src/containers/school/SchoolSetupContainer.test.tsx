import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp, restartApp} from '../../../dev/testing/renderApp';

async function renderSetup(timeZone = 'Europe/Vienna') {
  const {server, platform} = await renderSignedInApp('admin');
  server.state.settings.setup_completed = false;
  platform.device = {
    ...platform.device,
    currency: 'EUR',
    timeZone,
  };
  restartApp(platform);
  await screen.findByText('Set up your school');
  return server;
}

function submitSchoolName(name: string) {
  fireEvent.changeText(screen.getByLabelText('School name'), name);
  fireEvent.press(screen.getByRole('button', {name: 'Open the books'}));
}

test('set-up saves the phone’s currency and time zone by default', async () => {
  const server = await renderSetup();

  submitSchoolName('Musikschule Döbling');

  await screen.findByRole('button', {name: 'Add entry'});
  expect(server.state.settings).toMatchObject({
    school_name: 'Musikschule Döbling',
    currency: 'EUR',
    time_zone: 'Europe/Vienna',
  });
});

test('set-up resolves the phone’s time zone alias', async () => {
  const server = await renderSetup('Asia/Calcutta');

  submitSchoolName('Raga House');

  await screen.findByRole('button', {name: 'Add entry'});
  expect(server.state.settings.time_zone).toBe('Asia/Kolkata');
});

test.each([
  ['a blank name', '   ', 'Enter the school’s name.'],
  ['a name of 81 characters', 'a'.repeat(81), 'Use at most 80 characters.'],
])('set-up rejects %s', async (_description, name, expectedMessage) => {
  await renderSetup();

  submitSchoolName(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('staff skip the set-up screen', async () => {
  const server = createTestServer();
  server.state.settings.setup_completed = false;

  await renderSignedInApp('staff', server);

  expect(await screen.findByText(/^No entries yet/)).toBeOnTheScreen();
});
