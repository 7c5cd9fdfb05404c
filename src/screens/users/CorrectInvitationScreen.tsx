import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Introduction} from '../../components/common/Introduction';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {
  INVITEE_FIELDS_BY_FAILURE_CODE,
  InviteeFields,
  type InviteeValues,
} from '../../components/users/InviteeFields';

interface CorrectInvitationScreenProps extends FormRouteProps<InviteeValues> {
  initialValues: InviteeValues;
}

export function CorrectInvitationScreen({
  initialValues,
  ...formProps
}: CorrectInvitationScreenProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: initialValues});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('invitation.correct')}
      submitLabel={t('common.save')}
      fieldsByFailureCode={INVITEE_FIELDS_BY_FAILURE_CODE}>
      <Introduction
        icon="email-edit-outline"
        title={t('invitation.correctHeading')}
        message={t('invitation.correctMessage')}
      />
      <FormProvider {...form}>
        <InviteeFields />
      </FormProvider>
    </GuardedFormScreen>
  );
}
