import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import type {User} from '../../types/api.generated';
import {getEmailFieldProps} from '../forms/credentialFields';
import {getNextKeyProps, getRequiredTextRules} from '../forms/fieldProps';
import {FormTextField} from '../forms/FormTextField';

export type InviteeValues = Pick<User, 'display_name' | 'email'>;

export const INVITEE_FIELDS_BY_FAILURE_CODE = {
  display_name_taken: 'display_name',
  display_name_unreadable: 'display_name',
  email_taken: 'email',
} as const;

/** The name and email inputs of the enclosing `FormProvider`. */
export function InviteeFields() {
  const {t} = useTranslation();
  const form = useFormContext<InviteeValues>();
  return (
    <>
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
    </>
  );
}
