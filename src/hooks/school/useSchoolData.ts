import {schoolApi} from '../../store/school/schoolApi';
import {transactionsApi} from '../../store/transactions/transactionsApi';
import {useAppSelector} from '../useAppStore';
import {useQueryState} from '../useQueryState';

export function useSettings() {
  const settings = useAppSelector(state => state.offlineCache.settings);
  return useQueryState(schoolApi.useGetSettingsQuery(), settings);
}

/** Includes archived categories. */
export function useCategories() {
  const categories = useAppSelector(state => state.offlineCache.categories);
  return useQueryState(schoolApi.useListCategoriesQuery(), categories);
}

/** Includes archived payment methods. */
export function usePaymentMethods() {
  const paymentMethods = useAppSelector(
    state => state.offlineCache.paymentMethods,
  );
  return useQueryState(schoolApi.useListPaymentMethodsQuery(), paymentMethods);
}

export function useTransactionTemplates() {
  const templates = useAppSelector(state => state.offlineCache.templates);
  return useQueryState(transactionsApi.useListTemplatesQuery(), templates);
}
