import type {ApiResult} from '../../domain/failure';
import {createLocalFailure} from '../../domain/failure';
import type {
  ChangePasswordRequest,
  DeviceSession,
  Passkey,
  PasskeyChallenge,
  SupportMessageRequest,
  UpdateProfileRequest,
  User,
} from '../../types/api.generated';
import type {AppServices} from '../appServices';
import {requireActiveSession} from '../appServices';
import {baseApi, getServices} from '../baseApi';
import {invalidateTopics} from '../cache/cacheActions';

/** The data is null if the user cancels the system dialog. */
async function registerPasskey(
  services: AppServices,
  name: string,
): Promise<ApiResult<Passkey | null>> {
  const {apiSession} = requireActiveSession(services);
  const challenge = await apiSession.sendRequest<PasskeyChallenge>({
    method: 'post',
    url: '/me/passkeys/challenge',
  });
  if (challenge.error) {
    return challenge;
  }
  const {challenge_id, options} = challenge.data;
  const result =
    await services.platform.passkeyClient.createCredential(options);
  if (result.status === 'cancelled') {
    return {data: null};
  }
  if (result.status === 'failed') {
    return {error: createLocalFailure(result.code)};
  }
  return apiSession.sendRequest<Passkey>({
    method: 'post',
    url: '/me/passkeys',
    data: {challenge_id, credential: result.credential, name},
  });
}

export const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<User, void>({
      query: () => ({method: 'get', url: '/me'}),
      providesTags: ['profile'],
    }),
    updateProfile: build.mutation<User, UpdateProfileRequest>({
      query: data => ({method: 'patch', url: '/me', data}),
      onQueryStarted: invalidateTopics('profile', 'users', 'transactions'),
    }),
    changePassword: build.mutation<void, ChangePasswordRequest>({
      query: data => ({method: 'post', url: '/me/password', data}),
      invalidatesTags: ['device_sessions'],
    }),
    listDeviceSessions: build.query<DeviceSession[], void>({
      query: () => ({method: 'get', url: '/me/sessions'}),
      providesTags: ['device_sessions'],
      // No live topic announces another device's sign-in.
      keepUnusedDataFor: 0,
    }),
    revokeDeviceSession: build.mutation<void, string>({
      query: id => ({
        method: 'delete',
        url: '/me/sessions/{id}',
        pathParams: {id},
      }),
      invalidatesTags: ['device_sessions'],
    }),
    listPasskeys: build.query<Passkey[], void>({
      query: () => ({method: 'get', url: '/me/passkeys'}),
      providesTags: ['passkeys'],
    }),
    addPasskey: build.mutation<Passkey | null, string>({
      queryFn: (name, queryApi) => registerPasskey(getServices(queryApi), name),
      invalidatesTags: ['passkeys'],
    }),
    removePasskey: build.mutation<void, string>({
      query: id => ({
        method: 'delete',
        url: '/me/passkeys/{id}',
        pathParams: {id},
      }),
      invalidatesTags: ['passkeys'],
    }),
    cancelDeletionRequest: build.mutation<void, void>({
      query: () => ({method: 'delete', url: '/me/deletion-request'}),
      onQueryStarted: invalidateTopics('profile', 'users'),
    }),
    sendSupportMessage: build.mutation<void, SupportMessageRequest>({
      query: data => ({method: 'post', url: '/support-messages', data}),
    }),
  }),
});

export const {
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useListDeviceSessionsQuery,
  useRevokeDeviceSessionMutation,
  useListPasskeysQuery,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  useCancelDeletionRequestMutation,
  useSendSupportMessageMutation,
} = profileApi;
