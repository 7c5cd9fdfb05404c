import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {
  StudentInputs,
  type StudentFields,
} from '../../components/students/StudentInputs';

interface EditStudentScreenProps extends FormRouteProps<StudentFields> {
  initialFields: StudentFields;
}

export function EditStudentScreen({
  initialFields,
  ...formProps
}: EditStudentScreenProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: initialFields});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('studentForm.editTitle')}
      submitLabel={t('common.save')}>
      <FormProvider {...form}>
        <StudentInputs />
      </FormProvider>
    </GuardedFormScreen>
  );
}
