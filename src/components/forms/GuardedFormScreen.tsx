import {useEffect, type ReactNode} from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ApiFailure, FailureCode} from '../../domain/failure';
import {DiscardGuard} from './DiscardGuard';
import {FormScreen} from './FormScreen';

/** The props that a container passes to a form's screen. */
export interface FormRouteProps<Values> {
  failure: ApiFailure | null;
  isSubmitting: boolean;
  /** Whether the request succeeded, which disables the discard confirmation. */
  isClosing: boolean;
  onSubmit: (values: Values) => void;
  onBack: () => void;
}

interface GuardedFormScreenProps<
  Values extends FieldValues,
> extends FormRouteProps<Values> {
  form: UseFormReturn<Values>;
  title: string;
  submitLabel: string;
  secondaryAction?: {label: string; onPress: () => void};
  /** The failures that appear beside a field instead of above the submit button. */
  fieldsByFailureCode?: Partial<Record<FailureCode, FieldPath<Values>>>;
  /** Whether there are unsaved changes that `form` does not hold. */
  hasExternalChanges?: boolean;
  children: ReactNode;
}

/** A `FormScreen` that validates `form` on submit and confirms before discarding its changes. */
export function GuardedFormScreen<Values extends FieldValues>({
  form: {control, handleSubmit, setError},
  fieldsByFailureCode,
  hasExternalChanges = false,
  failure,
  isClosing,
  children,
  onSubmit,
  ...screenProps
}: GuardedFormScreenProps<Values>) {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control});
  const failedField = failure && fieldsByFailureCode?.[failure.code];

  useEffect(() => {
    if (failure && failedField) {
      const message = t(`failures.${failure.code}`);
      setError(failedField, {message}, {shouldFocus: true});
    }
  }, [failure, failedField, setError, t]);

  return (
    <FormScreen
      {...screenProps}
      failure={failedField ? null : failure}
      onSubmit={() => void handleSubmit(onSubmit)()}>
      {children}
      <DiscardGuard
        hasUnsavedInput={(isDirty || hasExternalChanges) && !isClosing}
      />
    </FormScreen>
  );
}
