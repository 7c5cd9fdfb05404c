import {isEditableStatus} from '../../../src/domain/transactions/transactionActions';
import type {LocalTransaction} from '../../../src/domain/transactions/transactionView';
import type {TransactionDetail} from '../../../src/types/api.generated';
import type {TestServer} from '../createTestServer';

export const REMOTE_ACTIONS = [
  'approve',
  'reject',
  'edit',
  'submit',
  'remove_attachment',
] as const;

/** Above every amount that the first phone enters. */
const FIRST_AMOUNT_MINOR = 1_000_000;

type RemoteAction = (typeof REMOTE_ACTIONS)[number];

function formatState({status, amount_minor}: LocalTransaction): string {
  return `${status} ${amount_minor}`;
}

/** Makes an admin's reviews and a second phone's changes, and tracks which ones the user has seen. */
export class RemoteChanges {
  /** By `client_id`. */
  private readonly unseenStates = new Map<string, string>();
  private nextAmountMinor = FIRST_AMOUNT_MINOR;

  constructor(private readonly server: TestServer) {}

  /** Returns the changed record, or null if the status of `transaction` does not permit `action`. */
  applyAction(
    action: RemoteAction,
    transaction: TransactionDetail,
  ): TransactionDetail | null {
    const changed = this.sendRequest(action, transaction) as
      TransactionDetail | false;
    if (changed && formatState(changed) !== formatState(transaction)) {
      this.unseenStates.set(changed.client_id, formatState(changed));
    }
    return changed || null;
  }

  recordView(view: LocalTransaction) {
    if (this.unseenStates.get(view.client_id) === formatState(view)) {
      this.unseenStates.delete(view.client_id);
    }
  }

  /** Returns the transactions whose status or amount was replaced before the user saw it. */
  listOverwritten(): TransactionDetail[] {
    return this.server.listTransactions().filter(row => {
      const unseenState = this.unseenStates.get(row.client_id);
      return unseenState !== undefined && unseenState !== formatState(row);
    });
  }

  private sendRequest(
    action: RemoteAction,
    transaction: TransactionDetail,
  ): unknown {
    const {admin, staff, requestAs} = this.server;
    const {id, status, attachments, created_by} = transaction;
    const creator = created_by === admin.id ? admin : staff;
    const path = `/transactions/${id}`;
    switch (action) {
      case 'approve':
      case 'reject':
        return (
          status === 'pending' && requestAs(admin, 'POST', `${path}/${action}`)
        );
      case 'edit':
        return (
          isEditableStatus(status) &&
          requestAs(creator, 'PATCH', path, {
            amount_minor: this.nextAmountMinor++,
          })
        );
      case 'submit':
        return (
          status === 'draft' && requestAs(creator, 'POST', `${path}/submit`)
        );
      case 'remove_attachment':
        return (
          status === 'draft' &&
          attachments[0] !== undefined &&
          requestAs(
            creator,
            'DELETE',
            `${path}/attachments/${attachments[0].id}`,
          )
        );
    }
  }
}
