import type {
  DeletionRequest,
  InviteUserRequest,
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
    inviteUser: build.mutation<User, InviteUserRequest>({
      query: data => ({method: 'post', url: '/users', data}),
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
    resendInvitation: build.mutation<User, string>({
      query: id => ({
        method: 'post',
        url: '/users/{id}/invitation',
        pathParams: {id},
      }),
      onQueryStarted: invalidateTopics('users'),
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
      onQueryStarted: invalidateTopics('users', 'transactions'),
    }),
  }),
});

export const {
  useListUsersQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useListDeletionRequestsQuery,
  useCompleteDeletionRequestMutation,
} = usersApi;
