import {
  useGetReportQuery,
  type ReportQuery,
} from '../../store/reports/reportsApi';
import {useOnlineQueryState} from '../useOnlineQueryState';
import {useRefetchWhileFocused} from '../useRefetchWhileFocused';

/** Without a `currency`, a period that is empty in the school's currency is loaded in one that it has. */
export function useReport({period, start, currency}: ReportQuery) {
  const {currentData: defaultReport} = useRefetchWhileFocused(
    useGetReportQuery({period, start, currency}),
  );
  const fallbackCurrency =
    defaultReport?.categories.length === 0
      ? defaultReport.other_currencies[0]
      : undefined;
  const query = useGetReportQuery({
    period,
    start,
    currency: currency ?? fallbackCurrency,
  });
  // `data` would keep the last period's figures while this one loads.
  return useOnlineQueryState(query, query.currentData);
}
