import {listSteps} from './checklist';

type SchoolData = Parameters<typeof listSteps>[0];

function listDoneSteps(data: Partial<SchoolData>) {
  const steps = listSteps({
    users: [{}],
    students: [],
    imports: [],
    settings: {balances_start_date: null},
    ...data,
  });
  return steps.filter(step => step.isDone).map(step => step.name);
}

test.each<[string, Partial<SchoolData>]>([
  ['teachers', {users: [{}, {}]}],
  ['students', {students: [{}]}],
  ['entries', {imports: [{kind: 'transactions', undone_at: null}]}],
  ['balances', {settings: {balances_start_date: '2027-01-01'}}],
])('only the %s step is done after %j', (name, data) => {
  expect(listDoneSteps(data)).toEqual([name]);
});

test.each([
  {kind: 'students', undone_at: null},
  {kind: 'transactions', undone_at: '2027-01-08T10:00:00Z'},
] as const)('the import %j does not count as past entries', record => {
  expect(listDoneSteps({imports: [record]})).toEqual([]);
});
