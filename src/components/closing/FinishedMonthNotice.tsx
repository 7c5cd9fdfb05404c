import {useTranslation} from 'react-i18next';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import {useFormatters} from '../../i18n/formatters';
import type {Settings} from '../../types/api.generated';
import {Notice} from '../feedback/Notice';
import {ClosingReminderNotice} from './ClosingReminderNotice';

interface FinishedMonthNoticeProps {
  lastDay: string;
  settings: Settings;
  onCloseBooks: () => void;
  onExport: () => void;
}

/** Offers the month's next step: its closing, or else its export. */
export function FinishedMonthNotice({
  lastDay,
  settings,
  onCloseBooks,
  onExport,
}: FinishedMonthNoticeProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  if (isInClosedPeriod(lastDay, settings.closed_through_date)) {
    return (
      <Notice
        tone="success"
        icon="lock-outline"
        title={t('closing.monthClosed', {month: formatDate(lastDay, 'month')})}
        detail={t('closing.monthClosedDetail')}
        onPress={onExport}
      />
    );
  }
  const wasClosed = isInClosedPeriod(lastDay, settings.max_closed_through_date);
  return (
    <ClosingReminderNotice
      reason={wasClosed ? 'reopened' : 'month_ended'}
      through={lastDay}
      onPress={onCloseBooks}
    />
  );
}
