import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {ApprovalsContainer} from '../containers/approvals/ApprovalsContainer';
import {DashboardContainer} from '../containers/dashboard/DashboardContainer';
import {ReportsContainer} from '../containers/reports/ReportsContainer';
import {SettingsContainer} from '../containers/settings/SettingsContainer';
import {TransactionListContainer} from '../containers/transactionList/TransactionListContainer';
import {useCurrentUser} from '../hooks/auth/useCurrentUser';
import {useOfflineQuery} from '../hooks/useOfflineQuery';
import {usePlatform} from '../hooks/usePlatform';
import type {TabParams} from './routes';
import {useFormRestoration} from './useFormRestoration';
import {useTabScreenOptions} from './useTabScreenOptions';

const Tabs = createBottomTabNavigator<TabParams>();

const MAX_BADGE_COUNT = 99;

function useBadgeOptions(
  tab: keyof TabParams,
  count: number,
): BottomTabNavigationOptions {
  const {t} = useTranslation();
  if (count === 0) {
    return {};
  }
  return {
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarAccessibilityLabel: t('tabs.labelWithCount', {
      label: t(`tabs.${tab}`),
      count,
    }),
  };
}

export function MainTabs() {
  const {role, open_deletion_count: deletionCount} = useCurrentUser();
  const pendingCount = useOfflineQuery('dashboard').data?.pending_count ?? 0;
  const approvalsOptions = useBadgeOptions('Approvals', pendingCount);
  const settingsOptions = useBadgeOptions('Settings', deletionCount);
  const {detachInactiveScreens} = usePlatform();
  const screenOptions = useTabScreenOptions();
  useFormRestoration();
  return (
    <Tabs.Navigator
      backBehavior="history"
      detachInactiveScreens={detachInactiveScreens}
      screenOptions={screenOptions}>
      <Tabs.Screen name="Dashboard" component={DashboardContainer} />
      <Tabs.Screen name="Transactions" component={TransactionListContainer} />
      {role === 'admin' && (
        <Tabs.Screen
          name="Approvals"
          component={ApprovalsContainer}
          options={approvalsOptions}
        />
      )}
      <Tabs.Screen name="Reports" component={ReportsContainer} />
      <Tabs.Screen
        name="Settings"
        component={SettingsContainer}
        options={settingsOptions}
      />
    </Tabs.Navigator>
  );
}
