import type {ComponentProps} from 'react';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {showSuccessToast} from '../../components/feedback/toast';
import {useSubmission} from '../../hooks/useSubmission';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isLoading' | 'failure' | 'onConfirm'
> {
  sendRequest: (submissionId: string) => Promise<unknown>;
  successMessage?: string;
  successDetail?: string;
}

/** Sends a request on confirmation. It closes on success, and stays open to show a failure. */
export function ConfirmRequestSheet({
  sendRequest,
  successMessage,
  successDetail,
  onDismiss,
  ...sheetProps
}: ConfirmRequestSheetProps) {
  const {submitRequest, isSubmitting, failure} = useSubmission();

  async function sendAndDismiss(submissionId: string) {
    await sendRequest(submissionId);
    if (successMessage !== undefined) {
      showSuccessToast(successMessage, successDetail);
    }
    onDismiss();
  }

  function dismissUnlessSubmitting() {
    if (!isSubmitting) {
      onDismiss();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={isSubmitting}
      failure={failure}
      onConfirm={() => submitRequest(sendAndDismiss)}
      onDismiss={dismissUnlessSubmitting}
    />
  );
}
