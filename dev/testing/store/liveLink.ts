import type {User} from '../../../src/types/api.generated';
import {listVisibleTransactions} from '../../memory-server/transactions';
import type {TestPlatform} from '../createTestPlatform';
import type {TestServer} from '../createTestServer';

const ONE_WAY_DELAY_MS = 75;
/** Shorter than `ONE_WAY_DELAY_MS`, so a write's live message arrives before its response. */
const POLLING_INTERVAL_MS = 50;
const SETTLING_DURATION_MS = 10_000;

function waitForTransit() {
  return new Promise<void>(resolve => setTimeout(resolve, ONE_WAY_DELAY_MS));
}

/**
 * Gives each request a round trip of 150 ms, and announces changed transactions on the newest
 * socket, as the Rust server does. Needs Jest's fake timers.
 */
export function startLiveLink(
  {state}: TestServer,
  {network, webSockets}: TestPlatform,
  user: User,
) {
  const sendRequest = network.sendRequest.bind(network);
  network.sendRequest = async request => {
    await waitForTransit();
    const response = await sendRequest(request);
    await waitForTransit();
    return response;
  };

  const listRows = () => listVisibleTransactions({state, user});
  const getVersions = () =>
    new Map(listRows().map(row => [row.id, row.version]));
  let announcedVersions = getVersions();
  setInterval(() => {
    const records = listRows()
      .filter(({id, version}) => announcedVersions.get(id) !== version)
      .map(({id, version}) => ({topic: 'transactions' as const, id, version}));
    announcedVersions = getVersions();
    if (records.length > 0) {
      webSockets
        .at(-1)
        ?.deliverMessage({type: 'changed', topics: ['transactions'], records});
    }
  }, POLLING_INTERVAL_MS);
}

/** Runs every request and refetch that the link and the app's timers delay. */
export async function waitUntilSettled(): Promise<void> {
  await jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS);
}

/** Returns the method and path of each request since the last call, sorted. */
export function takeRequests({network}: TestPlatform): string[] {
  return network.requests
    .splice(0)
    .map(({method, path}) => `${method} ${path}`)
    .sort();
}
