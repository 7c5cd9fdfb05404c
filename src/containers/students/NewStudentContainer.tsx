import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {
  isEnrollmentBlank,
  toEnrollmentValues,
} from '../../domain/students/enrollmentFields';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useFormCurrency} from '../../hooks/students/useFormCurrency';
import {useTeachers} from '../../hooks/students/useTeachers';
import {
  NewStudentScreen,
  type NewStudentFields,
} from '../../screens/students/NewStudentScreen';
import {useCreateStudentMutation} from '../../store/students/studentsApi';
import type {RosterRouteProps} from './RosterLoader';

export function NewStudentContainer({roster}: RosterRouteProps<'NewStudent'>) {
  const {t} = useTranslation();
  const teachers = useTeachers();
  const {currencyUnit, format} = useFormCurrency(roster.settings);
  const [createStudent] = useCreateStudentMutation();

  async function saveStudent(fields: NewStudentFields, submissionId: string) {
    const {name} = await createStudent({
      name: fields.name,
      note: fields.note,
      enrollments: isEnrollmentBlank(fields)
        ? []
        : [toEnrollmentValues(fields, format)],
      expected_currency: currencyUnit.currency,
      submissionId,
    }).unwrap();
    showSuccessToast(t('studentForm.added', {name}));
  }

  const {formProps, submitRequest} = useFormRoute(saveStudent);
  return (
    <NewStudentScreen
      {...formProps}
      currencyUnit={currencyUnit}
      teachers={teachers}
      existingNames={roster.students.map(({name}) => name)}
      onSubmitAndStay={(fields, onSaved) =>
        submitRequest(submissionId =>
          saveStudent(fields, submissionId).then(onSaved),
        )
      }
    />
  );
}
