import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {showSuccessToast} from '../../components/feedback/toast';
import {EARLIEST_DATE, shiftDate} from '../../domain/dates';
import {useClosedThroughDateChange} from '../../hooks/school/useClosedThroughDateChange';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useSubmission} from '../../hooks/useSubmission';
import {useFormatters} from '../../i18n/formatters';

interface ReopenPeriodSheetContainerProps {
  /** The date of the transaction that cannot be approved. */
  date: string;
  onRejectInstead: () => void;
  onClose: () => void;
}

/** Offers to reopen the books from `date`. Earlier days stay closed. */
export function ReopenPeriodSheetContainer({
  date,
  onRejectInstead,
  onClose,
}: ReopenPeriodSheetContainerProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const settings = useOfflineQuery('settings');
  const setClosedThroughDate = useClosedThroughDateChange(
    settings.data?.closed_through_date ?? null,
  );
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const textValues = {date: formatShortDate(date)};

  async function reopenPeriod(submissionId: string) {
    await setClosedThroughDate(
      date > EARLIEST_DATE ? shiftDate(date, -1) : null,
      submissionId,
    );
    await settings.refetch();
    showSuccessToast(t('review.closedPeriod.reopened', textValues));
  }

  return (
    <ConfirmSheet
      icon="lock-outline"
      title={t('review.closedPeriod.title')}
      message={t('review.closedPeriod.message')}
      confirmLabel={t('review.closedPeriod.reopen', textValues)}
      isLoading={isSubmitting}
      failure={failure}
      secondaryAction={{
        label: t('review.closedPeriod.reject'),
        onPress: onRejectInstead,
      }}
      onConfirm={() => submitRequest(reopenPeriod)}
      onDismiss={onClose}
    />
  );
}
