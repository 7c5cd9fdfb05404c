import {useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {type ApiFailure} from '../domain/failure';
import {useErrorReporter} from './useErrorReporter';

/** Tracks the request behind a form or a confirmation, and ignores a second one while it runs. */
export function useSubmission() {
  const reportError = useErrorReporter('submitRequest');
  const isRunning = useRef(false);
  const [submissionId, setSubmissionId] = useState(() => generateUuid());
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  /** `submissionId` stays the same until a request succeeds. */
  function submitRequest(
    sendRequest: (submissionId: string) => Promise<unknown>,
  ) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSubmitting(true);
    setFailure(null);
    sendRequest(submissionId)
      .then(() => setSubmissionId(generateUuid()))
      .catch((error: unknown) => setFailure(reportError(error)))
      .finally(() => {
        isRunning.current = false;
        setIsSubmitting(false);
      });
  }

  return {submitRequest, isSubmitting, failure};
}
