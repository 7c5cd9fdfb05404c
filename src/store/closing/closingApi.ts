import type {ClosingEvent, ClosingPreview} from '../../types/api.generated';
import {baseApi} from '../baseApi';

const closingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getClosingPreview: build.query<ClosingPreview, string>({
      query: through => ({
        method: 'get',
        url: '/period-closings/preview',
        params: {through},
      }),
      providesTags: ['transactions', 'settings'],
    }),
    listClosingEvents: build.query<ClosingEvent[], void>({
      query: () => ({method: 'get', url: '/period-closings'}),
      providesTags: ['settings'],
    }),
  }),
});

export const {useGetClosingPreviewQuery, useListClosingEventsQuery} =
  closingApi;
