// Props for `FormTextField`: each credential's keyboard, autofill hints and rules.
import {t} from 'i18next';
import {
  countCharacters,
  isPlausibleEmail,
  isWellFormedCode,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/auth/credentials';

function validateEmail(email: string) {
  if (email.trim() === '') {
    return t('auth.validation.emailRequired');
  }
  return isPlausibleEmail(email) || t('auth.validation.emailInvalid');
}

function validateNewPassword(password: string) {
  const length = countCharacters(password);
  if (length < MIN_PASSWORD_LENGTH) {
    return t('auth.validation.passwordTooShort', {
      minimum: MIN_PASSWORD_LENGTH,
    });
  }
  return (
    length <= MAX_PASSWORD_LENGTH ||
    t('auth.validation.passwordTooLong', {maximum: MAX_PASSWORD_LENGTH})
  );
}

function validateCode(code: string) {
  return isWellFormedCode(code) || t('auth.validation.codeInvalid');
}

export function getEmailFieldProps() {
  return {
    label: t('auth.email'),
    placeholder: t('auth.emailPlaceholder'),
    icon: 'email-outline',
    inputMode: 'email',
    autoComplete: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
    rules: {validate: validateEmail},
  } as const;
}

export function getCurrentPasswordFieldProps() {
  return {
    label: t('auth.password'),
    icon: 'lock-outline',
    isPassword: true,
    autoComplete: 'current-password',
    rules: {required: t('auth.validation.passwordRequired')},
  } as const;
}

export function getNewPasswordFieldProps() {
  return {
    label: t('auth.setPassword.newPassword'),
    hint: t('auth.setPassword.passwordHint', {minimum: MIN_PASSWORD_LENGTH}),
    icon: 'lock-outline',
    isPassword: true,
    autoComplete: 'new-password',
    passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
    rules: {validate: validateNewPassword},
  } as const;
}

export function getCodeFieldProps() {
  return {
    label: t('auth.setPassword.code'),
    placeholder: t('auth.setPassword.codePlaceholder'),
    icon: 'dialpad',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    rules: {validate: validateCode},
  } as const;
}
