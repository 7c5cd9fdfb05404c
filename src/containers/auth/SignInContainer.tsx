import {useState} from 'react';
import {useSession} from '../../hooks/auth/useSession';
import {useSessionActions} from '../../hooks/auth/useSessionActions';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';
import type {AuthRouteProps} from '../../navigation/routes';
import {SignInScreen, type SignInMethod} from '../../screens/auth/SignInScreen';
import {useBiometricUnlock} from './useBiometricUnlock';

export function SignInContainer({navigation}: AuthRouteProps<'SignIn'>) {
  const {passkeyClient} = usePlatform();
  const {status, user, endReason, biometryType} = useSession();
  const {signInWithPassword, signInWithPasskey} = useSessionActions();
  const unlockWithBiometrics = useBiometricUnlock();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const [method, setMethod] = useState<SignInMethod>('password');

  return (
    <SignInScreen
      initialEmail={user?.email ?? ''}
      endReason={endReason}
      failure={failure}
      pendingMethod={isSubmitting ? method : null}
      isPasskeySupported={passkeyClient.isSupported()}
      biometryType={status === 'signed_out' ? null : biometryType}
      onSubmit={values => {
        setMethod('password');
        submitRequest(() => signInWithPassword(values));
      }}
      onUsePasskey={rememberMe => {
        setMethod('passkey');
        submitRequest(() => signInWithPasskey({rememberMe}));
      }}
      onUnlock={() => void unlockWithBiometrics()}
      onForgotPassword={email => navigation.navigate('ForgotPassword', {email})}
      onAcceptInvitation={email =>
        navigation.navigate('SetPassword', {purpose: 'invitation', email})
      }
      onOpenLegalDocument={document => navigation.navigate('Legal', {document})}
    />
  );
}
