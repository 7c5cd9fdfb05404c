import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingNotice} from '../../components/closing/PendingNotice';
import {ReopenScopePicker} from '../../components/closing/ReopenScopePicker';
import {
  getDateAfterReopening,
  type ReopenScope,
} from '../../domain/closing/closing';
import {useFormatters} from '../../i18n/formatters';
import type {ClosingPreview} from '../../types/api.generated';
import {useUpdateSettingsMutation} from '../../store/school/schoolApi';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

function useSetClosedThroughDate() {
  const [updateSettings] = useUpdateSettingsMutation();
  return (date: string | null) =>
    updateSettings({closed_through_date: date}).unwrap();
}

interface CloseBooksSheetProps {
  preview: ClosingPreview;
  onDismiss: () => void;
}

export function CloseBooksSheet({preview, onDismiss}: CloseBooksSheetProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const setClosedThroughDate = useSetClosedThroughDate();
  const {through, pending_count: pendingCount} = preview;
  return (
    <ConfirmRequestSheet
      icon="lock-outline"
      title={t('closing.closeTitle', {
        date: formatDate(through, 'dayMonthYear'),
      })}
      message={t('closing.closeMessage')}
      confirmLabel={t('closing.title')}
      sendRequest={() => setClosedThroughDate(through)}
      successMessage={t('closing.closed')}
      successDetail={t('closing.closedDetail')}
      onDismiss={onDismiss}>
      {pendingCount > 0 && <PendingNotice count={pendingCount} />}
    </ConfirmRequestSheet>
  );
}

interface ReopenBooksSheetProps {
  closedThroughDate: string;
  onDismiss: () => void;
}

export function ReopenBooksSheet({
  closedThroughDate,
  onDismiss,
}: ReopenBooksSheetProps) {
  const {t} = useTranslation();
  const setClosedThroughDate = useSetClosedThroughDate();
  const [scope, setScope] = useState<ReopenScope>('last_month');
  return (
    <ConfirmRequestSheet
      icon="lock-open-variant-outline"
      title={t('closing.reopenTitle')}
      message={t('closing.reopenMessage')}
      confirmLabel={t('closing.reopenConfirm')}
      sendRequest={() =>
        setClosedThroughDate(getDateAfterReopening(closedThroughDate, scope))
      }
      successMessage={t('closing.reopened')}
      onDismiss={onDismiss}>
      <ReopenScopePicker
        closedThroughDate={closedThroughDate}
        scope={scope}
        onSelect={setScope}
      />
    </ConfirmRequestSheet>
  );
}
