import {createContext, useContext} from 'react';
import type {Allocation} from '../../types/api.generated';

/** By student id. */
export const StudentNamesContext = createContext<
  Partial<Record<string, string>>
>({});

/** Returns the names of the students in `allocations`, or null if there are none. */
export function useStudentNames(allocations: Allocation[] = []): string | null {
  const names = useContext(StudentNamesContext);
  return (
    allocations.flatMap(({student_id}) => names[student_id] ?? []).join(', ') ||
    null
  );
}

/** Returns a transaction's description, or else its students. */
export function useTransactionSubject(transaction: {
  description: string | null;
  allocations?: Allocation[];
}): string | null {
  const studentNames = useStudentNames(transaction.allocations);
  return transaction.description ?? studentNames;
}
