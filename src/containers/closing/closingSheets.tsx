import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ReopenScopePicker} from '../../components/closing/ReopenScopePicker';
import {UnresolvedNotice} from '../../components/closing/UnresolvedNotice';
import {
  getDateAfterReopening,
  type ReopenScope,
} from '../../domain/closing/closing';
import {shiftDate} from '../../domain/dates';
import {useClosedThroughDateChange} from '../../hooks/school/useClosedThroughDateChange';
import {useFormatters} from '../../i18n/formatters';
import type {ClosingPreview} from '../../types/api.generated';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

interface CloseBooksSheetProps {
  preview: ClosingPreview;
  unresolvedCount: number;
  onDismiss: () => void;
}

export function CloseBooksSheet({
  preview,
  unresolvedCount,
  onDismiss,
}: CloseBooksSheetProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {from, through} = preview;
  const setClosedThroughDate = useClosedThroughDateChange(
    from && shiftDate(from, -1),
  );
  return (
    <ConfirmRequestSheet
      icon="lock-outline"
      title={t('closing.closeTitle', {
        date: formatDate(through, 'dayMonthYear'),
      })}
      message={t('closing.closeMessage')}
      confirmLabel={t('closing.title')}
      sendRequest={submissionId => setClosedThroughDate(through, submissionId)}
      onDismiss={onDismiss}>
      {unresolvedCount > 0 && <UnresolvedNotice count={unresolvedCount} />}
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
  const setClosedThroughDate = useClosedThroughDateChange(closedThroughDate);
  const [scope, setScope] = useState<ReopenScope>('last_month');
  return (
    <ConfirmRequestSheet
      icon="lock-open-variant-outline"
      title={t('closing.reopenTitle')}
      message={t('closing.reopenMessage')}
      confirmLabel={t('closing.reopenConfirm')}
      sendRequest={submissionId =>
        setClosedThroughDate(
          getDateAfterReopening(closedThroughDate, scope),
          submissionId,
        )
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
