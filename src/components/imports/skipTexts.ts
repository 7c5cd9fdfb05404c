import {t} from 'i18next';
import type {SkippedGroupView} from '../../domain/imports/skippedRows';
import {skipErrors} from '../../i18n/en/imports';
import {hasKey} from '../../i18n/hasKey';
import type {ImportKind, SkippedRow} from '../../types/api.generated';

const MAX_SAMPLE_COUNT = 3;

/** Undefined unless the row's reason is an error in the file. */
export function describeRowError({
  reason,
  value,
}: SkippedRow): string | undefined {
  return hasKey(skipErrors, reason)
    ? t(`skipErrors.${reason}`, {value})
    : undefined;
}

function describeSampleRows(
  {firstRows, row_count: rowCount}: SkippedGroupView,
  locale: string,
) {
  const sampleRows = firstRows.slice(0, MAX_SAMPLE_COUNT);
  const [firstRow] = sampleRows;
  const errorText = firstRow && describeRowError(firstRow);
  if (errorText) {
    return t('importFile.rowText', {
      number: firstRow.row_number,
      text: errorText,
    });
  }
  const numbers = sampleRows.map(row => row.row_number).join(', ');
  const unlistedCount = rowCount - sampleRows.length;
  return unlistedCount > 0
    ? t('importReview.rowsAndMore', {numbers, count: unlistedCount, locale})
    : t('importReview.rows', {numbers, count: rowCount});
}

export function describeSkippedGroup(
  group: SkippedGroupView,
  kind: ImportKind,
  locale: string,
): {title: string; subtitle: string} {
  const {reason, row_count: count} = group;
  return reason === 'duplicate'
    ? {
        title: t(`importReview.duplicates.${kind}`, {count, locale}),
        subtitle: t(`importReview.duplicateRule.${kind}`),
      }
    : {
        title: t(`skipTitles.${reason}`, {count, locale}),
        subtitle: describeSampleRows(group, locale),
      };
}
