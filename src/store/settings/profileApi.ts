import type {Submission} from '../../services/apiRequest';
import type {
  ChangePasswordRequest,
  DeviceSession,
  Passkey,
  RegisterPasskeyRequest,
  SupportMessageRequest,
  UpdateProfileRequest,
  User,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import {invalidateTopics} from '../cache/cacheActions';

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
    changePassword: build.mutation<void, Submission<ChangePasswordRequest>>({
      query: ({submissionId, ...data}) => ({
        method: 'post',
        url: '/me/password',
        data,
        submissionId,
      }),
      invalidatesTags: ['device_sessions', 'passkeys'],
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
      invalidatesTags: ['device_sessions', 'passkeys'],
    }),
    revokeOtherSessions: build.mutation<void, void>({
      query: () => ({method: 'delete', url: '/me/sessions'}),
      invalidatesTags: ['device_sessions', 'passkeys'],
    }),
    listPasskeys: build.query<Passkey[], void>({
      query: () => ({method: 'get', url: '/me/passkeys'}),
      providesTags: ['passkeys'],
    }),
    registerPasskey: build.mutation<Passkey, RegisterPasskeyRequest>({
      query: data => ({method: 'post', url: '/me/passkeys', data}),
      invalidatesTags: ['passkeys'],
    }),
    removePasskey: build.mutation<void, Submission<{id: string}>>({
      query: ({id, submissionId}) => ({
        method: 'delete',
        url: '/me/passkeys/{id}',
        pathParams: {id},
        submissionId,
      }),
      invalidatesTags: ['passkeys'],
    }),
    cancelDeletionRequest: build.mutation<void, void>({
      query: () => ({method: 'delete', url: '/me/deletion-request'}),
      onQueryStarted: invalidateTopics('profile', 'users'),
    }),
    sendSupportMessage: build.mutation<void, Submission<SupportMessageRequest>>(
      {
        query: ({submissionId, ...data}) => ({
          method: 'post',
          url: '/support-messages',
          data,
          submissionId,
        }),
      },
    ),
  }),
});

export const {
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useListDeviceSessionsQuery,
  useRevokeDeviceSessionMutation,
  useRevokeOtherSessionsMutation,
  useListPasskeysQuery,
  useRegisterPasskeyMutation,
  useRemovePasskeyMutation,
  useCancelDeletionRequestMutation,
  useSendSupportMessageMutation,
} = profileApi;
