import type {RowContext} from '../../domain/transactions/rowContext';
import {useFormatters} from '../../i18n/formatters';
import type {Occurrence} from '../../types/api.generated';

export function useOccurrenceNames({categoriesById}: RowContext) {
  const {formatShortDate} = useFormatters();
  const getTitle = ({description, category_id}: Occurrence) =>
    description ?? categoriesById.get(category_id)?.name ?? '';
  return {
    getTitle,
    /** Distinguishes the occurrences of one recurring transaction. */
    getDatedTitle: (occurrence: Occurrence) =>
      `${getTitle(occurrence)}, ${formatShortDate(occurrence.due_date)}`,
  };
}
