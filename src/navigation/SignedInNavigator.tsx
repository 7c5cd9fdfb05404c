import {LegalContainer} from '../containers/auth/LegalContainer';
import {useOfflineQuery} from '../hooks/useOfflineQuery';
import {useRoleChangeToast} from '../hooks/users/useRoleChangeToast';
import {useCurrentUser} from '../hooks/auth/useCurrentUser';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {renderBalanceRoutes} from './balanceRoutes';
import {importRoutes} from './importRoutes';
import {MainTabs} from './MainTabs';
import {accountRoutes, adminRoutes, renderSetupRoutes} from './settingsRoutes';
import {AppStack, useStackNavigatorProps} from './stacks';
import {adminStudentRoutes, studentRoutes} from './studentRoutes';
import {adminTransactionRoutes, transactionRoutes} from './transactionRoutes';

/** React Navigation closes a screen whose route is removed, so a role change applies at once. */
export function SignedInNavigator() {
  const navigatorProps = useStackNavigatorProps();
  const {role} = useCurrentUser();
  const {data: settings, isLoading: areSettingsLoading} =
    useOfflineQuery('settings');
  const isAdmin = role === 'admin';
  useRoleChangeToast(role);

  // The settings decide an admin's first screen. They are cached after the first response.
  if (isAdmin && areSettingsLoading) {
    return <LaunchScreen />;
  }
  return (
    <AppStack.Navigator {...navigatorProps}>
      {isAdmin && settings?.setup_completed === false ? (
        renderSetupRoutes(settings)
      ) : (
        <>
          <AppStack.Screen name="Tabs" component={MainTabs} />
          {transactionRoutes}
          {renderBalanceRoutes(role)}
          {studentRoutes}
          {isAdmin && adminStudentRoutes}
          {accountRoutes}
          {isAdmin && adminRoutes}
          {isAdmin && importRoutes}
          {isAdmin && adminTransactionRoutes}
          <AppStack.Screen name="Legal" component={LegalContainer} />
        </>
      )}
    </AppStack.Navigator>
  );
}
