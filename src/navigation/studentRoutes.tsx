import type {ComponentType} from 'react';
import {AdjustmentFormContainer} from '../containers/students/AdjustmentFormContainer';
import {EditStudentContainer} from '../containers/students/EditStudentContainer';
import {EnrollmentFormContainer} from '../containers/students/EnrollmentFormContainer';
import {FeeChangeContainer} from '../containers/students/FeeChangeContainer';
import {FeeFreeMonthsContainer} from '../containers/students/FeeFreeMonthsContainer';
import {NewStudentContainer} from '../containers/students/NewStudentContainer';
import {
  RosterLoader,
  type RosterRouteProps,
} from '../containers/students/RosterLoader';
import {StudentContainer} from '../containers/students/StudentContainer';
import {StudentsContainer} from '../containers/students/StudentsContainer';
import type {AdjustmentValues} from '../domain/students/adjustmentFields';
import type {FeeGroup} from '../domain/students/fees';
import type {Enrollment, Student} from '../types/api.generated';
import type {AppRouteProps} from './routes';
import {AppStack} from './stacks';

export type StudentRouteParams = {
  Students: undefined;
  Student: {studentId: string};
  NewStudent: undefined;
  EditStudent: Pick<Student, 'id' | 'name' | 'note'>;
  EnrollmentForm: {studentId: string; enrollment?: Enrollment};
  AdjustmentForm: {
    studentId: string;
    adjustment?: {id: string; values: AdjustmentValues};
  };
  /** `enrollmentId` and `studentName` limit the change to one enrollment. */
  FeeChange: {groups: FeeGroup[]; enrollmentId?: string; studentName?: string};
  FeeFreeMonths: undefined;
};

function renderRosterRoute<Name extends keyof StudentRouteParams>(
  name: Name,
  Container: ComponentType<RosterRouteProps<Name>>,
) {
  return (
    <AppStack.Screen name={name}>
      {(routeProps: AppRouteProps<Name>) => (
        <RosterLoader>
          {rosterProps => <Container {...routeProps} {...rosterProps} />}
        </RosterLoader>
      )}
    </AppStack.Screen>
  );
}

export const studentRoutes = (
  <>
    {renderRosterRoute('Students', StudentsContainer)}
    {renderRosterRoute('Student', StudentContainer)}
  </>
);

export const adminStudentRoutes = (
  <>
    {renderRosterRoute('NewStudent', NewStudentContainer)}
    <AppStack.Screen name="EditStudent" component={EditStudentContainer} />
    {renderRosterRoute('EnrollmentForm', EnrollmentFormContainer)}
    {renderRosterRoute('AdjustmentForm', AdjustmentFormContainer)}
    {renderRosterRoute('FeeChange', FeeChangeContainer)}
    {renderRosterRoute('FeeFreeMonths', FeeFreeMonthsContainer)}
  </>
);
