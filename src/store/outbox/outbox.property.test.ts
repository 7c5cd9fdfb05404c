import fc from 'fast-check';
import type {NetworkFault} from '../../../dev/testing/fakes/network';
import {
  OutboxModel,
  summarizeTransaction,
} from '../../../dev/testing/store/OutboxModel';
import {
  REMOTE_ACTIONS,
  RemoteChanges,
} from '../../../dev/testing/store/RemoteChanges';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {MAX_ATTACHMENT_COUNT} from '../../domain/attachments/attachments';
import {
  canReapplyChanges,
  listDroppedChanges,
} from '../../domain/outbox/droppedChanges';
import type {DroppedChange} from '../../domain/outbox/outbox';
import {getPermittedActions} from '../../domain/transactions/transactionActions';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {flushOutbox} from './replay';

declare const process: {env: {OUTBOX_SEQUENCE_COUNT?: string}};

const SEQUENCE_COUNT = Number(process.env.OUTBOX_SEQUENCE_COUNT ?? 50);
const TIMEOUT_MS = SEQUENCE_COUNT * 2000;
const SEED = 1;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'create',
    'edit',
    'edit',
    'edit',
    'submit',
    'withdraw',
    'delete',
    'discard',
    'retry',
    'retry',
    'toggle_connection',
    'expire_token',
    'restart',
    'switch_user',
  ),
  /** Follows `action`, as an admin or on the creator's second phone. */
  remoteAction: fc.option(fc.constantFrom(...REMOTE_ACTIONS), {freq: 2}),
  droppedChangeAction: fc.constantFrom('keep', 'reapply', 'discard'),
  retriesWhileOpen: fc.boolean(),
  transactionIndex: fc.nat(10),
  form: fc.record({
    amountMinor: fc.integer({min: 1, max: 100_000}),
    isDraft: fc.boolean(),
    addedFileCount: fc.nat(2),
    removedFileIndex: fc.nat(3),
  }),
  /** The fakes settle in microtasks, so this count lets a step interrupt the replay at any point. */
  microtaskCount: fc.oneof(fc.nat(200), fc.nat(2000)),
});

/** The outcome of each request in turn. Later requests succeed. */
const faultsArbitrary = fc.array(
  fc.constantFrom<NetworkFault | undefined>(
    undefined,
    undefined,
    undefined,
    'lose_request',
    'lose_response',
    'lose_response',
    'captive_portal',
  ),
  {maxLength: 200, size: 'max'},
);

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Context = Awaited<ReturnType<typeof startSignedInPhone>> & {
  model: OutboxModel;
  remote: RemoteChanges;
};

async function runMicrotasks(count: number) {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

function applyRemoteChange({server, model, remote}: Context, step: Step) {
  const rows = server.listTransactions();
  const row = rows[step.transactionIndex % rows.length];
  const changed =
    row && step.remoteAction && remote.applyAction(step.remoteAction, row);
  if (changed) {
    model.contestedIds.add(row.client_id);
    model.releaseFiles(
      row.attachments.slice(0, row.attachment_count - changed.attachment_count),
    );
  }
}

/** Resolves with false if `step` leaves the dropped changes of `view` as they are. */
async function resolveDroppedChange(
  {model, phone}: Context,
  step: Step,
  view: TransactionDetailView,
) {
  const [change] = listDroppedChanges(
    phone.state.outbox.stored,
    view.client_id,
  );
  if (!change || step.droppedChangeAction === 'keep') {
    return false;
  }
  const fileCount = view.attachment_count + change.addedAttachments.length;
  const canReapply =
    canReapplyChanges(view) && fileCount <= MAX_ATTACHMENT_COUNT;
  await (step.droppedChangeAction === 'reapply' && canReapply
    ? model.reapplyDroppedChange(view, change)
    : model.discardDroppedChange(change));
  return true;
}

/** Opens a transaction, checks what it shows, and acts after the replay has continued. */
async function changeTransaction(context: Context, step: Step) {
  const {model, phone, remote} = context;
  const view = await model.openTransaction(step.transactionIndex);
  if (!view) {
    return;
  }
  remote.recordView(view);
  if (!model.contestedIds.has(view.client_id)) {
    expect(summarizeTransaction(view)).toEqual(
      model.expected.get(view.client_id),
    );
  }
  if (await resolveDroppedChange(context, step, view)) {
    return;
  }
  const actions = getPermittedActions(view, {
    user: model.user,
    closedThroughDate: null,
    isCreatorActive: true,
  });
  if (step.retriesWhileOpen) {
    void phone.dispatch(flushOutbox());
  }
  await runMicrotasks(step.microtaskCount);

  if (step.action === 'edit' && actions.canEdit) {
    await model.saveForm(view, step.form);
  } else if (step.action === 'submit' && actions.canSubmit) {
    await model.submitTransaction(view);
  } else if (step.action === 'withdraw' && actions.canWithdraw) {
    await model.withdrawTransaction(view);
  } else if (step.action === 'delete' && actions.canDelete) {
    await model.deleteTransaction(view);
  } else if (step.action === 'discard' && actions.canDiscardChanges) {
    await model.discardChanges(view);
  }
}

async function runStep(context: Context, step: Step) {
  const {server, phone, model, connectivityMonitor} = context;
  switch (step.action) {
    case 'create':
      await model.saveForm(null, step.form);
      break;
    case 'retry':
      void phone.dispatch(flushOutbox());
      break;
    case 'toggle_connection':
      connectivityMonitor.setOnline(!connectivityMonitor.isOnline());
      break;
    case 'expire_token':
      server.expireAccessTokens();
      break;
    case 'restart':
      await phone.restartApp();
      break;
    case 'switch_user':
      await switchUser(context);
      break;
    default:
      await changeTransaction(context, step);
  }
  await runMicrotasks(step.microtaskCount);
  applyRemoteChange(context, step);
}

function assertInvariants({phone, model, remote}: Context) {
  const unexpectedNotices = phone.state.outbox.notices.filter(
    ({kind, transaction}) =>
      kind !== 'conflict' || !model.contestedIds.has(transaction.client_id),
  );
  expect(unexpectedNotices).toEqual([]);
  expect(model.listLostFileSizes()).toEqual([]);
  expect(remote.listOverwritten()).toEqual([]);
}

function assertUncontestedAreStored({server, model}: Context) {
  const stored = server
    .listTransactions()
    .filter(
      row => row.status !== 'deleted' && !model.contestedIds.has(row.client_id),
    );
  const expected = [...model.expected].filter(
    ([clientId]) => !model.contestedIds.has(clientId),
  );
  expect(stored).toHaveLength(expected.length);
  expect(
    new Map(stored.map(row => [row.client_id, summarizeTransaction(row)])),
  ).toEqual(new Map(expected));
}

/** Each last saved amount has reached the server, or is in a dropped change. */
function assertNoAmountIsLost(
  {server, model}: Context,
  droppedChanges: DroppedChange[],
) {
  for (const [clientId, amountMinor] of model.savedAmounts) {
    const row = server
      .listTransactions()
      .find(({client_id}) => client_id === clientId);
    const replacedValues = (row?.status_events ?? [])
      .flatMap(({edits = []}) => edits)
      .flatMap(({changes}) => changes.map(({from}) => from));
    const droppedAmounts = droppedChanges
      .filter(({transaction}) => transaction.client_id === clientId)
      .map(({transaction}) => transaction.amount_minor);
    expect([row?.amount_minor, ...replacedValues, ...droppedAmounts]).toContain(
      amountMinor,
    );
  }
}

async function switchUser({
  server,
  phone,
  model,
  connectivityMonitor,
}: Context) {
  model.user = model.user === server.staff ? server.admin : server.staff;
  connectivityMonitor.setOnline(true);
  await phone.switchUser(model.user);
}

async function runSequence(
  steps: Step[],
  faults: (NetworkFault | undefined)[],
) {
  const started = await startSignedInPhone();
  const {server, phone, network, fileStore} = started;
  const context = {
    ...started,
    model: new OutboxModel(server, phone, server.staff),
    remote: new RemoteChanges(server),
  };
  const remainingFaults = [...faults];
  network.selectFault = ({path}) =>
    path === '/auth/login' ? undefined : remainingFaults.shift();

  for (const step of steps) {
    await runStep(context, step);
    assertInvariants(context);
  }

  // Both users sign in once more on a working network.
  remainingFaults.length = 0;
  const droppedChanges: DroppedChange[] = [];
  for (let userCount = 0; userCount < 2; userCount += 1) {
    await switchUser(context);
    expect(phone.unsentViews).toEqual([]);
    assertInvariants(context);
    droppedChanges.push(...phone.state.outbox.stored.droppedChanges);
  }

  assertUncontestedAreStored(context);
  assertNoAmountIsLost(context, droppedChanges);
  expect(fileStore.listPaths('documents')).toHaveLength(
    droppedChanges.flatMap(change => change.addedAttachments).length,
  );
}

it(
  'sends or keeps every confirmed value and file, and overwrites no unseen change',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      maxLength: 25,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, faultsArbitrary, runSequence),
      {
        numRuns: SEQUENCE_COUNT,
        seed: SEED,
        // Without clearing, the mock of AppState would retain every sequence's store.
        plugins: [fc.unbiased(), fc.afterEach(() => void jest.clearAllMocks())],
      },
    );
  },
  TIMEOUT_MS,
);
