import {dashboardApi} from '../../store/dashboard/dashboardApi';
import {selectDashboardView} from '../../store/transactions/transactionSelectors';
import {useAppSelector} from '../useAppStore';
import {useQueryState} from '../useQueryState';

export function useDashboard() {
  return useQueryState(
    dashboardApi.useGetDashboardQuery(),
    useAppSelector(selectDashboardView),
  );
}
