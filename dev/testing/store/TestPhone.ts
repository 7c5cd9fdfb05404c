import {AppState} from 'react-native';
import type {AppStateStatus} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import type {LocalAttachment} from '../../../src/domain/attachments/attachments';
import {buildDetailView} from '../../../src/domain/outbox/outboxViews';
import type {CompletedForm} from '../../../src/domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../../src/domain/transactions/transactionValues';
import {getTransactionValues} from '../../../src/domain/transactions/transactionValues';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../../src/domain/transactions/transactionView';
import type {User} from '../../../src/types/api.generated';
import {pickAttachments} from '../../../src/store/transactionForm/openForm';
import {saveTransaction} from '../../../src/store/outbox/transactionWrites';
import type {AppDispatch} from '../../../src/store/rootReducer';
import {
  signInWithPassword,
  signOut,
} from '../../../src/store/auth/authentication';
import {
  selectCachedDetail,
  selectCachedRow,
  selectOutboxItem,
  selectTransactionId,
  selectUnsentViews,
} from '../../../src/store/transactions/transactionSelectors';
import {createTestPlatform} from '../createTestPlatform';
import type {TestPlatform} from '../createTestPlatform';
import {TEST_PASSWORD} from '../createTestServer';
import type {TestServer} from '../createTestServer';
import {createAppProcess} from './createAppProcess';
import type {AppProcess} from './createAppProcess';

const MAX_BACKOFF_MS = 60_000;

interface FormOverrides extends Partial<Omit<CompletedForm, 'values'>> {
  values?: Partial<TransactionValues>;
}

/** Runs all pending microtasks and zero-delay timers. Needs Jest's fake timers, as does `TestPhone`. */
export async function waitUntilIdle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export async function waitForRetries(): Promise<void> {
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
}

/** Drives the app's store as the screens do. */
export class TestPhone {
  readonly platform: TestPlatform;
  private readonly server: TestServer;
  private process: AppProcess;

  constructor(server: TestServer) {
    this.server = server;
    this.platform = createTestPlatform(server);
    this.process = createAppProcess(this.platform);
  }

  get store() {
    return this.process.store;
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get state() {
    return this.store.getState();
  }

  get unsentViews() {
    return selectUnsentViews(this.state);
  }

  async restartApp() {
    this.process.terminate();
    this.process = createAppProcess(this.platform);
    await waitUntilIdle();
  }

  async signIn({email}: User, {rememberMe = true} = {}) {
    await this.dispatch(
      signInWithPassword({email, password: TEST_PASSWORD, rememberMe}),
    );
    await waitUntilIdle();
  }

  async switchUser(user: User) {
    await this.dispatch(signOut());
    await this.signIn(user);
  }

  async setOnline(isOnline: boolean) {
    this.platform.connectivityMonitor.setOnline(isOnline);
    await waitUntilIdle();
  }

  async simulateBackground(
    durationMs: number,
    status: AppStateStatus = 'background',
  ) {
    const listener = jest.mocked(AppState).addEventListener.mock.lastCall?.[1];
    listener?.(status);
    jest.setSystemTime(Date.now() + durationMs);
    listener?.('active');
    await waitUntilIdle();
  }

  async takePhoto(content?: Uint8Array<ArrayBuffer>): Promise<LocalAttachment> {
    const {attachmentPicker} = this.platform;
    attachmentPicker.results.camera = {
      status: 'picked',
      files: [attachmentPicker.createPickedFile({content})],
    };
    const result = await this.dispatch(pickAttachments('camera', 1));
    if (result.status !== 'picked' || !result.attachments[0]) {
      throw new Error(`pickAttachments returned ${JSON.stringify(result)}`);
    }
    return result.attachments[0];
  }

  /** Defaults to submitting the values of `original`, or today's expense of 45.50. */
  buildForm({
    values,
    original = null,
    ...overrides
  }: FormOverrides = {}): CompletedForm {
    const initialValues = original ?? {
      type: 'expense',
      amount_minor: 4550,
      currency: 'USD',
      currency_exponent: 2,
      date: this.server.getToday(),
      category_id: this.server.getCategoryId('Rent'),
      payment_method_id: this.server.getPaymentMethodId('Cash'),
      description: null,
      allocations: [],
    };
    return {
      formId: generateUuid(),
      original,
      values: {...getTransactionValues(initialValues), ...values},
      isDraft: false,
      addedAttachments: [],
      removedAttachmentIds: [],
      ...overrides,
    };
  }

  /** Saves a form and lets the outbox make its first attempt. */
  async saveForm(overrides?: FormOverrides): Promise<TransactionReference> {
    const reference = await this.dispatch(
      saveTransaction(this.buildForm(overrides)),
    );
    await waitUntilIdle();
    return reference;
  }

  /** Returns what Entry Detail shows before any request. */
  findView(reference: TransactionReference): TransactionDetailView | undefined {
    const id = selectTransactionId(this.state, reference);
    return buildDetailView({
      item: selectOutboxItem(this.state, reference),
      detail: selectCachedDetail(this.state, id),
      row: selectCachedRow(this.state, id),
      upload: this.state.outbox.upload,
    });
  }

  getView(reference: TransactionReference): TransactionDetailView {
    const view = this.findView(reference);
    if (!view) {
      throw new Error(
        `client_id ${reference.client_id} is neither in the outbox nor in the cache`,
      );
    }
    return view;
  }
}
