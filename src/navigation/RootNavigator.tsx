import {SyncContainer} from '../containers/outbox/SyncContainer';
import {useSession} from '../hooks/auth/useSession';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {SignedInNavigator} from './SignedInNavigator';
import {AuthNavigator} from './AuthNavigator';
import {NavigationLayer} from './NavigationLayer';

export function RootNavigator() {
  const {status, user} = useSession();
  if (status === 'starting') {
    return <LaunchScreen />;
  }

  // A relocked app stays mounted under the unlock screen, so the user returns to where they were.
  const isAppMounted = status === 'signed_in' || status === 'relocked';
  return (
    <>
      {isAppMounted && (
        <NavigationLayer key={user?.id} isCovered={status === 'relocked'}>
          <SyncContainer>
            <SignedInNavigator />
          </SyncContainer>
        </NavigationLayer>
      )}
      {status !== 'signed_in' && (
        <NavigationLayer>
          <AuthNavigator isLocked={status !== 'signed_out'} />
        </NavigationLayer>
      )}
    </>
  );
}
