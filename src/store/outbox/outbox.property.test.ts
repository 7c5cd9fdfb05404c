import fc from 'fast-check';
import type {NetworkFault} from '../../../dev/testing/fakes/network';
import {
  OutboxModel,
  summarizeTransaction,
} from '../../../dev/testing/store/OutboxModel';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {getPermittedActions} from '../../domain/transactions/transactionActions';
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
    'retry',
    'retry',
    'toggle_connection',
    'expire_token',
    'restart',
    'switch_user',
  ),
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
};

async function runMicrotasks(count: number) {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

/** Opens a transaction, checks what it shows, and acts after the replay has continued. */
async function changeTransaction({model, phone}: Context, step: Step) {
  const view = await model.openTransaction(step.transactionIndex);
  if (!view) {
    return;
  }
  expect(summarizeTransaction(view)).toEqual(
    model.expected.get(view.client_id),
  );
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
  };
  const remainingFaults = [...faults];
  network.selectFault = ({path}) =>
    path === '/auth/login' ? undefined : remainingFaults.shift();

  for (const step of steps) {
    await runStep(context, step);
    expect(phone.state.outbox.notices).toEqual([]);
  }

  // Both users sign in once more on a working network.
  remainingFaults.length = 0;
  for (let userCount = 0; userCount < 2; userCount += 1) {
    await switchUser(context);
    expect(phone.unsentViews).toEqual([]);
    expect(phone.state.outbox.notices).toEqual([]);
  }

  const stored = server
    .listTransactions()
    .filter(({status}) => status !== 'deleted');
  expect(stored).toHaveLength(context.model.expected.size);
  expect(
    new Map(stored.map(row => [row.client_id, summarizeTransaction(row)])),
  ).toEqual(context.model.expected);
  expect(fileStore.listPaths('documents')).toEqual([]);
}

it(
  'stores every confirmed transaction exactly once, with its last values, files and creator',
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
