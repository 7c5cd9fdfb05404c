import type {
  PasskeyClient,
  PasskeyResult,
} from '../../../src/platform/credentials';

async function runCeremony(
  requestCredential: () => Promise<Credential | null>,
): Promise<PasskeyResult> {
  try {
    const credential = await requestCredential();
    return credential instanceof PublicKeyCredential
      ? {status: 'completed', credential: credential.toJSON()}
      : {status: 'failed'};
  } catch (error) {
    const isCancelled =
      error instanceof DOMException && error.name === 'NotAllowedError';
    return {status: isCancelled ? 'cancelled' : 'failed'};
  }
}

export const passkeyClient: PasskeyClient = {
  isSupported: () => 'PublicKeyCredential' in window,

  createCredential: options =>
    runCeremony(() =>
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),

  getCredential: options =>
    runCeremony(() =>
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};
