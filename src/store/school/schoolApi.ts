import type {Submission} from '../../services/apiRequest';
import type {
  Category,
  CreateCategoryRequest,
  CreatePaymentMethodRequest,
  Currency,
  PaymentMethod,
  ReorderCategoriesRequest,
  ReorderPaymentMethodsRequest,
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
    updateSettings: build.mutation<Settings, Submission<UpdateSettingsRequest>>(
      {
        query: ({submissionId, ...data}) => ({
          method: 'patch',
          url: '/settings',
          data,
          submissionId,
        }),
        onQueryStarted: invalidateTopics('settings'),
      },
    ),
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
    createCategory: build.mutation<Category, Submission<CreateCategoryRequest>>(
      {
        query: ({submissionId, ...data}) => ({
          method: 'post',
          url: '/categories',
          data,
          submissionId,
        }),
        onQueryStarted: invalidateTopics('categories'),
      },
    ),
    updateCategory: build.mutation<
      Category,
      Submission<UpdateCategoryRequest & {id: string}>
    >({
      query: ({id, submissionId, ...data}) => ({
        method: 'patch',
        url: '/categories/{id}',
        pathParams: {id},
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics('categories'),
    }),
    reorderCategories: build.mutation<
      Category[],
      Submission<ReorderCategoriesRequest>
    >({
      query: ({submissionId, ...data}) => ({
        method: 'put',
        url: '/categories/order',
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics('categories'),
    }),
    listPaymentMethods: build.query<PaymentMethod[], void>({
      query: () => ({method: 'get', url: '/payment-methods'}),
      providesTags: ['payment_methods'],
    }),
    createPaymentMethod: build.mutation<
      PaymentMethod,
      Submission<CreatePaymentMethodRequest>
    >({
      query: ({submissionId, ...data}) => ({
        method: 'post',
        url: '/payment-methods',
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics('payment_methods'),
    }),
    updatePaymentMethod: build.mutation<
      PaymentMethod,
      Submission<UpdatePaymentMethodRequest & {id: string}>
    >({
      query: ({id, submissionId, ...data}) => ({
        method: 'patch',
        url: '/payment-methods/{id}',
        pathParams: {id},
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics('payment_methods'),
    }),
    reorderPaymentMethods: build.mutation<
      PaymentMethod[],
      Submission<ReorderPaymentMethodsRequest>
    >({
      query: ({submissionId, ...data}) => ({
        method: 'put',
        url: '/payment-methods/order',
        data,
        submissionId,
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
  useReorderPaymentMethodsMutation,
} = schoolApi;
