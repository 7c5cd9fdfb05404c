import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {
  createBlankEnrollmentFields,
  toEnrollmentFields,
  toEnrollmentValues,
  type EnrollmentFields,
} from '../../domain/students/enrollmentFields';
import {getMonth} from '../../domain/students/months';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useFormCurrency} from '../../hooks/students/useFormCurrency';
import {useTeachers} from '../../hooks/students/useTeachers';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import {useToday} from '../../i18n/useToday';
import {EnrollmentFormScreen} from '../../screens/students/EnrollmentFormScreen';
import {
  useCreateEnrollmentMutation,
  useUpdateEnrollmentMutation,
} from '../../store/students/studentsApi';
import type {EnrollmentValues} from '../../types/api.generated';
import type {RosterRouteProps} from './RosterLoader';

export function EnrollmentFormContainer({
  route,
  roster,
}: RosterRouteProps<'EnrollmentForm'>) {
  const {studentId: id, enrollment} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const teachers = useTeachers(enrollment?.teacher_id);
  const {currencyUnit, format} = useFormCurrency(enrollment ?? roster.settings);
  const [createEnrollment] = useCreateEnrollmentMutation();
  const [updateEnrollment] = useUpdateEnrollmentMutation();
  const {saveChanges} = useRecordEdit<Partial<EnrollmentValues>>({
    ...enrollment,
    fee_minor: enrollment?.fee_minor ?? undefined,
  });

  async function saveEnrollment(
    fields: EnrollmentFields,
    submissionId: string,
  ) {
    const values = toEnrollmentValues(fields, format);
    if (enrollment) {
      await saveChanges(values, changes =>
        updateEnrollment({
          id,
          enrollment_id: enrollment.id,
          ...changes,
          submissionId,
        }).unwrap(),
      );
    } else {
      await createEnrollment({
        id,
        ...values,
        expected_currency: currencyUnit.currency,
        submissionId,
      }).unwrap();
    }
    showSuccessToast(t('enrollments.saved'));
  }

  const {formProps} = useFormRoute(saveEnrollment);
  return (
    <EnrollmentFormScreen
      {...formProps}
      isNew={!enrollment}
      initialFields={
        enrollment
          ? toEnrollmentFields(enrollment, format)
          : createBlankEnrollmentFields(getMonth(today))
      }
      currencyUnit={currencyUnit}
      teachers={teachers}
    />
  );
}
