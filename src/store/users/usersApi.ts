import type {Submission} from '../../services/apiRequest';
import type {
  DeletionRequest,
  InviteUserRequest,
  UpdateInvitationRequest,
  UpdateUserRequest,
  User,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import {invalidateTopics} from '../cache/cacheActions';

const usersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listUsers: build.query<User[], void>({
      query: () => ({method: 'get', url: '/users'}),
      providesTags: ['users'],
    }),
    inviteUser: build.mutation<User, Submission<InviteUserRequest>>({
      query: ({submissionId, ...data}) => ({
        method: 'post',
        url: '/users',
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics('users'),
    }),
    updateUser: build.mutation<User, UpdateUserRequest & {id: string}>({
      query: ({id, ...data}) => ({
        method: 'patch',
        url: '/users/{id}',
        pathParams: {id},
        data,
      }),
      onQueryStarted: invalidateTopics('users', 'profile'),
    }),
    resendInvitation: build.mutation<User, Submission<{id: string}>>({
      query: ({id, submissionId}) => ({
        method: 'post',
        url: '/users/{id}/invitation',
        pathParams: {id},
        submissionId,
      }),
      onQueryStarted: invalidateTopics('users'),
    }),
    updateInvitation: build.mutation<
      User,
      UpdateInvitationRequest & {id: string}
    >({
      query: ({id, ...data}) => ({
        method: 'patch',
        url: '/users/{id}/invitation',
        pathParams: {id},
        data,
      }),
      onQueryStarted: invalidateTopics('users'),
    }),
    withdrawInvitation: build.mutation<void, string>({
      query: id => ({
        method: 'delete',
        url: '/users/{id}/invitation',
        pathParams: {id},
      }),
      onQueryStarted: invalidateTopics('users'),
    }),
    eraseUser: build.mutation<void, string>({
      query: id => ({method: 'delete', url: '/users/{id}', pathParams: {id}}),
      onQueryStarted: invalidateTopics('users', 'profile', 'transactions'),
    }),
    listDeletionRequests: build.query<DeletionRequest[], void>({
      query: () => ({method: 'get', url: '/deletion-requests'}),
      providesTags: ['users'],
    }),
    completeDeletionRequest: build.mutation<DeletionRequest, string>({
      query: id => ({
        method: 'post',
        url: '/deletion-requests/{id}/complete',
        pathParams: {id},
      }),
      onQueryStarted: invalidateTopics('users', 'profile', 'transactions'),
    }),
  }),
});

export const {
  useListUsersQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useUpdateInvitationMutation,
  useWithdrawInvitationMutation,
  useEraseUserMutation,
  useListDeletionRequestsQuery,
  useCompleteDeletionRequestMutation,
} = usersApi;
