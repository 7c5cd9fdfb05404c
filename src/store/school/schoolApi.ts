import type {
  Category,
  CreateCategoryRequest,
  CreatePaymentMethodRequest,
  Currency,
  PaymentMethod,
  ReorderCategoriesRequest,
  Settings,
  UpdateCategoryRequest,
  UpdatePaymentMethodRequest,
  UpdateSettingsRequest,
} from '../../types/api.generated';
import {baseApi, provideTagOnFailure} from '../baseApi';
import {invalidateTopics} from '../cache/cacheActions';

export const schoolApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      query: () => ({method: 'get', url: '/settings'}),
      providesTags: ['settings'],
    }),
    updateSettings: build.mutation<Settings, UpdateSettingsRequest>({
      query: data => ({method: 'patch', url: '/settings', data}),
      onQueryStarted: invalidateTopics('settings'),
    }),
    listCurrencies: build.query<Currency[], void>({
      query: () => ({method: 'get', url: '/currencies'}),
      providesTags: provideTagOnFailure,
    }),
    listTimeZones: build.query<string[], void>({
      query: () => ({method: 'get', url: '/time-zones'}),
      providesTags: provideTagOnFailure,
    }),
    listCategories: build.query<Category[], void>({
      query: () => ({method: 'get', url: '/categories'}),
      providesTags: ['categories'],
    }),
    createCategory: build.mutation<Category, CreateCategoryRequest>({
      query: data => ({method: 'post', url: '/categories', data}),
      onQueryStarted: invalidateTopics('categories'),
    }),
    updateCategory: build.mutation<
      Category,
      UpdateCategoryRequest & {id: string}
    >({
      query: ({id, ...data}) => ({
        method: 'patch',
        url: '/categories/{id}',
        pathParams: {id},
        data,
      }),
      onQueryStarted: invalidateTopics('categories'),
    }),
    reorderCategories: build.mutation<Category[], ReorderCategoriesRequest>({
      query: data => ({method: 'put', url: '/categories/order', data}),
      onQueryStarted: invalidateTopics('categories'),
    }),
    listPaymentMethods: build.query<PaymentMethod[], void>({
      query: () => ({method: 'get', url: '/payment-methods'}),
      providesTags: ['payment_methods'],
    }),
    createPaymentMethod: build.mutation<
      PaymentMethod,
      CreatePaymentMethodRequest
    >({
      query: data => ({method: 'post', url: '/payment-methods', data}),
      onQueryStarted: invalidateTopics('payment_methods'),
    }),
    updatePaymentMethod: build.mutation<
      PaymentMethod,
      UpdatePaymentMethodRequest & {id: string}
    >({
      query: ({id, ...data}) => ({
        method: 'patch',
        url: '/payment-methods/{id}',
        pathParams: {id},
        data,
      }),
      onQueryStarted: invalidateTopics('payment_methods'),
    }),
  }),
});

export const {
  useUpdateSettingsMutation,
  useListCurrenciesQuery,
  useListTimeZonesQuery,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useReorderCategoriesMutation,
  useCreatePaymentMethodMutation,
  useUpdatePaymentMethodMutation,
} = schoolApi;
