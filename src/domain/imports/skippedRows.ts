import type {
  ImportPreview,
  SkippedGroup,
  SkippedRow,
} from '../../types/api.generated';

export interface SkippedGroupView extends SkippedGroup {
  /** The rows that the preview contains. */
  firstRows: SkippedRow[];
}

/** Groups every row that is not imported by its reason, starting with the duplicates. */
export function listSkippedGroups(
  preview: Pick<
    ImportPreview,
    'duplicate_count' | 'duplicate_rows' | 'skipped_groups' | 'skipped_rows'
  >,
): SkippedGroupView[] {
  const rows = [...preview.duplicate_rows, ...preview.skipped_rows];
  const groups: SkippedGroup[] = [
    {reason: 'duplicate', row_count: preview.duplicate_count},
    ...preview.skipped_groups,
  ];
  return groups
    .filter(group => group.row_count > 0)
    .map(group => ({
      ...group,
      firstRows: rows.filter(row => row.reason === group.reason),
    }));
}
