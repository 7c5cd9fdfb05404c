import {BackHandler, Platform} from 'react-native';

/** Makes Android's back button call `onBack`. Returns an effect's clean-up function. */
export function interceptBackButton(onBack: () => void) {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
