import {useIsFocused} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {TouchGuard} from '../components/common/TouchGuard';
import {usePlatform} from '../hooks/usePlatform';
import type {AppStackParams, AuthStackParams} from './routes';

export const AuthStack = createStackNavigator<AuthStackParams>();
export const AppStack = createStackNavigator<AppStackParams>();

/** Guards a screen again when the one above it closes. */
function FocusGuard({children}: {children: ReactNode}) {
  return (
    <TouchGuard resetKey={useIsFocused()} style={styles.screen}>
      {children}
    </TouchGuard>
  );
}

function renderScreenLayout({children}: {children: ReactNode}) {
  return <FocusGuard>{children}</FocusGuard>;
}

/** The props that both stacks share. Screens draw their own headers. */
export function useStackNavigatorProps() {
  const {detachInactiveScreens} = usePlatform();
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: styles.screen,
    ...(isMotionReduced && {animation: 'none'}),
  };
  return {
    detachInactiveScreens,
    screenOptions,
    screenLayout: renderScreenLayout,
  };
}

const styles = StyleSheet.create({screen: {flex: 1}});
