import {millisecondsInDay} from 'date-fns/constants';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {
  waitForRetries,
  waitUntilIdle,
} from '../../../dev/testing/store/TestPhone';
import {attachmentsApi} from '../attachments/attachmentsApi';
import {requestAccountDeletion, signOut} from './authentication';

const PRIVATE_TEXT = 'Salary of the director';

describe('the end of a session', () => {
  it('is reported as expired after 30 days', async () => {
    const {server, phone} = await startSignedInPhone();
    server.advanceClock(31 * millisecondsInDay);

    await phone.simulateBackground(1000);

    expect(phone.state.session).toMatchObject({
      status: 'signed_out',
      endReason: 'expired',
    });
  });

  it.each([
    [29, 'signed_in'],
    [30, 'signed_out'],
  ])(
    'after %i days offline in the background leaves the status %s',
    async (dayCount, status) => {
      const {phone} = await startSignedInPhone();
      await phone.setOnline(false);

      await phone.simulateBackground(dayCount * millisecondsInDay);

      expect(phone.state.session.status).toBe(status);
    },
  );

  it('follows a download by a deactivated user', async () => {
    const {server, phone} = await startSignedInPhone();
    server.requestAs(server.admin, 'PATCH', `/users/${server.staff.id}`, {
      active: false,
    });
    const attachment = {
      id: 'a',
      media_public_id: 'b',
      mime: 'image/png',
      bytes: 1,
    };

    await phone.dispatch(
      attachmentsApi.endpoints.getAttachmentUri.initiate(attachment),
    );

    expect(phone.state.session.endReason).toBe('deactivated');
  });

  it('is reported as revoked after a sign-out from elsewhere', async () => {
    const {server, phone, credentialStore} = await startSignedInPhone();
    server.requestAs(server.staff, 'POST', '/auth/logout', {
      refresh_token: credentialStore.stored?.refreshToken,
    });

    await phone.simulateBackground(1000);

    expect(phone.state.session).toMatchObject({
      status: 'signed_out',
      endReason: 'revoked',
    });
  });

  it('is reported as deactivated', async () => {
    const {server, phone} = await startSignedInPhone();
    server.requestAs(server.admin, 'PATCH', `/users/${server.staff.id}`, {
      active: false,
    });

    await phone.simulateBackground(1000);

    expect(phone.state.session).toMatchObject({
      status: 'signed_out',
      endReason: 'deactivated',
    });
  });

  it('is reported as a deletion request, even if another request receives the revocation first', async () => {
    const {phone, network} = await startSignedInPhone();
    const response = network.holdNextResponse('POST /deletion-requests');
    const request = phone.dispatch(requestAccountDeletion());
    await response.handled;

    await phone.simulateBackground(1000);
    response.release();
    await request;

    expect(phone.state.session).toMatchObject({
      status: 'signed_out',
      endReason: 'deletion_requested',
    });
  });

  it('does not follow a failed deletion request', async () => {
    const {phone} = await startSignedInPhone();
    await phone.setOnline(false);

    await expect(
      phone.dispatch(requestAccountDeletion()),
    ).rejects.toMatchObject({code: 'network_error'});
    expect(phone.state.session.status).toBe('signed_in');
  });

  it('revokes the refresh token on sign-out', async () => {
    const {server, phone} = await startSignedInPhone();

    await phone.dispatch(signOut());
    await waitUntilIdle();

    expect([...server.state.sessionsByRefreshToken.values()]).toMatchObject([
      {isRevoked: true},
    ]);
  });

  it('erases the token, the cache and the media, offline too', async () => {
    const {phone, credentialStore, keyValueStore, fileStore} =
      await startSignedInPhone();
    await phone.saveForm({
      values: {description: PRIVATE_TEXT},
      addedAttachments: [await phone.takePhoto()],
    });
    expect(fileStore.listPaths('cache')).toHaveLength(1);
    await phone.setOnline(false);

    await phone.dispatch(signOut());

    expect(credentialStore.stored).toBeNull();
    expect(fileStore.listPaths('cache')).toEqual([]);
    expect(JSON.stringify([phone.state, ...keyValueStore.items])).not.toContain(
      PRIVATE_TEXT,
    );
  });

  it("drops an admin's response that arrives after staff have signed in", async () => {
    const {server, phone, network, keyValueStore} =
      await startSignedInPhone('admin');
    server.addTransaction(server.admin, {description: PRIVATE_TEXT});
    const response = network.holdNextResponse('GET /dashboard');
    await phone.simulateBackground(1000);

    await phone.switchUser(server.staff);
    response.release();
    await waitForRetries();

    expect(JSON.stringify([phone.state, ...keyValueStore.items])).not.toContain(
      PRIVATE_TEXT,
    );
  });

  it("drops the response to an admin's write that arrives after staff have signed in", async () => {
    const {server, phone, network} = await startSignedInPhone('admin');
    const response = network.holdNextResponse('POST /transactions');
    await phone.saveForm({values: {description: PRIVATE_TEXT}});

    await phone.switchUser(server.staff);
    response.release();
    await waitForRetries();

    expect(JSON.stringify(phone.state)).not.toContain(PRIVATE_TEXT);
  });

  it('removes a download that finishes after the sign-out', async () => {
    const {server, phone, network, fileStore} = await startSignedInPhone();
    await phone.saveForm({addedAttachments: [await phone.takePhoto()]});
    fileStore.clearCache();
    const response = network.holdNextResponse('GET /media/{id}');
    server.state.mediaFiles.forEach(
      ({attachment}) =>
        void phone.dispatch(
          attachmentsApi.endpoints.getAttachmentUri.initiate(attachment),
        ),
    );
    await response.handled;

    await phone.dispatch(signOut());
    response.release();
    await waitUntilIdle();

    expect(fileStore.listPaths('cache')).toEqual([]);
  });
});
