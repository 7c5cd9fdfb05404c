import {transactionsApi} from '../../store/transactions/transactionsApi';
import {selectDashboardView} from '../../store/transactions/transactionSelectors';
import {useAppSelector} from '../useAppStore';
import {useQueryState} from '../useQueryState';

export function useDashboard() {
  return useQueryState(
    transactionsApi.useGetDashboardQuery(),
    useAppSelector(selectDashboardView),
  );
}
