import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  getCurrentPasswordFieldProps,
  getNewPasswordFieldProps,
} from '../../components/forms/credentialFields';
import {Introduction} from '../../components/common/Introduction';
import {FormTextField} from '../../components/forms/FormTextField';
import {
  getNextKeyProps,
  getSubmitKeyProps,
} from '../../components/forms/fieldProps';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import type {ChangePasswordRequest} from '../../types/api.generated';

export function ChangePasswordScreen(
  formProps: FormRouteProps<ChangePasswordRequest>,
) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {current_password: '', new_password: ''},
  });
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('changePassword.title')}
      submitLabel={t('changePassword.submit')}
      fieldsByFailureCode={{incorrect_password: 'current_password'}}>
      <Introduction
        icon="lock-reset"
        title={t('changePassword.heading')}
        message={t('changePassword.message')}
      />
      <FormTextField
        control={form.control}
        name="current_password"
        {...getCurrentPasswordFieldProps()}
        {...getNextKeyProps(form, 'new_password')}
        label={t('changePassword.currentPassword')}
      />
      <FormTextField
        control={form.control}
        name="new_password"
        {...getNewPasswordFieldProps()}
        {...getSubmitKeyProps(form, formProps.onSubmit)}
      />
    </GuardedFormScreen>
  );
}
