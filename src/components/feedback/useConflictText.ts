import {useTranslation} from 'react-i18next';
import {conflicts} from '../../i18n/en/failures';
import {useFormatters} from '../../i18n/formatters';
import {hasKey} from '../../i18n/hasKey';
import type {Conflict} from '../../types/api.generated';

/** Says who changed what. */
export function useConflictText(conflict: Conflict): string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {field, current_value: currentValue} = conflict;
  const value = typeof currentValue === 'string' ? currentValue : null;
  const name = conflict.changed_by_name ?? t('conflicts.unknownName');
  if (field === 'closed_through_date') {
    return value === null
      ? t('conflicts.booksOpen', {name})
      : t('conflicts.booksClosed', {
          name,
          date: formatDate(value, 'dayMonthYear'),
        });
  }
  if (field === 'status' && hasKey(conflicts.statuses, value)) {
    return t(`conflicts.statuses.${value}`, {name});
  }
  return hasKey(conflicts.fields, field)
    ? t(`conflicts.fields.${field}`, {name, value})
    : t('conflicts.otherField', {name});
}
