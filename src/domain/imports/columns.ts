import type {
  ImportColumn,
  ImportField,
  ImportPreview,
} from '../../types/api.generated';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's name for the zero-based `index`: A to Z, then AA. */
export function getColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

export function findColumn(
  {fields, file}: ImportPreview,
  field: ImportField,
): ImportColumn | undefined {
  const index = fields.find(other => other.field === field)?.column_index;
  return file.columns.find(column => column.index === index);
}
