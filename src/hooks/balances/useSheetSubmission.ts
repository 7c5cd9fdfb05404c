import type {SheetSubmissionProps} from '../../components/sheets/FormSheet';
import {createLocalFailure} from '../../domain/failure';
import {useIsOnline} from '../useIsOnline';
import {useSubmission} from '../useSubmission';

/** Connects a sheet to `saveValues`. `clientId` stays the same until a request succeeds. */
export function useSheetSubmission<Values>(
  saveValues: (values: Values, clientId: string) => Promise<void>,
): SheetSubmissionProps<Values> {
  const isOnline = useIsOnline();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  return {
    failure: isOnline ? failure : createLocalFailure('network_error'),
    isSubmitting,
    onSubmit: values => submitRequest(clientId => saveValues(values, clientId)),
  };
}
