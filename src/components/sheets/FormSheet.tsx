import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {Button} from '../common/Button';
import {FailureNotice} from '../feedback/Notice';
import {ButtonRow} from '../layout/ButtonRow';
import {BottomSheet} from './BottomSheet';
import {DiscardSheet} from './DiscardSheet';

export interface SheetSubmissionProps<Values> {
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onSubmit: (values: Values) => void;
}

/** `confirmLeaving` runs its action at once, or after the user has agreed to discard their input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean) {
  const [deferred, setDeferred] = useState<{leave: () => void} | null>(null);
  return {
    confirmLeaving: (leave: () => void) =>
      hasUnsavedInput ? setDeferred({leave}) : leave(),
    discardSheet: deferred && (
      <DiscardSheet
        onDiscard={deferred.leave}
        onKeepEditing={() => setDeferred(null)}
      />
    ),
  };
}

interface FormSheetProps {
  title: string;
  children: ReactNode;
  /** Without it, the sheet only informs. */
  action?: {label: string; onPress: () => void};
  cancelLabel?: string;
  /** Stays visible above the buttons. */
  notice?: ReactNode;
  hasUnsavedInput?: boolean;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onDismiss: () => void;
}

export function FormSheet({
  title,
  children,
  action,
  cancelLabel,
  notice,
  hasUnsavedInput = false,
  failure,
  isSubmitting,
  onDismiss,
}: FormSheetProps) {
  const {t} = useTranslation();
  const {confirmLeaving, discardSheet} =
    useDiscardConfirmation(hasUnsavedInput);

  function requestDismissal() {
    if (!isSubmitting) {
      confirmLeaving(onDismiss);
    }
  }

  return (
    <>
      <BottomSheet
        title={title}
        onDismiss={requestDismissal}
        footer={
          <>
            {notice}
            {action && <FailureNotice failure={failure} />}
            <ButtonRow>
              <Button
                label={
                  action
                    ? (cancelLabel ?? t('common.cancel'))
                    : t('common.close')
                }
                variant="outlined"
                isDisabled={isSubmitting}
                onPress={requestDismissal}
              />
              {action && <Button {...action} isLoading={isSubmitting} />}
            </ButtonRow>
          </>
        }>
        {children}
      </BottomSheet>
      {discardSheet}
    </>
  );
}
