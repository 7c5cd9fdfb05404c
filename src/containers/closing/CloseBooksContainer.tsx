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
import type {ClosingPreview} from '../../types/api.generated';
import {ClosingBalancesContainer} from '../balances/ClosingBalancesContainer';
import {CloseBooksSheet, ReopenBooksSheet} from './closingSheets';
import {PendingSectionContainer} from './PendingSectionContainer';

/** A sheet keeps the data that it opened with, so that a live update cannot change what it confirms. */
type Dialog =
  | {name: 'date_picker'}
  | {name: 'close_books'; preview: ClosingPreview}
  | {name: 'reopen_books'; closedThroughDate: string};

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
        balancesSection={
          closingDate && <ClosingBalancesContainer closingDate={closingDate} />
        }
        onChooseDate={() => setDialog({name: 'date_picker'})}
        onCloseBooks={() =>
          preview && setDialog({name: 'close_books', preview})
        }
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
            setChosenDate(date);
            dismissDialog();
          }}
          onDismiss={dismissDialog}
        />
      )}
      {dialog?.name === 'close_books' && (
        <CloseBooksSheet preview={dialog.preview} onDismiss={dismissDialog} />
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
