import {buildEnrollment, buildStudent} from '../../../dev/testing/students';
import {createShare, listFeeGroups} from './fees';
import {findAmbiguities} from './namesakes';
import {
  buildListItems,
  filterStudents,
  listCandidates,
  summarizeStudents,
} from './studentLists';
import {applyToStudents} from './studentRecords';
import {toStudentView, type StudentView} from './studentView';

const TODAY = '2026-03-15';
const RAISED_FEE = [
  buildEnrollment({fee_minor: 12_000, last_month: '2026-03'}),
  buildEnrollment({fee_minor: 13_000, first_month: '2026-04'}),
];

function buildView(...parameters: Parameters<typeof buildStudent>) {
  return toStudentView(buildStudent(...parameters), 0);
}

function listLabels(students: StudentView[], query = '') {
  return buildListItems(filterStudents(students, {kind: 'all'}), query).map(
    item => (item.kind === 'heading' ? item.key : item.student.name),
  );
}

describe('the list', () => {
  it('has the largest debts first', () => {
    expect(
      listLabels([
        buildView('Ada', 0),
        buildView('Ben', 100),
        buildView('Cy', 200),
      ]),
    ).toEqual(['owing', 'Cy', 'Ben', 'paid', 'Ada']);
  });

  it('has an archived student only while they owe', () => {
    expect(
      listLabels([
        buildView('Ada', 0, {archived: true}),
        buildView('Ben', 4000, {archived: true}),
      ]),
    ).toEqual(['owing', 'Ben']);
  });

  it("has another teacher's student only in a search", () => {
    const students = [buildView('Zoë', null)];

    expect(listLabels(students)).toEqual([]);
    expect(listLabels(students, 'zoe piano')).toEqual(['other', 'Zoë']);
  });
});

test("one student's credit does not offset another's debt", () => {
  expect(
    summarizeStudents([
      buildView('Ada', -18_000),
      buildView('Ben', 6000),
      buildView('Cy', null),
    ]),
  ).toEqual({owedMinor: 6000, owingCount: 1, studentCount: 2});
});

test('a form offers a probable sibling first, and no archived student', () => {
  const ben = buildView('Ben Clarke', 100);
  const students = [
    buildView('Al Ito', 100),
    ben,
    buildView('Cy Clarke', 0),
    buildView('Di Clarke', 100, {archived: true}),
  ];

  expect(listCandidates(students, [ben.id], '').map(({name}) => name)).toEqual([
    'Cy Clarke',
    'Al Ito',
  ]);
});

test.each([
  ['what is to collect', buildView('Ada', 9000, {pending_minor: 3000}), 6000],
  ['one fee if nothing is owed', buildView('Ada', 0), 17_000],
  [
    'only the new fee after a change',
    buildView('Ada', 0, {enrollments: RAISED_FEE}),
    13_000,
  ],
  ["nothing for another teacher's student", buildView('Ada', null), null],
])('a share suggests %s', (_title, student, expected) => {
  expect(createShare(student, 'USD', TODAY).suggestedMinor).toBe(expected);
});

test('a fee that ends this month is not offered for a change', () => {
  expect(
    listFeeGroups([buildStudent('Ada', 0, {enrollments: RAISED_FEE})], TODAY),
  ).toEqual([{feeMinor: 13_000, intervalMonths: 1, studentCount: 1}]);
});

test('namesakes are classified by what else they share', () => {
  const students = [
    buildStudent('Kim Park', 0),
    buildStudent('Kim Park', 0),
    buildStudent('kim park', 0, {
      enrollments: [buildEnrollment({subject: 'Oboe'})],
    }),
    buildStudent('Leo Park', 0),
  ];

  const ambiguities = findAmbiguities(students);

  expect(students.map(({id}) => ambiguities.get(id))).toEqual([
    'name_and_enrollments',
    'name_and_enrollments',
    'name',
    undefined,
  ]);
});

test('an older version does not replace a cached student', () => {
  const cached = buildStudent('Ada', 0, {version: 3});

  expect(
    applyToStudents([cached], {...cached, version: 2, balance_minor: 100}),
  ).toEqual([cached]);
});
