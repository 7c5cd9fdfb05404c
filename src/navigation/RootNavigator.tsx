import {DeletedAccountContainer} from '../containers/auth/DeletedAccountContainer';
import {BiometricsUnavailableContainer} from '../containers/auth/BiometricsUnavailableContainer';
import {SyncContainer} from '../containers/outbox/SyncContainer';
import {KeepAccountPrompt} from '../containers/settings/accountSheets';
import {useSession} from '../hooks/auth/useSession';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {SignedInNavigator} from './SignedInNavigator';
import {AuthNavigator} from './AuthNavigator';
import {NavigationLayer} from './NavigationLayer';

export function RootNavigator() {
  const {status, user, deletedAccount} = useSession();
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
          <KeepAccountPrompt />
          <BiometricsUnavailableContainer />
        </NavigationLayer>
      )}
      {status !== 'signed_in' && (
        <NavigationLayer>
          {deletedAccount ? (
            <DeletedAccountContainer account={deletedAccount} />
          ) : (
            <AuthNavigator isLocked={status !== 'signed_out'} />
          )}
        </NavigationLayer>
      )}
    </>
  );
}
