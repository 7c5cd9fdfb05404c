import type {
  PasskeyClient,
  PasskeyResult,
} from '../../../src/platform/credentials';
import {logger} from '../../../src/platform/native/logger';

async function runCeremony(
  requestCredential: () => Promise<Credential | null>,
): Promise<PasskeyResult> {
  try {
    const credential = await requestCredential();
    return credential instanceof PublicKeyCredential
      ? {status: 'completed', credential: credential.toJSON()}
      : {status: 'failed', code: 'invalid_passkey'};
  } catch (error) {
    logger.logWarning('The passkey prompt did not complete', error);

    switch (error instanceof DOMException && error.name) {
      case 'NotAllowedError':
        return {status: 'cancelled'};
      case 'InvalidStateError':
        return {status: 'failed', code: 'passkey_already_added'};
      case 'SecurityError':
        return {status: 'failed', code: 'passkey_domain_unverified'};
      default:
        return {status: 'failed', code: 'invalid_passkey'};
    }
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
