import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {normalizeCode} from '../../domain/auth/credentials';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useErrorReporter} from '../../hooks/useErrorReporter';
import {useSubmission} from '../../hooks/useSubmission';
import type {AuthRouteProps} from '../../navigation/routes';
import {
  SetPasswordScreen,
  type SetPasswordValues,
} from '../../screens/auth/SetPasswordScreen';
import {useSetPasswordMutation} from '../../store/auth/authApi';
import {signInWithPassword} from '../../store/auth/authentication';

export function SetPasswordContainer({
  navigation,
  route,
}: AuthRouteProps<'SetPassword'>) {
  const {t} = useTranslation();
  const [setPassword] = useSetPasswordMutation();
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter('signInWithPassword');
  const {submitRequest, ...submission} = useSubmission();

  async function setPasswordAndSignIn(
    {email, code, password, rememberMe}: SetPasswordValues,
    submissionId: string,
  ) {
    await setPassword({
      email,
      code: normalizeCode(code),
      password,
      submissionId,
    }).unwrap();
    try {
      await dispatch(signInWithPassword({email, password, rememberMe}));
    } catch (error) {
      reportError(error);

      // The code is consumed, so submitting this form again would fail.
      showSuccessToast(
        t('auth.setPassword.passwordSaved'),
        t('auth.setPassword.signInManually'),
      );
      navigation.popTo('SignIn');
    }
  }

  return (
    <SetPasswordScreen
      {...submission}
      purpose={route.params.purpose}
      initialEmail={route.params.email}
      onSubmit={values =>
        submitRequest(submissionId =>
          setPasswordAndSignIn(values, submissionId),
        )
      }
      onBack={() => navigation.goBack()}
    />
  );
}
