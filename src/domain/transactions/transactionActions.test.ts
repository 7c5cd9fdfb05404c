import {createTestServer} from '../../../dev/testing/createTestServer';
import type {User} from '../../types/api.generated';
import {getPermittedActions} from './transactionActions';
import {toTransactionView} from './transactionView';
import type {TransactionView} from './transactionView';

const {staff, admin, addTransaction} = createTestServer();
const transaction = addTransaction(staff, {date: '2020-01-31'});

function listActions(
  user: User,
  changes: Partial<TransactionView> & Pick<TransactionView, 'status'>,
  context: {closedThroughDate?: string; isCreatorActive?: boolean} = {},
): string[] {
  const view = {
    ...toTransactionView({...transaction, status: changes.status}),
    ...changes,
  };
  const actions = getPermittedActions(view, {
    user,
    closedThroughDate: null,
    isCreatorActive: true,
    ...context,
  });
  return Object.entries(actions)
    .filter(([, isPermitted]) => isPermitted)
    .map(([name]) => name);
}

describe('getPermittedActions', () => {
  it.each([
    ['draft', ['canEdit', 'canSubmit', 'canDelete']],
    ['pending', ['canWithdraw']],
    ['rejected', ['canEdit', 'canDelete']],
    ['approved', []],
    ['deleted', []],
  ] as const)(
    'gives the creator of a %s transaction %j',
    (status, expected) => {
      expect(listActions(staff, {status})).toEqual(expected);
    },
  );

  it.each([
    ['draft', []],
    ['pending', ['canApprove', 'canReject']],
    ['rejected', []],
    ['approved', ['canDelete']],
    ['deleted', []],
  ] as const)(
    "gives an admin, for another user's %s transaction, %j",
    (status, expected) => {
      expect(listActions(admin, {status})).toEqual(expected);
    },
  );

  it('does not let an admin review their own transaction', () => {
    expect(
      listActions(admin, {status: 'pending', created_by: admin.id}),
    ).toEqual(['canWithdraw']);
  });

  it("lets an admin delete an inactive user's draft", () => {
    expect(
      listActions(admin, {status: 'draft'}, {isCreatorActive: false}),
    ).toEqual(['canDelete']);
  });

  it.each([
    ['pending', ['canReject']],
    ['approved', []],
  ] as const)(
    'limits a %s transaction on the last closed day to %j',
    (status, expected) => {
      expect(
        listActions(admin, {status}, {closedThroughDate: '2020-01-31'}),
      ).toEqual(expected);
    },
  );

  it('lets a queued submission be edited or discarded', () => {
    expect(
      listActions(staff, {status: 'pending', display_status: 'queued'}),
    ).toEqual(['canEdit', 'canDelete', 'canDiscardChanges']);
  });

  it('does not offer an edit that the server may have locked', () => {
    expect(
      listActions(admin, {
        status: 'approved',
        display_status: 'queued',
        may_be_locked: true,
      }),
    ).toEqual(['canDelete']);
  });

  it('lets a refused deletion be retried or abandoned', () => {
    expect(
      listActions(admin, {status: 'deleted', display_status: 'sync_failed'}),
    ).toEqual(['canRetry', 'canDiscardChanges']);
  });
});
