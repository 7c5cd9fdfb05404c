import {startSession} from '../../../dev/memory-server/sessions';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitUntilIdle} from '../../../dev/testing/store/TestPhone';
import {signInWithPasskey, signOut} from './authentication';

const CHALLENGE = {challenge_id: 'challenge-1', options: {challenge: 'abc'}};

function createJsonResponse(body: object) {
  return {status: 200, headers: {}, body: JSON.stringify(body)};
}

/** The in-memory server has no passkeys, so its next two responses are supplied here. */
async function startSignedOutPhone() {
  const context = await startSignedInPhone();
  const {server, phone} = context;
  await phone.dispatch(signOut());
  await waitUntilIdle();
  jest
    .spyOn(server, 'handleRequest')
    .mockReturnValueOnce(createJsonResponse(CHALLENGE))
    .mockReturnValueOnce(
      createJsonResponse(startSession(server.state, server.staff.id, true)),
    );
  return context;
}

describe('signInWithPasskey', () => {
  it('sends the credential for the challenge and signs in', async () => {
    const {phone, passkeyClient, network} = await startSignedOutPhone();
    passkeyClient.getCredential.mockResolvedValue({
      status: 'completed',
      credential: {id: 'key-1'},
    });

    await phone.dispatch(signInWithPasskey({rememberMe: true}));

    expect(
      JSON.parse(network.listRequests('POST /auth/login').at(-1)?.json ?? ''),
    ).toEqual({
      challenge_id: 'challenge-1',
      credential: {id: 'key-1'},
      remember_me: true,
      device_id: expect.any(String) as string,
      device_name: 'iPhone',
    });
    expect(phone.state.session.status).toBe('signed_in');
  });

  it('resolves without signing in after a cancellation', async () => {
    const {phone, passkeyClient} = await startSignedOutPhone();
    passkeyClient.getCredential.mockResolvedValue({status: 'cancelled'});

    await phone.dispatch(signInWithPasskey({rememberMe: true}));

    expect(phone.state.session.status).toBe('signed_out');
  });

  it('reports a credential that the server rejects as invalid_passkey', async () => {
    const {phone, passkeyClient, network} = await startSignedOutPhone();
    passkeyClient.getCredential.mockResolvedValue({
      status: 'completed',
      credential: {},
    });
    network.failNextRequest(
      {errorCode: 'invalid_credentials'},
      'POST /auth/login',
    );

    await expect(
      phone.dispatch(signInWithPasskey({rememberMe: true})),
    ).rejects.toMatchObject({code: 'invalid_passkey'});
  });

  it("rejects with the code of the authenticator's failure", async () => {
    const {phone, passkeyClient} = await startSignedOutPhone();
    passkeyClient.getCredential.mockResolvedValue({
      status: 'failed',
      code: 'passkey_not_found',
    });

    await expect(
      phone.dispatch(signInWithPasskey({rememberMe: true})),
    ).rejects.toMatchObject({code: 'passkey_not_found'});
  });
});
