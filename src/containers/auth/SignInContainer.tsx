import {useState} from 'react';
import {FailureSheet} from '../../components/sheets/AlertSheet';
import {useSession} from '../../hooks/auth/useSession';
import {useAppDispatch} from '../../hooks/useAppStore';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';
import type {AuthRouteProps} from '../../navigation/routes';
import {SignInScreen, type SignInMethod} from '../../screens/auth/SignInScreen';
import {useBiometricUnlock} from '../../hooks/auth/useBiometricUnlock';
import {
  signInWithPasskey,
  signInWithPassword,
} from '../../store/auth/authentication';

export function SignInContainer({navigation}: AuthRouteProps<'SignIn'>) {
  const {passkeyClient} = usePlatform();
  const {status, user, endReason, biometryType} = useSession();
  const dispatch = useAppDispatch();
  const {unlockWithBiometrics, unlockFailure} = useBiometricUnlock();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const [method, setMethod] = useState<SignInMethod>('password');

  return (
    <>
      <SignInScreen
        initialEmail={user?.email ?? ''}
        endReason={endReason}
        failure={failure}
        pendingMethod={isSubmitting ? method : null}
        isPasskeySupported={passkeyClient.isSupported()}
        biometryType={status === 'signed_out' ? null : biometryType}
        onSubmit={values => {
          setMethod('password');
          submitRequest(() => dispatch(signInWithPassword(values)));
        }}
        onUsePasskey={rememberMe => {
          setMethod('passkey');
          submitRequest(() => dispatch(signInWithPasskey({rememberMe})));
        }}
        onUnlock={() => void unlockWithBiometrics()}
        onForgotPassword={email =>
          navigation.navigate('ForgotPassword', {email})
        }
        onAcceptInvitation={email =>
          navigation.navigate('SetPassword', {purpose: 'invitation', email})
        }
        onOpenLegalDocument={document =>
          navigation.navigate('Legal', {document})
        }
      />
      <FailureSheet failure={unlockFailure} />
    </>
  );
}
