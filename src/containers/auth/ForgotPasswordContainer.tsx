import {useSubmission} from '../../hooks/useSubmission';
import type {AuthRouteProps} from '../../navigation/routes';
import {ForgotPasswordScreen} from '../../screens/auth/ForgotPasswordScreen';
import {useRequestPasswordResetMutation} from '../../store/auth/authApi';

export function ForgotPasswordContainer({
  navigation,
  route,
}: AuthRouteProps<'ForgotPassword'>) {
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const {submitRequest, ...submission} = useSubmission();

  function openCodeForm(email: string) {
    navigation.navigate('SetPassword', {purpose: 'reset', email});
  }

  async function requestCode(email: string, submissionId: string) {
    await requestPasswordReset({email, submissionId}).unwrap();
    openCodeForm(email);
  }

  return (
    <ForgotPasswordScreen
      {...submission}
      initialEmail={route.params.email}
      onSubmit={email =>
        submitRequest(submissionId => requestCode(email, submissionId))
      }
      onEnterCode={openCodeForm}
      onBack={() => navigation.goBack()}
    />
  );
}
