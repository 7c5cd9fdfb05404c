import {createTestServer} from '../../../dev/testing/createTestServer';
import type {Role} from '../../types/api.generated';
import {getPermittedActions} from '../transactions/transactionActions';
import {
  toTransactionView,
  type TransactionView,
} from '../transactions/transactionView';
import {arrangeDetailActions} from './detailActions';

const server = createTestServer();
const pendingView = toTransactionView(server.addTransaction(server.staff));

interface Scenario {
  role?: Role;
  isSending?: boolean;
  isJustSaved?: boolean;
  closedThroughDate?: string | null;
}

function arrangeActions(
  overrides: Partial<TransactionView>,
  {
    role = 'staff',
    isSending = false,
    isJustSaved = false,
    closedThroughDate = null,
  }: Scenario = {},
) {
  const view = {
    ...pendingView,
    display_status: overrides.status ?? 'pending',
    ...overrides,
  };
  const permitted = getPermittedActions(view, {
    user: server[role],
    closedThroughDate,
    isCreatorActive: true,
  });
  return arrangeDetailActions(view, permitted, {role, isSending, isJustSaved});
}

test('a draft has Submit as its main action and Delete in the menu', () => {
  expect(arrangeActions({status: 'draft'})).toEqual({
    footer: ['edit', 'submit'],
    menu: ['add_again', 'delete'],
  });
});

test('an admin’s own draft has Save as its main action', () => {
  expect(
    arrangeActions(
      {status: 'draft', created_by: server.admin.id},
      {role: 'admin'},
    ).footer,
  ).toEqual(['edit', 'save']);
});

test('an admin can repeat and correct an approved transaction', () => {
  expect(arrangeActions({status: 'approved'}, {role: 'admin'}).menu).toEqual([
    'add_again',
    'repeat',
    'correct',
    'delete',
  ]);
});

test('an approved transaction in a closed period cannot be corrected', () => {
  expect(
    arrangeActions(
      {status: 'approved'},
      {role: 'admin', closedThroughDate: pendingView.date},
    ).menu,
  ).toEqual(['add_again', 'repeat']);
});

test('staff can only copy an approved transaction', () => {
  expect(arrangeActions({status: 'approved'})).toEqual({
    footer: [],
    menu: ['add_again'],
  });
});

test('a reviewer gets both decisions in a closed period', () => {
  expect(
    arrangeActions({}, {role: 'admin', closedThroughDate: pendingView.date})
      .footer,
  ).toEqual(['reject', 'approve']);
});

test('a rejected change to a stored transaction can be edited, discarded or retried', () => {
  expect(arrangeActions({display_status: 'sync_failed'})).toEqual({
    footer: ['discard_changes', 'fix'],
    menu: ['add_again', 'retry', 'delete'],
  });
});

test('a transaction that is being sent keeps its actions in the menu', () => {
  expect(
    arrangeActions({id: null, display_status: 'queued'}, {isSending: true}),
  ).toEqual({
    footer: [],
    menu: ['add_again', 'edit', 'discard'],
  });
});

test('a queued change to a stored transaction can be discarded', () => {
  expect(arrangeActions({display_status: 'queued'}).footer).toEqual([
    'discard_changes',
    'edit',
  ]);
});

test('a transaction that was just saved has Done as its main action', () => {
  expect(arrangeActions({}, {isJustSaved: true})).toEqual({
    footer: ['add_another', 'done'],
    menu: ['add_again', 'withdraw'],
  });
});

test('a rejected save offers its fix instead of Done', () => {
  expect(
    arrangeActions(
      {display_status: 'sync_failed', sync_error: 'category_archived'},
      {isJustSaved: true},
    ).footer,
  ).toEqual(['discard_changes', 'fix']);
});
