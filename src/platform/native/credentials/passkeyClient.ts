import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type {
  PasskeyClient,
  PasskeyFailureCode,
  PasskeyResult,
} from '../../credentials';
import {getErrorProperty} from '../errors';
import {logger} from '../logger';

function getFailureCode(error: unknown): PasskeyFailureCode {
  switch (getErrorProperty(error, 'error')) {
    case 'CredentialAlreadyExists':
      return 'passkey_already_added';
    case 'NoCredentials':
      return 'passkey_not_found';
    // The library reports Android's `NotConfigured` as `Native error`.
    case 'Native error':
    case 'NoCreateOption':
    case 'NotSupported':
      return 'passkey_provider_missing';
    // Both platforms report a domain that does not name the app as `RequestFailed`.
    case 'RequestFailed':
    case 'BadConfiguration':
      return 'passkey_domain_unverified';
    default:
      return 'invalid_passkey';
  }
}

async function awaitPrompt(prompt: Promise<unknown>): Promise<PasskeyResult> {
  try {
    return {status: 'completed', credential: await prompt};
  } catch (error) {
    logger.logWarning('The passkey prompt did not complete', error);

    return getErrorProperty(error, 'error') === 'UserCancelled'
      ? {status: 'cancelled'}
      : {status: 'failed', code: getFailureCode(error)};
  }
}

export const passkeyClient: PasskeyClient = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    awaitPrompt(Passkey.create(options as PasskeyCreateRequest)),
  getCredential: options =>
    awaitPrompt(Passkey.get(options as PasskeyGetRequest)),
};
