import {parseInput} from '../http';
import {defineUserRoute} from '../route';
import {lookupSchema} from './schemas';

/** These return `state.students` as a test has set it. Nothing computes a balance. */
export const studentRoutes = [
  defineUserRoute('GET /students', ({state}) => state.students),
  defineUserRoute('GET /student-lookup', ({state, request}) => {
    const {ids} = parseInput(lookupSchema, request.query);
    return state.students.filter(({id}) => ids.includes(id));
  }),
];
