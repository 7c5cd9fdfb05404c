import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DashboardContainer} from '../containers/dashboard/DashboardContainer';
import {SettingsContainer} from '../containers/settings/SettingsContainer';
import {usePlatform} from '../hooks/usePlatform';
import type {TabParams} from './routes';
import {useTabScreenOptions} from './useTabScreenOptions';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  const {detachInactiveScreens} = usePlatform();
  const screenOptions = useTabScreenOptions();
  return (
    <Tabs.Navigator
      backBehavior="history"
      detachInactiveScreens={detachInactiveScreens}
      screenOptions={screenOptions}>
      <Tabs.Screen name="Dashboard" component={DashboardContainer} />
      <Tabs.Screen name="Settings" component={SettingsContainer} />
    </Tabs.Navigator>
  );
}
