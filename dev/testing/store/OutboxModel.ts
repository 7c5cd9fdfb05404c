import {MAX_ATTACHMENT_COUNT} from '../../../src/domain/attachments/attachments';
import {toApiFailure} from '../../../src/domain/failure';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../../src/domain/transactions/transactionView';
import type {
  TransactionDetail,
  TransactionStatus,
  User,
} from '../../../src/types/api.generated';
import {transactionsApi} from '../../../src/store/transactions/transactionsApi';
import {
  deleteTransaction,
  saveTransaction,
  submitTransaction,
  withdrawTransaction,
} from '../../../src/store/outbox/transactionWrites';
import {FILE_SIGNATURES} from '../../memory-server/routes/attachments';
import type {TestServer} from '../createTestServer';
import type {TestPhone} from './TestPhone';

/** The state that the app has confirmed to the user. A file is identified by its size, which is unique. */
interface ExpectedTransaction {
  createdBy: string;
  amountMinor: number;
  status: TransactionStatus;
  fileSizes: number[];
}

interface FormInput {
  amountMinor: number;
  isDraft: boolean;
  addedFileCount: number;
  /** Removes nothing if the transaction has no attachment at this index. */
  removedFileIndex: number;
}

/** Performs the user's actions on `phone`, and records the expected outcome of each. */
export class OutboxModel {
  /** By `client_id`, without deleted transactions. */
  readonly expected = new Map<string, ExpectedTransaction>();
  private fileCount = 0;

  constructor(
    private readonly server: TestServer,
    private readonly phone: TestPhone,
    public user: User,
  ) {}

  private get submittedStatus(): TransactionStatus {
    return this.user.role === 'admin' ? 'approved' : 'pending';
  }

  /** Opens one of the user's transactions. Returns undefined if its detail cannot be loaded. */
  async openTransaction(
    index: number,
  ): Promise<TransactionDetailView | undefined> {
    const ownTransactions = [...this.expected].filter(
      ([, {createdBy}]) => createdBy === this.user.id,
    );
    const [client_id] = ownTransactions[index % ownTransactions.length] ?? [];
    if (client_id === undefined) {
      return undefined;
    }
    const id =
      this.server.state.transactions.find(row => row.client_id === client_id)
        ?.id ?? null;
    const reference: TransactionReference = {id, client_id};
    if (id !== null && !this.phone.findView(reference)?.is_complete) {
      await this.phone.dispatch(
        transactionsApi.endpoints.getTransaction.initiate(id),
      );
    }
    const view = this.phone.findView(reference);
    return view?.is_complete ? view : undefined;
  }

  async saveForm(original: TransactionDetailView | null, input: FormInput) {
    const attachments = original?.attachments ?? [];
    const removed = attachments[input.removedFileIndex];
    const kept = attachments.filter(attachment => attachment !== removed);
    const addedAttachments = [];
    while (
      addedAttachments.length <
      Math.min(input.addedFileCount, MAX_ATTACHMENT_COUNT - kept.length)
    ) {
      addedAttachments.push(
        await this.phone.takePhoto(this.createFileContent()),
      );
    }
    const form = this.phone.buildForm({
      original,
      values: {amount_minor: input.amountMinor},
      isDraft: input.isDraft,
      addedAttachments,
      removedAttachmentIds: removed ? [removed.id] : [],
    });
    try {
      const {client_id} = await this.phone.dispatch(saveTransaction(form));
      this.expected.set(client_id, {
        createdBy: this.user.id,
        amountMinor: input.amountMinor,
        status: input.isDraft ? 'draft' : this.submittedStatus,
        fileSizes: [...kept, ...addedAttachments].map(({bytes}) => bytes),
      });
    } catch (error) {
      // The one legitimate rejection: an admin's save was sent while the form was open.
      if (
        original?.status !== 'approved' ||
        toApiFailure(error).code !== 'status_conflict'
      ) {
        throw error;
      }
    }
  }

  async submitTransaction(view: TransactionDetailView) {
    await this.phone.dispatch(submitTransaction(view));
    this.expected.set(view.client_id, {
      ...summarizeTransaction(view),
      status: this.submittedStatus,
    });
  }

  async withdrawTransaction(view: TransactionDetailView) {
    await this.phone.dispatch(withdrawTransaction(view));
    this.expected.set(view.client_id, {
      ...summarizeTransaction(view),
      status: 'draft',
    });
  }

  async deleteTransaction(view: TransactionDetailView) {
    await this.phone.dispatch(deleteTransaction(view));
    this.expected.delete(view.client_id);
  }

  private createFileContent() {
    const signature = FILE_SIGNATURES['image/jpeg'];
    this.fileCount += 1;
    return Uint8Array.of(...signature, ...new Uint8Array(this.fileCount));
  }
}

export function summarizeTransaction(
  transaction: TransactionDetail | TransactionDetailView,
): ExpectedTransaction {
  return {
    createdBy: transaction.created_by,
    amountMinor: transaction.amount_minor,
    status: transaction.status,
    fileSizes: transaction.attachments.map(({bytes}) => bytes),
  };
}
