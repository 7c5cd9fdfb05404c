import {useState} from 'react';
import {buildDueRows, type RowInput} from '../../domain/recurring/dueRows';
import {useFormatters} from '../../i18n/formatters';
import type {Occurrence} from '../../types/api.generated';

/** Holds the user's changes to the due occurrences, and keeps them when `occurrences` is refetched. */
export function useDueRows(
  occurrences: Occurrence[],
  closedThroughDate: string | null,
) {
  const {getAmountFormat} = useFormatters();
  const [inputs, setInputs] = useState<Record<string, RowInput>>({});
  const rows = buildDueRows(occurrences, inputs, {
    closedThroughDate,
    getAmountFormat,
  });

  function changeRow(key: string, input: RowInput) {
    setInputs(current => ({...current, [key]: {...current[key], ...input}}));
  }

  // A row that stays due loses nothing when the screen closes.
  const hasInput = rows.some(
    ({key, action}) => key in inputs && action !== null,
  );
  return {rows, hasInput, changeRow};
}
