import {useTranslation} from 'react-i18next';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import {useFormatters} from '../../i18n/formatters';
import {Notice} from '../feedback/Notice';

interface ClosedPeriodNoticeProps {
  date: string;
  closedThroughDate: string | null;
  helperText: string;
}

/** Renders nothing unless `date` is in the closed period. */
export function ClosedPeriodNotice({
  date,
  closedThroughDate,
  helperText,
}: ClosedPeriodNoticeProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  if (
    closedThroughDate === null ||
    !isInClosedPeriod(date, closedThroughDate)
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      title={t('transactionForm.closedPeriod.title', {
        date: formatShortDate(closedThroughDate),
      })}
      detail={helperText}
    />
  );
}
