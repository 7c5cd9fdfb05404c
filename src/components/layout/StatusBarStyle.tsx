import {Platform, StatusBar} from 'react-native';
import {Screen, ScreenContainer} from 'react-native-screens';

const ACTIVITY_STATE_ON_TOP = 2;

/** Sets the colour of the status bar's text and icons for the enclosing screen. */
export function StatusBarStyle({content}: {content: 'light' | 'dark'}) {
  if (Platform.OS !== 'ios') {
    return <StatusBar barStyle={`${content}-content`} />;
  }
  // `StatusBar` calls a deprecated `UIApplication` method. This empty native screen is a view
  // controller, which iOS asks for its style.
  return (
    <ScreenContainer>
      <Screen activityState={ACTIVITY_STATE_ON_TOP} statusBarStyle={content} />
    </ScreenContainer>
  );
}
