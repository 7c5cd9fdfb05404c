import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Introduction} from '../../components/common/Introduction';
import {getCurrentPasswordFieldProps} from '../../components/forms/credentialFields';
import {getSubmitKeyProps} from '../../components/forms/fieldProps';
import {FormTextField} from '../../components/forms/FormTextField';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import type {RegistrationChallengeRequest} from '../../types/api.generated';

export function AddPasskeyScreen(
  formProps: FormRouteProps<RegistrationChallengeRequest>,
) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {current_password: ''}});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('passkeys.add')}
      submitLabel={t('passkeys.addSubmit')}
      fieldsByFailureCode={{incorrect_password: 'current_password'}}>
      <Introduction
        icon="key-plus"
        title={t('passkeys.addHeading')}
        message={t('passkeys.addMessage')}
      />
      <FormTextField
        control={form.control}
        name="current_password"
        {...getCurrentPasswordFieldProps()}
        {...getSubmitKeyProps(form, formProps.onSubmit)}
        label={t('changePassword.currentPassword')}
      />
    </GuardedFormScreen>
  );
}
