import {
  ApiError,
  createLocalFailure,
  getDataOrThrow,
} from '../../domain/failure';
import type {
  PasskeyChallenge,
  RegisterPasskeyRequest,
  RegistrationChallengeRequest,
} from '../../types/api.generated';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';

/** Resolves with the request that registers the credential, or null if the user cancels the system dialog. */
export function createPasskeyCredential(
  data: RegistrationChallengeRequest,
): AppThunk<Promise<RegisterPasskeyRequest | null>> {
  return async (_dispatch, _getState, services) => {
    const {apiSession} = requireActiveSession(services);
    const {passkeyClient, device} = services.platform;
    const {challenge_id, options} = getDataOrThrow(
      await apiSession.sendRequest<PasskeyChallenge>({
        method: 'post',
        url: '/me/passkeys/challenge',
        data,
      }),
    );
    const result = await passkeyClient.createCredential(options);
    if (result.status === 'failed') {
      throw new ApiError(createLocalFailure(result.code));
    }
    return result.status === 'cancelled'
      ? null
      : {challenge_id, credential: result.credential, name: device.name};
  };
}
