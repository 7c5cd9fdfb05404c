import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../rootReducer';

const selectStudents = (state: RootState) => state.offlineCache.students;

export const selectStudentNames = createSelector(
  [selectStudents],
  (students = []) =>
    Object.fromEntries(students.map(({id, name}) => [id, name])),
);
