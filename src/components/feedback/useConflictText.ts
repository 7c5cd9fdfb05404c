import {useTranslation} from 'react-i18next';
import {conflicts} from '../../i18n/en/failures';
import {useFormatters} from '../../i18n/formatters';
import type {Conflict} from '../../types/api.generated';

function hasText(field: string): field is keyof typeof conflicts.fields {
  return field in conflicts.fields;
}

/** Says who changed what. */
export function useConflictText(conflict: Conflict): string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {field, current_value: value} = conflict;
  const name = conflict.changed_by_name ?? t('conflicts.unknownName');
  if (field === 'closed_through_date') {
    return value === null
      ? t('conflicts.booksOpen', {name})
      : t('conflicts.booksClosed', {
          name,
          date: formatDate(value, 'dayMonthYear'),
        });
  }
  return hasText(field)
    ? t(`conflicts.fields.${field}`, {name, value})
    : t('conflicts.otherField', {name});
}
