import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type * as ReactNative from 'react-native';
import {getGenericPassword, STORAGE_TYPE} from 'react-native-keychain';
import type {TestPlatform} from '../dev/testing/createTestPlatform';
import {createTestPlatform} from '../dev/testing/createTestPlatform';
import releasedPhone from '../dev/testing/released/phone.json';
import {
  createReleasedServer,
  installReleasedStorage,
} from '../dev/testing/released/releasedData';
import {renderApp} from '../dev/testing/renderApp';
import {
  TestPhone,
  waitForRetries,
  waitUntilIdle,
} from '../dev/testing/store/TestPhone';
import {createBlankFields} from './domain/transactionForm/formFields';
import {getTransactionValues} from './domain/transactions/transactionValues';
import {createCredentialStore} from './platform/native/credentials/credentialStore';
import {unlockSession} from './store/auth/biometrics';
import {getOpenForm} from './store/transactionForm/openForm';

// Both libraries require their native modules on import.
jest.mock('@sbaiahmed1/react-native-biometrics', () => ({}));
jest.mock('react-native-keychain', () => {
  const {TurboModuleRegistry} =
    jest.requireActual<typeof ReactNative>('react-native');
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({});
  return {
    ...jest.requireActual<object>('react-native-keychain'),
    getGenericPassword: jest.fn(),
  };
});

/** Reads the token through the native adapter, which owns the keychain's service name and marker. */
async function installReleasedPhone(platform: TestPlatform, isOnline: boolean) {
  const {keychain} = releasedPhone;
  jest.mocked(getGenericPassword).mockImplementation(options =>
    Promise.resolve(
      options?.service === keychain.service && {
        ...keychain,
        storage: STORAGE_TYPE.RSA,
      },
    ),
  );
  const nativeStore = createCredentialStore(platform.keyValueStore);
  platform.credentialStore.readRefreshToken = prompt =>
    nativeStore.readRefreshToken(prompt);
  platform.connectivityMonitor.setOnline(isOnline);
  await installReleasedStorage(platform);
}

async function launchReleasedPhone({isOnline = false} = {}) {
  const server = createReleasedServer();
  const phone = new TestPhone(server);
  // The first launch, on empty storage, must finish writing.
  await waitForRetries();
  await installReleasedPhone(phone.platform, isOnline);
  await phone.restartApp();
  await phone.dispatch(unlockSession({title: 'Unlock', cancelLabel: 'Cancel'}));
  await waitUntilIdle();
  return {server, phone};
}

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(releasedPhone.time),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

test('the remembered session opens with its biometric setting', async () => {
  const {server, phone} = await launchReleasedPhone();

  expect(phone.state.session).toMatchObject({
    status: 'signed_in',
    user: server.staff,
    isRemembered: true,
    isBiometricEnabled: true,
  });
});

test('the appearance is kept', async () => {
  const {phone} = await launchReleasedPhone();

  expect(phone.state.device.appearance).toBe('dark');
});

test('the form defaults are kept', async () => {
  const {server, phone} = await launchReleasedPhone();

  expect(phone.state.session.formDefaults).toEqual({
    type: 'income',
    paymentMethodIds: {
      income: server.getPaymentMethodId('Card'),
      expense: server.getPaymentMethodId('Card'),
    },
  });
});

describe('the offline cache', () => {
  it('keeps every stored response', async () => {
    const {phone} = await launchReleasedPhone();
    const {_persist, ...fields} = JSON.parse(
      releasedPhone.keyValueItems['persist:offline-cache'],
    ) as Record<string, string>;

    expect(phone.state.offlineCache).toMatchObject(
      Object.fromEntries(
        Object.entries(fields).map(([name, text]) => [
          name,
          JSON.parse(text) as unknown,
        ]),
      ),
    );
  });

  it('has every current value in each transaction', async () => {
    const {phone} = await launchReleasedPhone();
    const {details, dashboard, firstPage} = phone.state.offlineCache;

    const values = [
      details,
      firstPage?.items,
      dashboard?.today_transactions,
      dashboard?.recent_transactions,
    ]
      .flatMap(rows => rows ?? [])
      .flatMap(row => Object.values<unknown>({...getTransactionValues(row)}));

    expect(values).toContain('Sheet music');
    expect(values).not.toContain(undefined);
  });
});

describe('the outbox', () => {
  it('has every current value in each transaction', async () => {
    const {phone} = await launchReleasedPhone();

    expect(phone.unsentViews).toHaveLength(9);
    expect(
      phone.unsentViews.flatMap(view =>
        Object.values<unknown>({...getTransactionValues(view)}),
      ),
    ).not.toContain(undefined);
  });

  it('completes an interrupted write of each kind', async () => {
    const {server} = await launchReleasedPhone({isOnline: true});

    expect(
      server
        .listTransactions()
        .map(row => [
          row.description,
          row.amount_minor,
          row.status,
          row.attachment_count,
        ]),
    ).toEqual([
      ['Hall hire', 9000, 'approved', 0],
      ['Strings', 1100, 'draft', 0], // update
      ['Rosin', 2000, 'pending', 0], // submit
      ['Reeds', 3000, 'draft', 0], // withdraw
      ['Mutes', 4000, 'deleted', 0], // delete
      ['Stands', 5000, 'pending', 0], // remove_attachment
      ['Tuning', 6000, 'draft', 1],
      ['Sheet music', 7000, 'pending', 0],
      ['Sheet music', 7000, 'pending', 0],
      ['Bow', 100, 'pending', 1], // upload_attachment
      ['Picks', 200, 'pending', 0], // create, committed without a response
      [null, 400, 'pending', 2], // create, not attempted
    ]);
  });

  it('sends no update for unchanged values', async () => {
    const {phone} = await launchReleasedPhone({isOnline: true});

    expect(
      phone.platform.network.listRequests('PATCH /transactions/{id}'),
    ).toHaveLength(1);
  });

  it('uploads its files unchanged', async () => {
    const {server} = await launchReleasedPhone({isOnline: true});

    expect(
      server.state.mediaFiles.slice(1).map(({content}) => [...content]),
    ).toEqual([
      [0xff, 0xd8, 0xff, 3],
      [0xff, 0xd8, 0xff, 4],
      [0x25, 0x50, 0x44, 0x46, 0x2d, 1],
    ]);
  });

  it('keeps a suspended item with its error', async () => {
    const {phone} = await launchReleasedPhone({isOnline: true});

    expect(phone.unsentViews).toMatchObject([
      {description: 'Posters', sync_error: 'category_archived'},
    ]);
  });

  it('of a signed-out user is sent after their sign-in', async () => {
    const {server, phone} = await launchReleasedPhone({isOnline: true});

    await phone.switchUser(server.admin);

    expect(server.listTransactions()[0]?.status_events.at(-1)).toMatchObject({
      to_status: 'deleted',
      note: 'Entered twice',
    });
  });
});

describe('the open form', () => {
  it('of a new transaction keeps its input and has every current field', async () => {
    const {server, phone} = await launchReleasedPhone({isOnline: true});

    await phone.switchUser(server.admin);

    expect(phone.dispatch(getOpenForm())?.fields).toEqual({
      ...createBlankFields({type: null}, '2027-01-08'),
      paymentMethodId: server.getPaymentMethodId('Cash'),
      amountText: '12,5',
      description: 'Café für Zoë',
    });
  });

  it('of an edit is restored on screen and saves its input and photo', async () => {
    const server = createReleasedServer();
    const platform = createTestPlatform(server);
    await installReleasedPhone(platform, true);
    renderApp(platform);

    await screen.findByDisplayValue('Piano tuning');
    fireEvent.press(screen.getByRole('button', {name: 'Submit'}));

    await waitFor(() =>
      expect(server.listTransactions()).toContainEqual(
        expect.objectContaining({
          number: 7,
          description: 'Piano tuning',
          amount_minor: 6550,
          status: 'pending',
          attachment_count: 1,
        }),
      ),
    );
    expect(server.state.mediaFiles.at(-1)?.content).toEqual(
      Uint8Array.of(0xff, 0xd8, 0xff, 5),
    );
  });
});
