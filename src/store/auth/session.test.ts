import {expectLoggedError} from '../../../dev/testing/loggedErrors';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitForRetries} from '../../../dev/testing/store/TestPhone';
import {transactionsApi} from '../transactions/transactionsApi';
import {selectDashboardView} from '../transactions/transactionSelectors';
import {signInWithPassword, signOut} from './authentication';

const PRIVATE_TEXT = 'Salary of the director';

describe('launch', () => {
  it('opens offline with the cached data when the session is remembered', async () => {
    const {phone} = await startSignedInPhone('admin');
    await phone.saveForm();
    await waitForRetries();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.state.session.status).toBe('signed_in');
    expect(selectDashboardView(phone.state)?.expense_minor).toBe(4550);
    expect(phone.state.offlineCache).toMatchObject({
      settings: {currency: 'USD'},
      categories: {length: 13},
      paymentMethods: {length: 4},
      firstPage: {items: {length: 1}},
    });
  });

  it('drops the session and its cache without Remember me', async () => {
    const {server, phone, credentialStore, keyValueStore} =
      await startSignedInPhone();
    await phone.dispatch(signOut());
    await phone.signIn(server.staff, {rememberMe: false});
    await phone.saveForm({values: {description: PRIVATE_TEXT}});
    expect(credentialStore.stored).toBeNull();

    await phone.restartApp();

    expect(phone.state.session).toMatchObject({
      status: 'signed_out',
      endReason: null,
    });
    expect([...keyValueStore.items.values()].join()).not.toContain(
      PRIVATE_TEXT,
    );
  });

  it('removes a token that has survived a reinstall', async () => {
    const {phone, credentialStore, keyValueStore} = await startSignedInPhone();
    keyValueStore.items.clear();

    await phone.restartApp();

    expect(phone.state.session.status).toBe('signed_out');
    expect(credentialStore.stored).toBeNull();
  });
});

describe('sign-in', () => {
  it("rejects a wrong password with the server's code", async () => {
    const {server, phone} = await startSignedInPhone();
    await phone.dispatch(signOut());
    const input = {
      email: server.staff.email,
      password: 'wrong password',
      rememberMe: true,
    };

    await expect(
      phone.dispatch(signInWithPassword(input)),
    ).rejects.toMatchObject({code: 'invalid_credentials'});
  });

  it('continues without Remember me if the keychain fails', async () => {
    const {server, phone, credentialStore} = await startSignedInPhone();
    jest
      .spyOn(credentialStore, 'saveRefreshToken')
      .mockRejectedValueOnce(new Error('Keystore error'));

    await phone.switchUser(server.admin);

    expect(phone.state.session).toMatchObject({
      status: 'signed_in',
      isRemembered: false,
    });
    expectLoggedError('Keystore error');
  });

  it('stores no token outside the keychain', async () => {
    const {server, keyValueStore} = await startSignedInPhone();
    await waitForRetries();
    const storedText = [...keyValueStore.items.values()].join();
    const tokens = [
      ...server.state.sessionsByRefreshToken.keys(),
      ...server.state.accessTokens.keys(),
    ];

    expect(tokens.map(token => storedText.includes(token))).toEqual([
      false,
      false,
    ]);
  });
});

describe('refresh', () => {
  it('is shared by four concurrent requests, which all succeed', async () => {
    const {server, phone, network} = await startSignedInPhone();
    server.expireAccessTokens();

    const results = await Promise.all(
      ['a', 'b', 'c', 'd'].map(q =>
        phone.dispatch(
          transactionsApi.endpoints.listTransactions.initiate({q}),
        ),
      ),
    );

    expect(results.map(result => result.isSuccess)).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect(network.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it.each([
    'lose_response',
    'captive_portal',
    {errorCode: 'internal_error'},
  ] as const)('keeps the session after %j', async fault => {
    const {server, phone, network} = await startSignedInPhone();
    server.expireAccessTokens();
    network.failNextRequest(fault, 'POST /auth/refresh');

    await phone.saveForm();
    await waitForRetries();

    expect(phone.state.session.status).toBe('signed_in');
    expect(server.listTransactions()).toHaveLength(1);
  });
});

describe('a demotion', () => {
  it("removes other users' data from the cache, and applies to an offline launch", async () => {
    const {server, phone} = await startSignedInPhone('admin');
    const otherAdmin = server.addTestUser('Bo Lee', 'admin');
    const {id} = server.addTransaction(otherAdmin, {description: PRIVATE_TEXT});
    await phone.dispatch(
      transactionsApi.endpoints.getTransaction.initiate(id, {subscribe: false}),
    );
    server.requestAs(otherAdmin, 'PATCH', `/users/${server.admin.id}`, {
      role: 'staff',
    });

    await phone.simulateBackground(1000);
    expect(JSON.stringify(phone.state)).not.toContain(PRIVATE_TEXT);
    expect(selectDashboardView(phone.state)?.recent_transactions).toEqual([]);

    await phone.setOnline(false);
    await phone.restartApp();
    expect(phone.state.session.user?.role).toBe('staff');
  });
});
