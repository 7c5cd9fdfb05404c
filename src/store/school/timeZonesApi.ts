import type {UtcOffsetSchedule} from '../../types/api.generated';
import {baseApi, provideTagOnFailure} from '../baseApi';

export const timeZonesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUtcOffset: build.query<UtcOffsetSchedule, void>({
      query: () => ({method: 'get', url: '/settings/utc-offset'}),
      providesTags: ['settings'],
    }),
    listTimeZoneOffsets: build.query<Record<string, number>, void>({
      query: () => ({method: 'get', url: '/time-zone-offsets'}),
      providesTags: provideTagOnFailure,
    }),
  }),
});

export const {useListTimeZoneOffsetsQuery} = timeZonesApi;
