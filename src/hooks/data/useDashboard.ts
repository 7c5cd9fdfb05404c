import {transactionsApi} from '../../store/api/transactionsApi';
import {selectDashboardView} from '../../store/transactionSelectors';
import {useAppSelector} from '../useAppStore';
import {useQueryState} from './queryState';

export function useDashboard() {
  return useQueryState(
    transactionsApi.useGetDashboardQuery(),
    useAppSelector(selectDashboardView),
  );
}
