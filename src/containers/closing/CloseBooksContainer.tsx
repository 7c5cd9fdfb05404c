import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {countUnresolved, getClosableRange} from '../../domain/closing/closing';
import type {DateRange} from '../../domain/periods';
import {useClosingPeriod} from '../../hooks/closing/useClosingPeriod';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import {usePlatform} from '../../hooks/usePlatform';
import {useToday} from '../../i18n/useToday';
import type {AppRouteProps} from '../../navigation/routes';
import {CloseBooksScreen} from '../../screens/closing/CloseBooksScreen';
import {
  useGetClosingPreviewQuery,
  useListClosingEventsQuery,
} from '../../store/closing/closingApi';
import type {ClosingPreview} from '../../types/api.generated';
import {ClosingBalancesContainer} from '../balances/ClosingBalancesContainer';
import {ExportSheetContainer} from '../exports/ExportSheetContainer';
import {CloseBooksSheet, ReopenBooksSheet} from './closingSheets';
import {UnresolvedListContainer} from './UnresolvedListContainer';

/** A sheet keeps the data that it opened with, so that a live update cannot change what it confirms. */
type Dialog =
  | {name: 'date_picker'}
  | {name: 'close_books'; preview: ClosingPreview; unresolvedCount: number}
  | {name: 'export'; range: DateRange}
  | {name: 'reopen_books'; closedThroughDate: string};

export function CloseBooksContainer({
  navigation,
  route,
}: AppRouteProps<'CloseBooks'>) {
  const {t} = useTranslation();
  const {DatePicker} = usePlatform();
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const dismissDialog = () => setDialog(null);

  const today = useToday();
  const settingsQuery = useOfflineQuery('settings');
  const closedThroughDate = settingsQuery.data?.closed_through_date ?? null;
  const closableRange = getClosableRange(closedThroughDate, today);
  const {closingDate, exportRange, hasJustClosed, chooseDate, startClosing} =
    useClosingPeriod(settingsQuery.data, route.params?.through ?? null);
  const historyResult = useListClosingEventsQuery();
  const historyQuery = useOnlineQueryState(historyResult, historyResult.data);
  const previewResult = useGetClosingPreviewQuery(closingDate ?? skipToken);
  const previewQuery = useOnlineQueryState(
    previewResult,
    previewResult.currentData,
  );
  const preview = previewQuery.data;
  const occurrencesQuery = useOfflineQuery('occurrences');

  async function refetchQueries() {
    const queries = [
      settingsQuery,
      occurrencesQuery,
      historyQuery,
      previewQuery,
    ];
    await Promise.all(queries.map(query => query.refetch()));
  }

  function openConfirmation() {
    if (preview) {
      const unresolvedCount = countUnresolved(
        preview,
        occurrencesQuery.data ?? [],
      );
      startClosing(preview);
      setDialog({name: 'close_books', preview, unresolvedCount});
    }
  }

  return (
    <>
      <CloseBooksScreen
        historyQuery={{...historyQuery, refetch: refetchQueries}}
        previewQuery={previewQuery}
        closedThroughDate={closedThroughDate}
        closingDate={closingDate}
        hasClosableDates={closableRange !== null}
        hasJustClosed={hasJustClosed}
        exportRange={exportRange}
        unresolvedSections={
          preview && (
            <UnresolvedListContainer
              preview={preview}
              occurrencesQuery={occurrencesQuery}
            />
          )
        }
        balancesSection={
          closingDate && <ClosingBalancesContainer closingDate={closingDate} />
        }
        onChooseDate={() => setDialog({name: 'date_picker'})}
        onCloseBooks={openConfirmation}
        onExport={range => setDialog({name: 'export', range})}
        onReopen={() =>
          closedThroughDate &&
          setDialog({name: 'reopen_books', closedThroughDate})
        }
        onBack={() => navigation.goBack()}
      />
      {dialog?.name === 'date_picker' && closableRange && (
        <DatePicker
          title={t('closing.dateLabel')}
          date={closingDate ?? closableRange.to}
          minimumDate={closableRange.from}
          maximumDate={closableRange.to}
          onSelect={date => {
            chooseDate(date);
            dismissDialog();
          }}
          onDismiss={dismissDialog}
        />
      )}
      {dialog?.name === 'close_books' && (
        <CloseBooksSheet
          preview={dialog.preview}
          unresolvedCount={dialog.unresolvedCount}
          onDismiss={dismissDialog}
        />
      )}
      {dialog?.name === 'export' && (
        <ExportSheetContainer
          initialRange={dialog.range}
          onClose={dismissDialog}
        />
      )}
      {dialog?.name === 'reopen_books' && (
        <ReopenBooksSheet
          closedThroughDate={dialog.closedThroughDate}
          onDismiss={dismissDialog}
        />
      )}
    </>
  );
}
