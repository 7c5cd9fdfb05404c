import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {
  EnrollmentInputs,
  type EnrollmentChoices,
} from '../../components/students/EnrollmentInputs';
import {
  StudentInputs,
  type StudentFields,
} from '../../components/students/StudentInputs';
import {
  createBlankEnrollmentFields,
  type EnrollmentFields,
} from '../../domain/students/enrollmentFields';
import {getMonth} from '../../domain/students/months';
import {useToday} from '../../i18n/useToday';

export type NewStudentFields = StudentFields & EnrollmentFields;

interface NewStudentScreenProps
  extends FormRouteProps<NewStudentFields>, EnrollmentChoices {
  existingNames: string[];
  /** Saves without closing the screen. */
  onSubmitAndStay: (fields: NewStudentFields, onSaved: () => void) => void;
}

export function NewStudentScreen({
  currencyUnit,
  teachers,
  existingNames,
  onSubmitAndStay,
  ...formProps
}: NewStudentScreenProps) {
  const {t} = useTranslation();
  const today = useToday();
  const form = useForm<NewStudentFields>({
    defaultValues: {
      name: '',
      note: '',
      ...createBlankEnrollmentFields(getMonth(today)),
    },
  });

  /** Keeps the enrollment, which the next student usually shares. */
  function saveAndStartNext(fields: NewStudentFields) {
    onSubmitAndStay(fields, () => {
      form.setFocus('name');
      form.reset({...fields, name: '', note: ''}, {keepFieldsRef: true});
    });
  }

  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('studentForm.newTitle')}
      submitLabel={t('common.save')}
      secondaryAction={{
        label: t('studentForm.saveAndAdd'),
        onPress: () => void form.handleSubmit(saveAndStartNext)(),
      }}>
      <FormProvider {...form}>
        <StudentInputs
          existingNames={formProps.isSubmitting ? [] : existingNames}>
          <EnrollmentInputs
            currencyUnit={currencyUnit}
            teachers={teachers}
            isOptional
          />
        </StudentInputs>
      </FormProvider>
    </GuardedFormScreen>
  );
}
