import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {FormRouteProps} from '../../components/forms/GuardedFormScreen';
import {createLocalFailure} from '../../domain/failure';
import {useIsOnline} from '../useIsOnline';
import {useSubmission} from '../useSubmission';

/** Connects a pushed form to `saveValues`, and goes back once that resolves. */
export function useFormRoute<Values>(
  saveValues: (values: Values, submissionId: string) => Promise<void>,
) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const [isClosing, setIsClosing] = useState(false);
  const closeForm = () => setIsClosing(true);

  // An effect runs after the render that disables the form's discard guard.
  useEffect(() => {
    if (isClosing && isFocused) {
      navigation.goBack();
    }
  }, [isClosing, isFocused, navigation]);

  const formProps: FormRouteProps<Values> = {
    failure: isOnline ? failure : createLocalFailure('network_error'),
    isSubmitting: isSubmitting || isClosing,
    isClosing,
    onSubmit: values =>
      submitRequest(submissionId =>
        saveValues(values, submissionId).then(closeForm),
      ),
    onBack: () => navigation.goBack(),
  };
  return {formProps, closeForm, submitRequest};
}
