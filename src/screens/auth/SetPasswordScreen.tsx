import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  getCodeFieldProps,
  getEmailFieldProps,
  getNewPasswordFieldProps,
} from '../../components/forms/credentialFields';
import {RememberMeSwitch} from '../../components/auth/RememberMeSwitch';
import {Introduction} from '../../components/common/Introduction';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormScreen} from '../../components/forms/FormScreen';
import {FormTextField} from '../../components/forms/FormTextField';
import {getNextKeyProps} from '../../components/forms/fieldProps';
import type {ApiFailure} from '../../domain/failure';
import type {SignInValues} from './SignInScreen';

export interface SetPasswordValues extends SignInValues {
  code: string;
}

interface SetPasswordScreenProps {
  purpose: 'invitation' | 'reset';
  initialEmail: string;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onSubmit: (values: SetPasswordValues) => void;
  onBack: () => void;
}

export function SetPasswordScreen({
  purpose,
  initialEmail,
  onSubmit,
  ...screenProps
}: SetPasswordScreenProps) {
  const {t} = useTranslation();
  const form = useForm<SetPasswordValues>({
    defaultValues: {
      email: initialEmail,
      code: '',
      password: '',
      rememberMe: true,
    },
  });
  const {control, handleSubmit, formState} = form;
  const submitForm = () => void handleSubmit(onSubmit)();

  return (
    <FormScreen
      title={t(`auth.setPassword.${purpose}.title`)}
      submitLabel={t('auth.setPassword.submit')}
      onSubmit={submitForm}
      {...screenProps}>
      <Introduction
        icon="email-open-outline"
        title={t(`auth.setPassword.${purpose}.heading`)}
        message={t(`auth.setPassword.${purpose}.message`)}
      />
      <FormTextField
        control={control}
        name="email"
        {...getEmailFieldProps()}
        {...getNextKeyProps(form, 'code')}
      />
      <FormTextField
        control={control}
        name="code"
        {...getCodeFieldProps()}
        {...getNextKeyProps(form, 'password')}
      />
      <FormTextField
        control={control}
        name="password"
        {...getNewPasswordFieldProps()}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <RememberMeSwitch control={control} name="rememberMe" />
      <DiscardGuard
        hasUnsavedInput={formState.isDirty && !screenProps.isSubmitting}
      />
    </FormScreen>
  );
}
