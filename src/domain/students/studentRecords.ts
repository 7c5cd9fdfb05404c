import type {Allocation, Student} from '../../types/api.generated';
import {removeCaseAndAccents} from '../text';

/** Applies a changed student to the cached list, which is ordered by name. */
export function applyToStudents(
  students: Student[],
  student: Student,
): Student[] {
  const previous = students.find(({id}) => id === student.id);
  if (previous && previous.version > student.version) {
    return students;
  }
  if (previous?.name === student.name) {
    return students.map(other => (other === previous ? student : other));
  }
  const sortKey = removeCaseAndAccents(student.name);
  const updatedStudents = students.filter(other => other !== previous);
  const index = updatedStudents.findIndex(
    ({name}) => removeCaseAndAccents(name) > sortKey,
  );
  updatedStudents.splice(
    index === -1 ? updatedStudents.length : index,
    0,
    student,
  );
  return updatedStudents;
}

export function isAllocatedTo(
  {allocations}: {allocations: Allocation[]},
  studentId: string,
): boolean {
  return allocations.some(({student_id}) => student_id === studentId);
}

export function listSubjects({enrollments}: Student): string[] {
  return [...new Set(enrollments.flatMap(({subject}) => subject ?? []))];
}

export function listTeacherNames({enrollments}: Student): string[] {
  return [
    ...new Set(enrollments.flatMap(({teacher_name}) => teacher_name ?? [])),
  ];
}
