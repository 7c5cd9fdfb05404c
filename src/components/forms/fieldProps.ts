// Props for `FormTextField`.
import {t} from 'i18next';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {countCharacters} from '../../domain/auth/credentials';

export function getOptionalTextRules(maximum: number) {
  return {
    validate: (text: string) =>
      countCharacters(text.trim()) <= maximum ||
      t('settings.tooLong', {maximum}),
  };
}

/** The server trims text, so whitespace alone counts as empty. */
export function getRequiredTextRules(emptyMessage: string, maximum: number) {
  function validateText(text: string) {
    return text.trim() === ''
      ? emptyMessage
      : getOptionalTextRules(maximum).validate(text);
  }
  return {validate: validateText};
}

/** The return key moves the focus to `nextField`. */
export function getNextKeyProps<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  nextField: FieldPath<Values>,
) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  } as const;
}

/** The return key submits the form. */
export function getSubmitKeyProps<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => void,
) {
  return {
    enterKeyHint: 'done',
    onSubmitEditing: () => void form.handleSubmit(onSubmit)(),
  } as const;
}
