import {createTestServer} from '../../../dev/testing/createTestServer';
import type {Transaction} from '../../types/api.generated';
import {EMPTY_OUTBOX} from './outbox';
import {toUnsentChange} from './unsentChanges';
import {changeStatus} from './userChanges';

const server = createTestServer();
const PENDING: Transaction = {
  ...server.addTransaction(server.staff),
  status: 'pending',
  version: 2,
};

test.each<[string, Partial<Transaction>[], string]>([
  ['what the user saw if no row is cached', [], 'pending'],
  ['not an older cached row', [{version: 1, status: 'draft'}], 'pending'],
  ['the newest cached row', [{}, {version: 3, status: 'draft'}], 'draft'],
])('the synced state of a withdrawal is %s', (_title, rows, expectedStatus) => {
  const {entries} = changeStatus(EMPTY_OUTBOX, PENDING, 'draft');
  const cachedRows = rows.map(overrides => ({...PENDING, ...overrides}));

  expect(
    Object.values(entries).map(item => toUnsentChange(item, cachedRows)),
  ).toMatchObject([{synced: {status: expectedStatus}}]);
});
