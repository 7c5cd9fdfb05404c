import type {
  PasswordResetRequest,
  SetPasswordRequest,
} from '../../types/api.generated';
import {baseApi, getServices} from '../baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestPasswordReset: build.mutation<unknown, PasswordResetRequest>({
      queryFn: (data, queryApi) =>
        getServices(queryApi).sendPublicRequest({
          method: 'post',
          url: '/auth/password-reset',
          data,
        }),
    }),
    setPassword: build.mutation<unknown, SetPasswordRequest>({
      queryFn: (data, queryApi) =>
        getServices(queryApi).sendPublicRequest({
          method: 'post',
          url: '/auth/set-password',
          data,
        }),
    }),
  }),
});

export const {useRequestPasswordResetMutation, useSetPasswordMutation} =
  authApi;
