import type {ImportRecord, Settings} from '../../types/api.generated';

export type StepName = 'teachers' | 'students' | 'entries' | 'balances';

export interface ChecklistStep {
  name: StepName;
  isDone: boolean;
}

interface SchoolData {
  users: unknown[];
  students: unknown[];
  imports: Pick<ImportRecord, 'kind' | 'undone_at'>[];
  settings: Pick<Settings, 'balances_start_date'>;
}

export function listSteps({
  users,
  students,
  imports,
  settings,
}: SchoolData): ChecklistStep[] {
  const hasImportedEntries = imports.some(
    record => record.kind === 'transactions' && record.undone_at === null,
  );
  return [
    {name: 'teachers', isDone: users.length > 1},
    {name: 'students', isDone: students.length > 0},
    {name: 'entries', isDone: hasImportedEntries},
    {name: 'balances', isDone: settings.balances_start_date !== null},
  ];
}
