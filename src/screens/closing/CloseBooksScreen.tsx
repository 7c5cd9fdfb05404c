import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClosingHistory} from '../../components/closing/ClosingHistory';
import {ClosingResult} from '../../components/closing/ClosingResult';
import {ClosingStatusCard} from '../../components/closing/ClosingStatusCard';
import {ClosingTotals} from '../../components/closing/ClosingTotals';
import {Button} from '../../components/common/Button';
import {Notice} from '../../components/feedback/Notice';
import {SelectField} from '../../components/forms/SelectField';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {DateRange} from '../../domain/periods';
import type {QueryState} from '../../hooks/useQueryState';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters} from '../../i18n/formatters';
import type {ClosingEvent, ClosingPreview} from '../../types/api.generated';

interface NextClosingProps {
  /** The proposed last closed date. Null if there is nothing to close, or after a closing. */
  closingDate: string | null;
  hasJustClosed: boolean;
  previewQuery: QueryState<ClosingPreview>;
  onChooseDate: () => void;
}

interface CloseBooksScreenProps extends NextClosingProps {
  historyQuery: QueryState<ClosingEvent[]>;
  closedThroughDate: string | null;
  hasClosableDates: boolean;
  /** The closed dates to export. Null if nothing is closed. */
  exportRange: DateRange | null;
  unresolvedSections: ReactNode;
  balancesSection: ReactNode;
  onCloseBooks: () => void;
  onExport: (range: DateRange) => void;
  onReopen: () => void;
  onBack: () => void;
}

export function CloseBooksScreen({
  historyQuery,
  closedThroughDate,
  hasClosableDates,
  exportRange,
  unresolvedSections,
  balancesSection,
  onCloseBooks,
  onExport,
  onReopen,
  onBack,
  ...nextClosing
}: CloseBooksScreenProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {closingDate, previewQuery, onChooseDate} = nextClosing;
  return (
    <QueryScreen
      title={t('closing.title')}
      query={historyQuery}
      offlineMessage={t('closing.offline')}
      header={<ClosingStatusCard closedThroughDate={closedThroughDate} />}
      footer={
        closingDate !== null ? (
          <Button
            label={t('closing.close', {
              date: formatters.formatShortDate(closingDate),
            })}
            icon="lock-outline"
            isDisabled={!previewQuery.data}
            onPress={onCloseBooks}
          />
        ) : (
          exportRange && (
            <Button
              label={t('closing.export', {
                period: formatDateRange(exportRange, formatters),
              })}
              icon="export-variant"
              onPress={() => onExport(exportRange)}
            />
          )
        )
      }
      onBack={onBack}>
      {events => (
        <>
          <NextClosing {...nextClosing} />
          {unresolvedSections}
          {balancesSection}
          {closedThroughDate !== null && (
            <ListGroup>
              {closingDate === null && hasClosableDates && (
                <ListRow
                  icon="calendar-lock-outline"
                  title={t('closing.closeMoreDays')}
                  subtitle={t('closing.closeMoreDaysHint')}
                  onPress={onChooseDate}
                />
              )}
              <ListRow
                icon="lock-open-variant-outline"
                title={t('closing.reopen')}
                subtitle={t('closing.reopenHint')}
                onPress={onReopen}
              />
            </ListGroup>
          )}
          {events.length > 0 && <ClosingHistory events={events} />}
        </>
      )}
    </QueryScreen>
  );
}

function NextClosing({
  closingDate,
  hasJustClosed,
  previewQuery,
  onChooseDate,
}: NextClosingProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  if (hasJustClosed) {
    return <ClosingResult />;
  }
  if (closingDate === null) {
    return (
      <Notice
        tone="success"
        icon="check-circle-outline"
        title={t('closing.upToDateTitle')}
        detail={t('closing.upToDateMessage')}
      />
    );
  }
  return (
    <>
      <SelectField
        label={t('closing.dateLabel')}
        value={formatDate(closingDate, 'full')}
        icon="calendar-outline"
        onPress={onChooseDate}
      />
      {previewQuery.data ? (
        <ClosingTotals preview={previewQuery.data} />
      ) : (
        <QueryPlaceholder
          query={previewQuery}
          offlineMessage={t('closing.offline')}
          skeletonRowCount={3}
        />
      )}
    </>
  );
}
