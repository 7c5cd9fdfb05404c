import {createTestServer} from '../../../dev/testing/createTestServer';
import type {PendingTransaction} from '../../types/api.generated';
import {
  addToSelection,
  MAX_SELECTION_SIZE,
  sumSelection,
  toggleInSelection,
} from './selection';

const server = createTestServer();

function createPending(fields: Partial<PendingTransaction> = {}) {
  return {...server.addTransaction(server.staff), ...fields};
}

test('selecting a transaction again keeps the version that was first seen', () => {
  const transaction = createPending({version: 1});
  const selection = addToSelection(new Map(), [transaction]);

  const result = addToSelection(selection, [{...transaction, version: 4}]);

  expect(result.get(transaction.id)?.version).toBe(1);
});

test('toggling off and on takes the current version', () => {
  const transaction = createPending({version: 1});
  const changed = {...transaction, version: 4};
  const selection = addToSelection(new Map(), [transaction]);

  const result = toggleInSelection(
    toggleInSelection(selection, changed),
    changed,
  );

  expect(result.get(transaction.id)?.version).toBe(4);
});

test('a selection holds only the first MAX_SELECTION_SIZE transactions', () => {
  const transactions = Array.from({length: MAX_SELECTION_SIZE + 1}, () =>
    createPending(),
  );

  const selection = addToSelection(new Map(), transactions);

  expect([...selection.values()]).toEqual(transactions.slice(0, -1));
});

test('totals never add different currencies or types', () => {
  const selection = addToSelection(new Map(), [
    createPending({type: 'expense', amount_minor: 100}),
    createPending({type: 'income', amount_minor: 200}),
    createPending({type: 'income', amount_minor: 400, currency: 'EUR'}),
    createPending({type: 'income', amount_minor: 800}),
  ]);

  expect(sumSelection(selection)).toMatchObject([
    {currency: 'EUR', type: 'income', amount_minor: 400},
    {currency: 'USD', type: 'income', amount_minor: 1000},
    {currency: 'USD', type: 'expense', amount_minor: 100},
  ]);
});
