import {useRef, useState} from 'react';
import {toApiFailure, type ApiFailure} from '../domain/failure';

/** Tracks the request behind a form or a confirmation, and ignores a second one while it runs. */
export function useSubmission() {
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  function submitRequest(sendRequest: () => Promise<unknown>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSubmitting(true);
    setFailure(null);
    sendRequest()
      .catch((error: unknown) => setFailure(toApiFailure(error)))
      .finally(() => {
        isRunning.current = false;
        setIsSubmitting(false);
      });
  }

  return {submitRequest, isSubmitting, failure};
}
