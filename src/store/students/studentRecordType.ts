import {applyToStudents} from '../../domain/students/studentRecords';
import type {Statement, Student} from '../../types/api.generated';
import type {QueryPatcher, RecordType} from '../cache/recordType';

const listStudents: QueryPatcher<Student, Student[]> = {
  applyRecord: applyToStudents,
};

const getStatement: QueryPatcher<Student, Statement, string> = {
  needsRefetch: (_statement, student, {argument}) => student.id === argument,
};

export const studentRecordType: RecordType = {
  buildLookupRequest: ids => ({
    method: 'get',
    url: '/student-lookup',
    params: {ids: ids.join(',')},
  }),
  patchers: {listStudents, getStatement},
};
