import {LegalContainer} from '../containers/auth/LegalContainer';
import {MainTabs} from './MainTabs';
import {settingsRoutes} from './settingsRoutes';
import {AppStack, useStackNavigatorProps} from './stacks';
import {transactionRoutes} from './transactionRoutes';

export function AppNavigator() {
  const navigatorProps = useStackNavigatorProps();
  return (
    <AppStack.Navigator {...navigatorProps}>
      <AppStack.Screen name="Tabs" component={MainTabs} />
      {transactionRoutes}
      {settingsRoutes}
      <AppStack.Screen name="Legal" component={LegalContainer} />
    </AppStack.Navigator>
  );
}
