import {useState} from 'react';
import {FinishedMonthNotice} from '../../components/closing/FinishedMonthNotice';
import {getPeriodRange} from '../../domain/periods';
import type {PeriodSelection} from '../../domain/reports/periodSelection';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useReport} from '../../hooks/reports/useReport';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useSchoolCalendar} from '../../i18n/useSchoolCalendar';
import type {TabRouteProps} from '../../navigation/routes';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import {ExportSheetContainer} from '../exports/ExportSheetContainer';

export function ReportsContainer({navigation}: TabRouteProps<'Reports'>) {
  const {data: settings} = useOfflineQuery('settings');
  const rowContext = useRowContext();
  const {today, fiscalYearStartMonth} = useSchoolCalendar();
  const [selection, setSelection] = useState<PeriodSelection>({
    period: 'month',
    date: today,
  });
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);

  const range = getPeriodRange(
    selection.period,
    selection.date,
    fiscalYearStartMonth,
  );
  const query = useReport({
    period: selection.period,
    start: range.from,
    currency: chosenCurrency,
  });
  const selectedCurrency =
    chosenCurrency ?? query.data?.currency ?? settings?.currency;
  const currencies = new Set([
    settings?.currency,
    selectedCurrency,
    ...(query.data?.other_currencies ?? []),
  ]);
  const offersMonthEnd =
    rowContext.viewerRole === 'admin' &&
    selection.period === 'month' &&
    range.to < today;

  function selectPeriod(newSelection: PeriodSelection) {
    setSelection(newSelection);
    // The new period may have no transactions in `chosenCurrency`.
    setChosenCurrency(undefined);
  }

  return (
    <>
      <ReportsScreen
        query={query}
        rowContext={rowContext}
        selection={selection}
        closedThroughDate={settings?.closed_through_date ?? null}
        currencies={[...currencies].filter(code => code !== undefined).sort()}
        selectedCurrency={selectedCurrency}
        monthEndNotice={
          offersMonthEnd &&
          settings && (
            <FinishedMonthNotice
              lastDay={range.to}
              settings={settings}
              onCloseBooks={() =>
                navigation.navigate('CloseBooks', {through: range.to})
              }
              onExport={() => setIsExportOpen(true)}
            />
          )
        }
        onSelectPeriod={selectPeriod}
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
