import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getEmailFieldProps} from '../../components/forms/credentialFields';
import {Introduction} from '../../components/common/Introduction';
import {TextLink} from '../../components/common/TextLink';
import {FormTextField} from '../../components/forms/FormTextField';
import {FormScreen} from '../../components/forms/FormScreen';
import type {ApiFailure} from '../../domain/failure';

interface ForgotPasswordScreenProps {
  initialEmail: string;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onSubmit: (email: string) => void;
  onEnterCode: (email: string) => void;
  onBack: () => void;
}

export function ForgotPasswordScreen({
  initialEmail,
  onSubmit,
  onEnterCode,
  ...screenProps
}: ForgotPasswordScreenProps) {
  const {t} = useTranslation();
  const {control, handleSubmit, getValues} = useForm({
    defaultValues: {email: initialEmail},
  });
  const submitForm = () => void handleSubmit(({email}) => onSubmit(email))();

  return (
    <FormScreen
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.sendCode')}
      onSubmit={submitForm}
      {...screenProps}>
      <Introduction
        icon="lock-reset"
        title={t('auth.reset.heading')}
        message={t('auth.reset.message')}
      />
      <FormTextField
        control={control}
        name="email"
        {...getEmailFieldProps()}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <TextLink
        label={t('auth.reset.haveCode')}
        onPress={() => onEnterCode(getValues('email'))}
      />
    </FormScreen>
  );
}
