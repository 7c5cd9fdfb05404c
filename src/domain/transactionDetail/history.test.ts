import type {FieldChange, TransactionStatus} from '../../types/api.generated';
import {buildHistory} from './history';

const AMOUNT_CHANGE = {field: 'amount_minor', from: 3550, to: 35500};
const ADDED_RECEIPT = {field: 'attachment', from: null, to: 'id'};
const ACTOR_AND_TIME = {
  actor_id: 'actor',
  actor_name: 'Sam Staff',
  at: '2026-10-01T09:00:00Z',
};

/** Each draft status gets `draftEdits`. */
function listItems(statuses: TransactionStatus[], draftEdits: FieldChange[][]) {
  const edits = draftEdits.map(changes => ({...ACTOR_AND_TIME, changes}));
  return buildHistory(
    statuses.map((status, index) => ({
      ...ACTOR_AND_TIME,
      id: String(index),
      from_status: statuses[index - 1] ?? null,
      to_status: status,
      note: null,
      edits: status === 'draft' ? edits : [],
    })),
  );
}

function listActions(
  statuses: TransactionStatus[],
  draftEdits: FieldChange[][] = [],
) {
  return listItems(statuses, draftEdits).map(({action}) => action);
}

test('a reviewed transaction lists each step, newest first', () => {
  expect(
    listActions(
      ['pending', 'rejected', 'draft', 'pending', 'approved', 'deleted'],
      [[AMOUNT_CHANGE]],
    ),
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

test('an edit after a withdrawal is listed', () => {
  expect(
    listActions(['pending', 'draft', 'pending'], [[AMOUNT_CHANGE]]),
  ).toEqual(['resubmitted', 'edited', 'withdrawn', 'submitted']);
});

test('an unchanged resubmission lists no edit', () => {
  expect(listActions(['pending', 'rejected', 'draft', 'pending'])).toEqual([
    'resubmitted',
    'rejected',
    'submitted',
  ]);
});

test('a rejected transaction that is saved unchanged as a draft is reopened', () => {
  expect(listActions(['pending', 'rejected', 'draft'])[0]).toBe('reopened');
});

test('the values and attachments of one save are one edit', () => {
  expect(
    listItems(['draft'], [[AMOUNT_CHANGE], [ADDED_RECEIPT]]),
  ).toMatchObject([
    {action: 'edited', changes: [AMOUNT_CHANGE, ADDED_RECEIPT]},
    {action: 'created'},
  ]);
});
