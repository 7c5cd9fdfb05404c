import {Controller, FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Introduction} from '../../components/common/Introduction';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {LabeledField} from '../../components/forms/LabeledField';
import {
  INVITEE_FIELDS_BY_FAILURE_CODE,
  InviteeFields,
} from '../../components/users/InviteeFields';
import {RolePicker} from '../../components/users/RolePicker';
import type {InviteUserRequest} from '../../types/api.generated';

export function InviteUserScreen(formProps: FormRouteProps<InviteUserRequest>) {
  const {t} = useTranslation();
  const form = useForm<InviteUserRequest>({
    defaultValues: {display_name: '', email: '', role: 'staff'},
  });
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('invitation.open')}
      submitLabel={t('invitation.send')}
      fieldsByFailureCode={INVITEE_FIELDS_BY_FAILURE_CODE}>
      <Introduction
        icon="email-fast-outline"
        title={t('invitation.heading')}
        message={t('invitation.message')}
      />
      <FormProvider {...form}>
        <InviteeFields />
      </FormProvider>
      <LabeledField label={t('profile.role')}>
        <Controller
          control={form.control}
          name="role"
          render={({field}) => (
            <RolePicker selectedRole={field.value} onSelect={field.onChange} />
          )}
        />
      </LabeledField>
    </GuardedFormScreen>
  );
}
