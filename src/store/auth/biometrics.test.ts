import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitUntilIdle} from '../../../dev/testing/store/TestPhone';
import {schoolApi} from '../school/schoolApi';
import {signOut} from './authentication';
import {setBiometricEnabled, unlockSession} from './biometrics';

const PROMPT = {title: 'Unlock', cancelLabel: 'Cancel'};
const RELOCK_TIMEOUT_MS = 5 * millisecondsInMinute;

async function startPhoneWithBiometrics() {
  const context = await startSignedInPhone('admin');
  await context.phone.dispatch(setBiometricEnabled(true, PROMPT));
  context.credentialStore.promptCount = 0;
  return context;
}

describe('the biometric setting', () => {
  it.each([true, false])(
    'protects the token exactly when set to %s',
    async isEnabled => {
      const {phone, credentialStore} = await startPhoneWithBiometrics();

      await phone.dispatch(setBiometricEnabled(isEnabled, PROMPT));

      expect(credentialStore.stored?.requireBiometrics).toBe(isEnabled);
      expect(phone.state.session.isBiometricEnabled).toBe(isEnabled);
    },
  );

  it('stays off if the check fails', async () => {
    const {phone, credentialStore} = await startSignedInPhone();
    credentialStore.passesBiometricCheck = false;

    expect(await phone.dispatch(setBiometricEnabled(true, PROMPT))).toBe(false);

    await phone.restartApp();
    expect(phone.state.session.status).toBe('signed_in');
  });

  it('stays on if the check fails', async () => {
    const {phone, credentialStore} = await startPhoneWithBiometrics();
    credentialStore.passesBiometricCheck = false;

    expect(await phone.dispatch(setBiometricEnabled(false, PROMPT))).toBe(
      false,
    );
    expect(credentialStore.stored?.requireBiometrics).toBe(true);
  });

  it('needs Remember me', async () => {
    const {server, phone, credentialStore} = await startSignedInPhone();
    await phone.dispatch(signOut());
    await phone.signIn(server.staff, {rememberMe: false});

    expect(await phone.dispatch(setBiometricEnabled(true, PROMPT))).toBe(false);
    expect(credentialStore.stored).toBeNull();
  });

  it("applies to the same user's next session only", async () => {
    const {server, phone, credentialStore} = await startPhoneWithBiometrics();

    await phone.switchUser(server.staff);
    expect(credentialStore.stored?.requireBiometrics).toBe(false);

    await phone.switchUser(server.admin);
    expect(credentialStore.stored?.requireBiometrics).toBe(true);
  });
});

describe('a password sign-in while biometrics are unavailable', () => {
  async function signInWithoutBiometry() {
    const context = await startPhoneWithBiometrics();
    context.credentialStore.biometryType = null;
    await context.phone.restartApp();
    await context.phone.signIn(context.server.admin);
    return context;
  }

  it('stores no unprotected token', async () => {
    const {credentialStore} = await signInWithoutBiometry();

    expect(credentialStore.stored).toBeNull();
  });

  it('does not relock', async () => {
    const {phone} = await signInWithoutBiometry();

    await phone.simulateBackground(RELOCK_TIMEOUT_MS);

    expect(phone.state.session.status).toBe('signed_in');
  });

  it('keeps the setting for a sign-in after the lockout', async () => {
    const {server, phone, credentialStore} = await signInWithoutBiometry();
    credentialStore.biometryType = 'face_id';

    await phone.restartApp();
    await phone.signIn(server.admin);

    expect(credentialStore.stored?.requireBiometrics).toBe(true);
  });

  it('remembers this session once the user turns the setting off', async () => {
    const {phone} = await signInWithoutBiometry();

    await phone.dispatch(setBiometricEnabled(false, PROMPT));
    await phone.restartApp();

    expect(phone.state.session.status).toBe('signed_in');
  });

  it('remembers the next session once the user turns the setting off', async () => {
    const {server, phone} = await signInWithoutBiometry();

    await phone.dispatch(setBiometricEnabled(false, PROMPT));
    await phone.switchUser(server.admin);

    expect(phone.state.session.isRemembered).toBe(true);
  });
});

describe('a locked launch', () => {
  it('sends no request', async () => {
    const {phone, network} = await startPhoneWithBiometrics();
    network.requests.length = 0;

    await phone.restartApp();
    await phone.dispatch(schoolApi.endpoints.getSettings.initiate());

    expect(phone.state.session.status).toBe('locked');
    expect(network.requests).toEqual([]);
  });

  it('opens after one passed check, offline too', async () => {
    const {phone, credentialStore} = await startPhoneWithBiometrics();
    await phone.setOnline(false);
    await phone.restartApp();

    await Promise.all([
      phone.dispatch(unlockSession(PROMPT)),
      phone.dispatch(unlockSession(PROMPT)),
    ]);

    expect(phone.state.session.status).toBe('signed_in');
    expect(credentialStore.promptCount).toBe(1);
  });

  it('falls back to the password after a failed check', async () => {
    const {server, phone, credentialStore} = await startPhoneWithBiometrics();
    credentialStore.passesBiometricCheck = false;
    await phone.restartApp();

    expect(await phone.dispatch(unlockSession(PROMPT))).toBe(false);
    expect(phone.state.session.status).toBe('locked');

    await phone.signIn(server.admin);
    expect(phone.state.session.status).toBe('signed_in');
  });

  it('prompts once, then removes a token that is 31 days old', async () => {
    const {server, phone, credentialStore} = await startPhoneWithBiometrics();
    server.advanceClock(31 * millisecondsInDay);
    await phone.restartApp();

    await phone.dispatch(unlockSession(PROMPT));
    await waitUntilIdle();

    expect(credentialStore).toMatchObject({promptCount: 1, stored: null});
    expect(phone.state.session).toMatchObject({
      status: 'signed_out',
      endReason: 'expired',
    });
  });

  it("removes a token that is 30 days old by the device's clock, without a prompt", async () => {
    const {phone, credentialStore} = await startPhoneWithBiometrics();
    await phone.setOnline(false);
    jest.setSystemTime(Date.now() + 30 * millisecondsInDay);

    await phone.restartApp();

    expect(credentialStore).toMatchObject({promptCount: 0, stored: null});
    expect(phone.state.session.endReason).toBe('expired');
  });

  it('signs out if the system has removed the token', async () => {
    const {phone, credentialStore} = await startPhoneWithBiometrics();
    credentialStore.stored = null;
    await phone.restartApp();

    await phone.dispatch(unlockSession(PROMPT));

    expect(phone.state.session.status).toBe('signed_out');
  });
});

describe('relocking', () => {
  it.each([
    [RELOCK_TIMEOUT_MS - 1, 'background', 'signed_in'],
    [RELOCK_TIMEOUT_MS, 'background', 'relocked'],
    [-1, 'background', 'relocked'],
    [RELOCK_TIMEOUT_MS, 'inactive', 'signed_in'],
  ] as const)(
    'after %i ms in state %s leaves the status %s',
    async (durationMs, appState, status) => {
      const {phone} = await startPhoneWithBiometrics();

      await phone.simulateBackground(durationMs, appState);

      expect(phone.state.session.status).toBe(status);
    },
  );

  it('does not happen without biometrics', async () => {
    const {phone} = await startSignedInPhone();

    await phone.simulateBackground(RELOCK_TIMEOUT_MS);

    expect(phone.state.session.status).toBe('signed_in');
  });

  it('ends with a passed check', async () => {
    const {phone} = await startPhoneWithBiometrics();
    await phone.simulateBackground(RELOCK_TIMEOUT_MS);

    await phone.dispatch(unlockSession(PROMPT));

    expect(phone.state.session.status).toBe('signed_in');
  });

  it("shows none of the locked user's data to another user who signs in", async () => {
    const {server, phone} = await startPhoneWithBiometrics();
    await phone.saveForm();
    await phone.simulateBackground(RELOCK_TIMEOUT_MS);

    await phone.signIn(server.staff);

    expect(JSON.stringify(phone.state)).not.toContain(server.admin.id);
  });
});
