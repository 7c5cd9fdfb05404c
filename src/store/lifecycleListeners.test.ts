import {startSignedInPhone} from '../../dev/testing/store/startSignedInPhone';
import {waitForRetries} from '../../dev/testing/store/TestPhone';
import {signOut} from './auth/authentication';
import {selectDashboardView} from './transactions/transactionSelectors';

describe('live updates', () => {
  it('send the access token in the first frame, not in the URL', async () => {
    const {server, webSockets} = await startSignedInPhone();
    const [access_token] = server.state.accessTokens.keys();

    webSockets[0]?.acceptConnection();

    expect(webSockets).toMatchObject([
      {
        url: 'wss://ledgerline.test/live',
        sentFrames: [JSON.stringify({access_token})],
      },
    ]);
  });

  it('refetch only the changed topic, once for a burst of messages', async () => {
    const {network, webSockets} = await startSignedInPhone();
    network.requests.length = 0;

    for (let count = 0; count < 20; count += 1) {
      webSockets[0]?.deliverMessage({
        type: 'changed',
        topics: ['payment_methods'],
        records: [],
      });
    }
    await jest.advanceTimersByTimeAsync(500);

    expect(network.listRequests('GET /payment-methods')).toHaveLength(1);
    expect(network.listRequests('GET /dashboard')).toEqual([]);
  });

  it('refetch what changed while the socket was closed', async () => {
    const {server, phone, webSockets} = await startSignedInPhone('admin');
    webSockets[0]?.closeFromServer(1006);
    server.addTransaction(server.staff);

    await waitForRetries();
    webSockets[1]?.deliverMessage({type: 'ready', unchanged_ms: 0});
    await jest.advanceTimersByTimeAsync(500);

    expect(selectDashboardView(phone.state)?.pending_count).toBe(1);
  });

  it('end the session of an idle user who is deactivated', async () => {
    const {server, phone, webSockets} = await startSignedInPhone();
    server.requestAs(server.admin, 'PATCH', `/users/${server.staff.id}`, {
      active: false,
    });

    webSockets[0]?.closeFromServer(4401);
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.state.session.endReason).toBe('deactivated');
  });

  it('close a socket that opens after sign-out, without sending the token', async () => {
    const {phone, webSockets} = await startSignedInPhone();
    await phone.dispatch(signOut());

    webSockets[0]?.acceptConnection();

    expect(webSockets).toMatchObject([{isClosed: true, sentFrames: []}]);
  });

  it('stop on sign-out', async () => {
    const {phone, webSockets} = await startSignedInPhone();
    webSockets[0]?.acceptConnection();

    await phone.dispatch(signOut());
    await waitForRetries();

    expect(webSockets).toMatchObject([{isClosed: true}]);
  });
});
