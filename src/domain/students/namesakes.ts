import type {Student} from '../../types/api.generated';
import {listSubjects, listTeacherNames} from './studentRecords';

/** What a student shares with another: the name, or also the subjects and the teachers. */
export type Ambiguity = 'name' | 'name_and_enrollments';

function listDuplicates(
  students: Student[],
  getKey: (student: Student) => string,
): Student[] {
  const counts = new Map<string, number>();
  for (const key of students.map(getKey)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return students.filter(student => counts.get(getKey(student)) !== 1);
}

/** Maps the id of each student who has a namesake to what the two share. */
export function findAmbiguities(students: Student[]): Map<string, Ambiguity> {
  const getName = ({name}: Student) => name.toLowerCase();
  const namesakes = listDuplicates(students, getName);
  const identical = listDuplicates(namesakes, student =>
    JSON.stringify([
      getName(student),
      listSubjects(student),
      listTeacherNames(student),
    ]),
  );
  return new Map<string, Ambiguity>([
    ...namesakes.map(({id}) => [id, 'name'] as const),
    ...identical.map(({id}) => [id, 'name_and_enrollments'] as const),
  ]);
}
