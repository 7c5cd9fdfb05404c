import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp, restartApp} from '../../../dev/testing/renderApp';

/** 23:58 on 31 January in Los Angeles, and 1 February everywhere east of it. */
const START_TIME = Date.parse('2027-02-01T07:58:00Z');
const UNTIL_MIDNIGHT_MS = 120_000;

beforeEach(() => {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  jest.mocked(AppState).addEventListener.mockClear();
});

async function renderLosAngelesSchool() {
  const server = createTestServer();
  server.state.settings.time_zone = 'America/Los_Angeles';
  server.addTransaction(server.admin, {type: 'income', amount_minor: 3100});
  server.addTransaction(server.admin, {
    type: 'income',
    amount_minor: 100,
    date: '2027-02-01',
  });
  const app = await renderSignedInApp('admin', server);
  await screen.findByText(/Tomorrow/);
  return app;
}

async function renderOfflineSchool() {
  const {platform} = await renderLosAngelesSchool();
  act(() => platform.connectivityMonitor.setOnline(false));
  return platform;
}

function advanceToMidnight() {
  return act(() => jest.advanceTimersByTimeAsync(UNTIL_MIDNIGHT_MS));
}

test('a new entry has the school’s date, not the phone’s', async () => {
  const {server} = await renderLosAngelesSchool();

  fireEvent.press(screen.getByRole('button', {name: 'Add entry'}));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '45');
  fireEvent.press(screen.getByRole('radio', {name: 'Rent'}));
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  await waitFor(() =>
    expect(server.listTransactions()[2]?.date).toBe('2027-01-31'),
  );
});

test('an offline launch uses the cached offset', async () => {
  const platform = await renderOfflineSchool();
  await act(() => jest.advanceTimersByTimeAsync(5000));

  restartApp(platform);

  expect(await screen.findByText(/Tomorrow/)).toBeOnTheScreen();
});

test('midnight refetches the Dashboard', async () => {
  const {platform} = await renderLosAngelesSchool();
  await act(() =>
    jest.advanceTimersByTimeAsync(
      START_TIME + UNTIL_MIDNIGHT_MS - 1 - Date.now(),
    ),
  );
  platform.network.requests.length = 0;

  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(platform.network.listRequests('GET /dashboard')).toHaveLength(1);
});

test('an offline app relabels its dates at midnight', async () => {
  await renderOfflineSchool();

  await advanceToMidnight();

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText(/Yesterday/)).toBeOnTheScreen();
});

test('an offline Dashboard starts the new month at midnight', async () => {
  await renderOfflineSchool();

  await advanceToMidnight();

  expect(screen.getByText('February')).toBeOnTheScreen();
  expect(screen.getByTestId('month-income')).toHaveTextContent(/\$1\.00/);
});

test('a return from the background advances the date', async () => {
  await renderOfflineSchool();

  jest.setSystemTime(START_TIME + UNTIL_MIDNIGHT_MS);
  act(() => {
    for (const [, listener] of jest.mocked(AppState).addEventListener.mock
      .calls) {
      listener('active');
    }
  });

  expect(await screen.findByText('February')).toBeOnTheScreen();
});
