import type {Report, ReportPeriod} from '../../types/api.generated';
import {baseApi} from '../baseApi';

export interface ReportQuery {
  period: ReportPeriod;
  /** Any date in the period. */
  start: string;
  currency?: string;
}

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReport: build.query<Report, ReportQuery>({
      query: params => ({method: 'get', url: '/reports', params}),
      providesTags: ['transactions', 'settings'],
    }),
  }),
});

export const {useGetReportQuery} = reportsApi;
