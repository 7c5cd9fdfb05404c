import {MAX_ATTACHMENT_COUNT} from '../../../src/domain/attachments/attachments';
import {toApiFailure} from '../../../src/domain/failure';
import {reapplyValues} from '../../../src/domain/outbox/droppedChanges';
import type {DroppedChange} from '../../../src/domain/outbox/outbox';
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
  discardChanges,
  discardDroppedChange,
  saveTransaction,
  submitTransaction,
  withdrawTransaction,
} from '../../../src/store/outbox/transactionWrites';
import {FILE_SIGNATURES} from '../../../src/domain/attachments/pickedFiles';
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
  /** The `client_id`s whose outcome depends on timing, after a remote change or a discard. */
  readonly contestedIds = new Set<string>();
  /** The amount of each transaction's last saved form, until the user discards it. */
  readonly savedAmounts = new Map<string, number>();
  /** The sizes of the saved files that the user has not removed or discarded. */
  private readonly keptFileSizes = new Set<number>();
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
      this.savedAmounts.set(client_id, input.amountMinor);
      addedAttachments.forEach(({bytes}) => this.keptFileSizes.add(bytes));
      this.releaseFiles(removed ? [removed] : []);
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
    this.savedAmounts.delete(view.client_id);
    this.releaseFiles(view.attachments);
  }

  async discardChanges(view: TransactionDetailView) {
    try {
      await this.phone.dispatch(discardChanges(view));
      this.contestedIds.add(view.client_id);
      this.savedAmounts.delete(view.client_id);
      this.releaseFiles(
        view.attachments.filter(file => file.media_public_id === null),
      );
    } catch (error) {
      if (toApiFailure(error).code !== 'already_sent') {
        throw error;
      }
    }
  }

  async reapplyDroppedChange(
    original: TransactionDetailView,
    change: DroppedChange,
  ) {
    const form = this.phone.buildForm({
      formId: change.id,
      original,
      values: reapplyValues(original, change),
      addedAttachments: change.addedAttachments,
    });
    await this.phone.dispatch(saveTransaction(form));
    this.savedAmounts.set(original.client_id, form.values.amount_minor);
  }

  async discardDroppedChange(change: DroppedChange) {
    await this.phone.dispatch(discardDroppedChange(change));
    this.savedAmounts.delete(change.transaction.client_id);
    this.releaseFiles(change.addedAttachments);
  }

  releaseFiles(files: {bytes: number}[]) {
    files.forEach(({bytes}) => this.keptFileSizes.delete(bytes));
  }

  /** Returns the sizes of the kept files that are neither in durable storage nor on the server. */
  listLostFileSizes(): number[] {
    const {fileStore} = this.phone.platform;
    const contents = [
      ...fileStore
        .listPaths('documents')
        .map(path => fileStore.readFile(`file:///documents/${path}`)),
      ...this.server.state.mediaFiles.map(({content}) => content),
    ];
    return [...this.keptFileSizes].filter(
      size => !contents.some(content => content?.length === size),
    );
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
