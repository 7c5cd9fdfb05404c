import {ForgotPasswordContainer} from '../containers/auth/ForgotPasswordContainer';
import {LegalContainer} from '../containers/auth/LegalContainer';
import {SetPasswordContainer} from '../containers/auth/SetPasswordContainer';
import {SignInContainer} from '../containers/auth/SignInContainer';
import {UnlockContainer} from '../containers/auth/UnlockContainer';
import {AuthStack, useStackNavigatorProps} from './stacks';

export function AuthNavigator({isLocked}: {isLocked: boolean}) {
  const navigatorProps = useStackNavigatorProps();
  return (
    <AuthStack.Navigator {...navigatorProps}>
      {isLocked && (
        <AuthStack.Screen name="Unlock" component={UnlockContainer} />
      )}
      <AuthStack.Screen name="SignIn" component={SignInContainer} />
      <AuthStack.Screen
        name="ForgotPassword"
        component={ForgotPasswordContainer}
      />
      <AuthStack.Screen name="SetPassword" component={SetPasswordContainer} />
      <AuthStack.Screen name="Legal" component={LegalContainer} />
    </AuthStack.Navigator>
  );
}
