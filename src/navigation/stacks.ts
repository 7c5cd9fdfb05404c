import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import {usePlatform} from '../hooks/usePlatform';
import type {AppStackParams, AuthStackParams} from './routes';

export const AuthStack = createStackNavigator<AuthStackParams>();
export const AppStack = createStackNavigator<AppStackParams>();

/** The props that both stacks share. Screens draw their own headers. */
export function useStackNavigatorProps() {
  const {detachInactiveScreens} = usePlatform();
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: {flex: 1},
    ...(isMotionReduced && {animation: 'none'}),
  };
  return {detachInactiveScreens, screenOptions};
}
