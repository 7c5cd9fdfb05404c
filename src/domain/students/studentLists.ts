import type {Student} from '../../types/api.generated';
import {matchesWords} from '../transactionList/transactionSearch';
import {listSubjects, listTeacherNames} from './studentRecords';
import {
  getOwedMinor,
  getStudentStatus,
  sumOwedMinor,
  type StudentView,
} from './studentView';

export type StudentFilter =
  {kind: 'all' | 'archived'} | {kind: 'teacher'; teacherId: string};

export type StudentSection = 'owing' | 'paid' | 'other';

export type StudentListItem =
  | {kind: 'heading'; key: StudentSection}
  | {
      kind: 'student';
      key: string;
      student: StudentView;
      isFirst: boolean;
      isLast: boolean;
    };

export interface StudentSummary {
  owedMinor: number;
  owingCount: number;
  studentCount: number;
}

const SECTIONS: StudentSection[] = ['owing', 'paid', 'other'];

function getSection(student: StudentView): StudentSection {
  if (student.to_collect_minor === null) {
    return 'other';
  }
  return student.to_collect_minor > 0 ? 'owing' : 'paid';
}

/** An archived student stays in the other filters while they owe. */
export function filterStudents(
  students: StudentView[],
  filter: StudentFilter,
): StudentView[] {
  if (filter.kind === 'archived') {
    return students.filter(student => student.archived);
  }
  return students
    .filter(student => !student.archived || getOwedMinor(student) > 0)
    .filter(
      ({enrollments}) =>
        filter.kind !== 'teacher' ||
        enrollments.some(({teacher_id}) => teacher_id === filter.teacherId),
    );
}

/** Covers the students whose balance the user may know. */
export function summarizeStudents(
  students: StudentView[],
  filter: StudentFilter = {kind: 'all'},
): StudentSummary {
  const counted = filterStudents(students, filter).filter(
    student => getSection(student) !== 'other',
  );
  return {
    owedMinor: sumOwedMinor(counted),
    owingCount: counted.filter(student => getOwedMinor(student) > 0).length,
    studentCount: counted.length,
  };
}

function isWaiting(student: StudentView): boolean {
  return getStudentStatus(student) === 'waiting';
}

function searchStudents(students: StudentView[], query: string) {
  return query.trim() === ''
    ? students
    : students.filter(student =>
        matchesWords(
          [
            student.name,
            ...listSubjects(student),
            ...listTeacherNames(student),
          ],
          query,
        ),
      );
}

/** Lists the largest debts first, then unapproved payments. Another teacher's student appears only in a search. */
export function buildListItems(
  students: StudentView[],
  query: string,
): StudentListItem[] {
  const matches = searchStudents(students, query)
    .filter(student => query.trim() !== '' || getSection(student) !== 'other')
    .sort(
      (left, right) =>
        getOwedMinor(right) - getOwedMinor(left) ||
        Number(isWaiting(right)) - Number(isWaiting(left)),
    );
  return SECTIONS.flatMap((section): StudentListItem[] => {
    const rows = matches
      .filter(student => getSection(student) === section)
      .map((student, index, {length}) => ({
        kind: 'student' as const,
        key: student.id,
        student,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return rows.length > 0 ? [{kind: 'heading', key: section}, ...rows] : [];
  });
}

export function listTeachers(
  students: Student[],
): {id: string; name: string}[] {
  const namesById = new Map(
    students.flatMap(({enrollments}) =>
      enrollments.map(
        ({teacher_id, teacher_name}) => [teacher_id, teacher_name] as const,
      ),
    ),
  );
  return [...namesById]
    .flatMap(([id, name]) => (id && name ? [{id, name}] : []))
    .sort((left, right) => left.name.localeCompare(right.name));
}

/** Lists the students that a form can add: probable siblings first, then by section. */
export function listCandidates(
  students: StudentView[],
  chosenIds: string[],
  query: string,
): StudentView[] {
  const getSurname = ({name}: Student) => name.split(' ').at(-1);
  const surnames = students
    .filter(({id}) => chosenIds.includes(id))
    .map(getSurname);
  const getRank = (student: StudentView) =>
    surnames.includes(getSurname(student))
      ? -1
      : SECTIONS.indexOf(getSection(student));
  return searchStudents(students, query)
    .filter(({id, archived}) => !archived && !chosenIds.includes(id))
    .sort((left, right) => getRank(left) - getRank(right));
}
