import type {Dashboard} from '../../types/api.generated';
import {baseApi} from '../baseApi';

export const dashboardApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, void>({
      query: () => ({method: 'get', url: '/dashboard'}),
      providesTags: ['transactions', 'settings'],
    }),
  }),
});
