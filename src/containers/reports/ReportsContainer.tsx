import {useState} from 'react';
import {getPeriodRange} from '../../domain/periods';
import type {PeriodSelection} from '../../domain/reports/periodSelection';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useToday} from '../../i18n/useToday';
import type {TabRouteProps} from '../../navigation/routes';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import {useGetReportQuery} from '../../store/reports/reportsApi';
import {ExportSheetContainer} from '../exports/ExportSheetContainer';

export function ReportsContainer({navigation}: TabRouteProps<'Reports'>) {
  const {data: settings} = useOfflineQuery('settings');
  const rowContext = useRowContext();
  const today = useToday();
  const [selection, setSelection] = useState<PeriodSelection>({
    period: 'month',
    date: today,
  });
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);

  const range = getPeriodRange(selection.period, selection.date);
  const reportQuery = useGetReportQuery({
    period: selection.period,
    start: range.from,
    currency: chosenCurrency,
  });
  // `data` would keep the last period's figures while this one loads.
  const query = useOnlineQueryState(reportQuery, reportQuery.currentData);
  const selectedCurrency = chosenCurrency ?? settings?.currency;
  const currencies = new Set([
    settings?.currency,
    selectedCurrency,
    ...(query.data?.other_currencies ?? []),
  ]);

  return (
    <>
      <ReportsScreen
        query={query}
        rowContext={rowContext}
        selection={selection}
        closedThroughDate={settings?.closed_through_date ?? null}
        currencies={[...currencies].filter(code => code !== undefined).sort()}
        selectedCurrency={selectedCurrency}
        onSelectPeriod={setSelection}
        onSelectCurrency={setChosenCurrency}
        onOpenList={filters => navigation.navigate('Transactions', {filters})}
        onExport={() => setIsExportOpen(true)}
      />
      {isExportOpen && (
        <ExportSheetContainer
          initialRange={range}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
