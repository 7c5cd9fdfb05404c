import {useTranslation} from 'react-i18next';
import type {RecurringTransaction} from '../../types/api.generated';
import {Notice} from '../feedback/Notice';

export function RecurringNotices({record}: {record: RecurringTransaction}) {
  const {t} = useTranslation();
  return (
    <>
      {record.unavailable_value && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title={t(`recurring.blockers.${record.unavailable_value}`)}
          detail={t('recurringForm.blockerDetail')}
        />
      )}
      {record.next_due_date === null && (
        <Notice
          tone="neutral"
          icon="calendar-remove-outline"
          title={t('recurringForm.endedTitle')}
        />
      )}
    </>
  );
}
