import type {Dispatch} from '@reduxjs/toolkit';
import {addClientId} from '../../services/apiRequest';
import type {Creation, Submission} from '../../services/apiRequest';
import type {
  CreateAdjustmentRequest,
  CreateEnrollmentRequest,
  CreateStudentRequest,
  FeeChangeRequest,
  FeeChangeResult,
  Statement,
  Student,
  UpdateAdjustmentRequest,
  UpdateEnrollmentRequest,
  UpdateStudentRequest,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import {invalidateTopics, recordsReceived} from '../cache/cacheActions';

type StudentPath = {id: string};
type EnrollmentPath = StudentPath & {enrollment_id: string};
type AdjustmentPath = StudentPath & {adjustment_id: string};

async function cacheWrittenStudent(
  _argument: unknown,
  lifecycle: {dispatch: Dispatch; queryFulfilled: Promise<{data: Student}>},
) {
  // The caller reports a failure.
  const result = await lifecycle.queryFulfilled.catch(() => null);
  if (result) {
    lifecycle.dispatch(
      recordsReceived({topic: 'students', records: [result.data]}),
    );
  }
}

export const studentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listStudents: build.query<Student[], void>({
      query: () => ({method: 'get', url: '/students'}),
      providesTags: ['students', 'settings', 'users'],
    }),
    getStatement: build.query<Statement, string>({
      query: id => ({
        method: 'get',
        url: '/students/{id}/statement',
        pathParams: {id},
      }),
      providesTags: ['students', 'settings'],
    }),
    createStudent: build.mutation<Student, Creation<CreateStudentRequest>>({
      query: input => ({
        method: 'post',
        url: '/students',
        data: addClientId(input),
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    updateStudent: build.mutation<
      Student,
      Submission<UpdateStudentRequest & StudentPath>
    >({
      query: ({id, submissionId, ...data}) => ({
        method: 'patch',
        url: '/students/{id}',
        pathParams: {id},
        data,
        submissionId,
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    createEnrollment: build.mutation<
      Student,
      Creation<CreateEnrollmentRequest & StudentPath>
    >({
      query: ({id, ...input}) => ({
        method: 'post',
        url: '/students/{id}/enrollments',
        pathParams: {id},
        data: addClientId(input),
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    updateEnrollment: build.mutation<
      Student,
      Submission<UpdateEnrollmentRequest & EnrollmentPath>
    >({
      query: ({id, enrollment_id, submissionId, ...data}) => ({
        method: 'patch',
        url: '/students/{id}/enrollments/{enrollment_id}',
        pathParams: {id, enrollment_id},
        data,
        submissionId,
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    deleteEnrollment: build.mutation<Student, EnrollmentPath>({
      query: pathParams => ({
        method: 'delete',
        url: '/students/{id}/enrollments/{enrollment_id}',
        pathParams,
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    createAdjustment: build.mutation<
      Student,
      Creation<CreateAdjustmentRequest & StudentPath>
    >({
      query: ({id, ...input}) => ({
        method: 'post',
        url: '/students/{id}/adjustments',
        pathParams: {id},
        data: addClientId(input),
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    updateAdjustment: build.mutation<
      Student,
      Submission<UpdateAdjustmentRequest & AdjustmentPath>
    >({
      query: ({id, adjustment_id, submissionId, ...data}) => ({
        method: 'patch',
        url: '/students/{id}/adjustments/{adjustment_id}',
        pathParams: {id, adjustment_id},
        data,
        submissionId,
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    deleteAdjustment: build.mutation<Student, AdjustmentPath>({
      query: pathParams => ({
        method: 'delete',
        url: '/students/{id}/adjustments/{adjustment_id}',
        pathParams,
      }),
      onQueryStarted: cacheWrittenStudent,
    }),
    changeFee: build.mutation<FeeChangeResult, Creation<FeeChangeRequest>>({
      query: input => ({
        method: 'post',
        url: '/fee-changes',
        data: addClientId(input),
      }),
      onQueryStarted: invalidateTopics('students'),
    }),
  }),
});

export const {
  useGetStatementQuery,
  useCreateStudentMutation,
  useUpdateStudentMutation,
  useCreateEnrollmentMutation,
  useUpdateEnrollmentMutation,
  useDeleteEnrollmentMutation,
  useCreateAdjustmentMutation,
  useUpdateAdjustmentMutation,
  useDeleteAdjustmentMutation,
  useChangeFeeMutation,
} = studentsApi;
