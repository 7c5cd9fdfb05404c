import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getEmailFieldProps} from '../../components/forms/credentialFields';
import {Introduction} from '../../components/common/Introduction';
import {FormTextField} from '../../components/forms/FormTextField';
import {
  getNextKeyProps,
  getRequiredTextRules,
} from '../../components/forms/fieldProps';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {LabeledField} from '../../components/forms/LabeledField';
import {RolePicker} from '../../components/users/RolePicker';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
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
      fieldsByFailureCode={{email_taken: 'email'}}>
      <Introduction
        icon="email-fast-outline"
        title={t('invitation.heading')}
        message={t('invitation.message')}
      />
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('profile.name')}
        placeholder={t('invitation.namePlaceholder')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        rules={getRequiredTextRules(
          t('invitation.nameRequired'),
          MAX_TEXT_LENGTHS.displayName,
        )}
        {...getNextKeyProps(form, 'email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        {...getEmailFieldProps()}
        placeholder={t('invitation.emailPlaceholder')}
        // Autofill would offer the admin's own login.
        autoComplete="off"
        enterKeyHint="done"
      />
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
