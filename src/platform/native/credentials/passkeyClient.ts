import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type {PasskeyClient, PasskeyResult} from '../../credentials';
import {getErrorProperty} from '../errors';
import {logger} from '../logger';

async function awaitPrompt(prompt: Promise<unknown>): Promise<PasskeyResult> {
  try {
    return {status: 'completed', credential: await prompt};
  } catch (error) {
    logger.logWarning('The passkey prompt did not complete', error);

    return getErrorProperty(error, 'error') === 'UserCancelled'
      ? {status: 'cancelled'}
      : {status: 'failed'};
  }
}

export const passkeyClient: PasskeyClient = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    awaitPrompt(Passkey.create(options as PasskeyCreateRequest)),
  getCredential: options =>
    awaitPrompt(Passkey.get(options as PasskeyGetRequest)),
};
