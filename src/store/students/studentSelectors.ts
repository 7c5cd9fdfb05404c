import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {findAmbiguities} from '../../domain/students/namesakes';
import {
  getCreditMinor,
  sumUnsentPayments,
  toStudentView,
} from '../../domain/students/studentView';
import type {RootState} from '../rootReducer';
import {selectUnsentChanges} from '../transactions/transactionSelectors';

const selectStudents = (state: RootState) => state.offlineCache.students;

export const selectStudentNames = createSelector(
  [selectStudents],
  (students = []) =>
    Object.fromEntries(students.map(({id, name}) => [id, name])),
);

const selectUnsentPayments = createSelector(
  [
    selectUnsentChanges,
    (state: RootState) => state.offlineCache.settings?.currency,
  ],
  sumUnsentPayments,
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** An unchanged student keeps their view, so that their row does not re-render. */
const getStudentView = weakMapMemoize(toStudentView);

export const selectStudentViews = createSelector(
  [selectStudents, selectUnsentPayments],
  (students, unsentPayments) => {
    const ambiguities = findAmbiguities(students ?? []);
    return students?.map(student =>
      getStudentView(
        student,
        unsentPayments[student.id] ?? 0,
        ambiguities.get(student.id),
      ),
    );
  },
);

export function selectCreditMinor(
  state: RootState,
  studentId: string | undefined,
): number | null {
  const student = selectStudentViews(state)?.find(({id}) => id === studentId);
  return student ? getCreditMinor(student) : null;
}
