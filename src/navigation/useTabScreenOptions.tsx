import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/common/AppText';
import {Icon, type IconName} from '../components/common/Icon';
import {useAppTheme} from '../styles/theme';
import {fontFamilies} from '../styles/typography';
import {useIsCompactLayout} from '../styles/useIsCompactLayout';
import type {TabParams} from './routes';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Dashboard: 'home-outline',
  Transactions: 'swap-vertical',
  Approvals: 'checkbox-marked-circle-outline',
  Reports: 'chart-box-outline',
  Settings: 'cog-outline',
};

export function useTabScreenOptions() {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();

  return ({
    route,
  }: {
    route: {name: keyof TabParams};
  }): BottomTabNavigationOptions => ({
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarAccessibilityLabel: t(`tabs.${route.name}`),
    tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2},
    tabBarBadgeStyle: [
      styles.badge,
      {backgroundColor: colors.dangerFill, color: colors.onFill},
    ],
    tabBarIcon: ({color}) => (
      <Icon name={TAB_ICONS[route.name]} color={color} size={24} />
    ),
    tabBarLabel: ({color}) => (
      // Five labels share the width, so they keep their size as the system's tab bars do.
      <AppText
        variant="tab"
        allowFontScaling={false}
        numberOfLines={1}
        isCentered
        style={[styles.label, isCompact && styles.compactLabel, {color}]}>
        {t(`tabs.${route.name}`)}
      </AppText>
    ),
  });
}

const styles = StyleSheet.create({
  badge: {end: -8, fontFamily: fontFamilies.semiBold, fontSize: 11},
  label: {minWidth: 72},
  compactLabel: {minWidth: 64, fontSize: 10},
});
