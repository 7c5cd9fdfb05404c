import type {TransactionStatus} from '../../types/api.generated';
import {buildHistory} from './history';

function listActions(statuses: TransactionStatus[]) {
  const events = statuses.map((status, index) => ({
    id: String(index),
    from_status: statuses[index - 1] ?? null,
    to_status: status,
    actor_id: 'actor',
    actor_name: 'Sam Staff',
    note: null,
    at: '2026-10-01T09:00:00Z',
  }));
  return buildHistory(events).map(({action}) => action);
}

test('a reviewed transaction lists each step, newest first', () => {
  expect(
    listActions([
      'pending',
      'rejected',
      'draft',
      'pending',
      'approved',
      'deleted',
    ]),
  ).toEqual([
    'deleted',
    'approved',
    'resubmitted',
    'edited',
    'rejected',
    'submitted',
  ]);
});

test('a return from pending to draft is a withdrawal', () => {
  expect(listActions(['draft', 'pending', 'draft'])).toEqual([
    'withdrawn',
    'submitted',
    'created',
  ]);
});

test('an approval without a review is an admin’s own record', () => {
  expect(listActions(['draft', 'approved'])).toEqual(['recorded', 'created']);
});
