import type {Submission} from '../../services/apiRequest';
import type {
  PasswordResetRequest,
  SetPasswordRequest,
} from '../../types/api.generated';
import {baseApi, getServices} from '../baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestPasswordReset: build.mutation<
      unknown,
      Submission<PasswordResetRequest>
    >({
      queryFn: ({submissionId, ...data}, queryApi) =>
        getServices(queryApi).sendPublicRequest({
          method: 'post',
          url: '/auth/password-reset',
          data,
          submissionId,
        }),
    }),
    setPassword: build.mutation<unknown, Submission<SetPasswordRequest>>({
      queryFn: ({submissionId, ...data}, queryApi) =>
        getServices(queryApi).sendPublicRequest({
          method: 'post',
          url: '/auth/set-password',
          data,
          submissionId,
        }),
    }),
  }),
});

export const {useRequestPasswordResetMutation, useSetPasswordMutation} =
  authApi;
