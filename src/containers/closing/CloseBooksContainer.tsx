import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getClosableRange, getClosingDate} from '../../domain/closing/closing';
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
import {CloseBooksSheet, ReopenBooksSheet} from './closingSheets';
import {PendingSectionContainer} from './PendingSectionContainer';

type Dialog = 'date_picker' | 'close_books' | 'reopen_books';

export function CloseBooksContainer({navigation}: AppRouteProps<'CloseBooks'>) {
  const {t} = useTranslation();
  const {DatePicker} = usePlatform();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const dismissDialog = () => setDialog(null);

  const today = useToday();
  const settingsQuery = useOfflineQuery('settings');
  const closedThroughDate = settingsQuery.data?.closed_through_date ?? null;
  const closableRange = getClosableRange(closedThroughDate, today);
  const closingDate = getClosingDate(chosenDate, closedThroughDate, today);
  const historyResult = useListClosingEventsQuery();
  const historyQuery = useOnlineQueryState(historyResult, historyResult.data);
  const previewResult = useGetClosingPreviewQuery(closingDate ?? skipToken);
  const previewQuery = useOnlineQueryState(
    previewResult,
    previewResult.currentData,
  );
  const preview = previewQuery.data;

  async function refetchQueries() {
    const queries = [settingsQuery, historyQuery, previewQuery];
    await Promise.all(queries.map(query => query.refetch()));
  }

  /** Pins the date, so that another admin's closing cannot change what the sheet confirms. */
  function openClosingSheet() {
    setChosenDate(closingDate);
    setDialog('close_books');
  }

  return (
    <>
      <CloseBooksScreen
        historyQuery={{...historyQuery, refetch: refetchQueries}}
        previewQuery={previewQuery}
        closedThroughDate={closedThroughDate}
        closingDate={closingDate}
        hasClosableDates={closableRange !== null}
        pendingSection={
          preview &&
          preview.pending_count > 0 && (
            <PendingSectionContainer preview={preview} />
          )
        }
        onChooseDate={() => setDialog('date_picker')}
        onCloseBooks={openClosingSheet}
        onReopen={() => setDialog('reopen_books')}
        onBack={() => navigation.goBack()}
      />
      {dialog === 'date_picker' && closableRange && (
        <DatePicker
          title={t('closing.dateLabel')}
          date={closingDate ?? closableRange.to}
          minimumDate={closableRange.from}
          maximumDate={closableRange.to}
          onSelect={date => {
            setChosenDate(date);
            dismissDialog();
          }}
          onDismiss={dismissDialog}
        />
      )}
      {dialog === 'close_books' && preview?.through === chosenDate && (
        <CloseBooksSheet preview={preview} onDismiss={dismissDialog} />
      )}
      {dialog === 'reopen_books' && closedThroughDate !== null && (
        <ReopenBooksSheet
          closedThroughDate={closedThroughDate}
          onDismiss={dismissDialog}
        />
      )}
    </>
  );
}
