import NetInfo from '@react-native-community/netinfo';
import {createConnectivityMonitor} from './connectivityMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: () => void) => {
    listener();
    return jest.fn();
  },
}));

const fetchMock = jest.spyOn(globalThis, 'fetch');

async function startMonitor() {
  const monitor = createConnectivityMonitor('https://ledgerline.test');
  const states: boolean[] = [];
  const unsubscribe = monitor.subscribe(isOnline => states.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return {monitor, states, unsubscribe};
}

function mockStalledProbe() {
  fetchMock.mockImplementationOnce(
    (_url, options) =>
      new Promise((_resolve, reject) => {
        options?.signal?.addEventListener('abort', reject);
      }),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset().mockResolvedValue(new Response(null, {status: 204}));
});

afterEach(() => jest.clearAllTimers());

test('a healthy server is reported as online once', async () => {
  const {monitor, states} = await startMonitor();

  await monitor.checkConnection();

  expect(states).toEqual([true]);
});

test('a captive portal is offline', async () => {
  fetchMock.mockResolvedValue(new Response('<title>Sign in</title>'));

  expect((await startMonitor()).states).toEqual([false]);
});

test('a probe without a response is offline after its timeout', async () => {
  mockStalledProbe();
  const {states} = await startMonitor();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(states).toEqual([false]);
});

test('an unreachable server is probed until it responds', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  const {states} = await startMonitor();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(states).toEqual([false, true]);
});

test('the timeout of an older probe does not replace a newer result', async () => {
  mockStalledProbe();
  const {monitor, states} = await startMonitor();

  await monitor.checkConnection();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(states).toEqual([true]);
});

test('probing ends after the last subscriber leaves', async () => {
  const {unsubscribe} = await startMonitor();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(jest.getTimerCount()).toBe(0);
});

test("NetInfo's probe of a third-party host is disabled", async () => {
  await startMonitor();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
