import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import type {StudentFields} from '../../components/students/StudentInputs';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import type {AppRouteProps} from '../../navigation/routes';
import {EditStudentScreen} from '../../screens/students/EditStudentScreen';
import {useUpdateStudentMutation} from '../../store/students/studentsApi';

export function EditStudentContainer({route}: AppRouteProps<'EditStudent'>) {
  const {id, name, note} = route.params;
  const {t} = useTranslation();
  const [updateStudent] = useUpdateStudentMutation();
  const {saveChanges} = useRecordEdit({name, note});

  async function saveStudent(fields: StudentFields, submissionId: string) {
    const values = {name: fields.name, note: fields.note.trim() || null};
    await saveChanges(values, changes =>
      updateStudent({id, ...changes, submissionId}).unwrap(),
    );
    showSuccessToast(t('studentForm.saved'));
  }

  const {formProps} = useFormRoute(saveStudent);
  return (
    <EditStudentScreen
      {...formProps}
      initialFields={{name, note: note ?? ''}}
    />
  );
}
