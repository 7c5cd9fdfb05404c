// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/native/nativePlatform';

const platform = createNativePlatform();

function NativeApp() {
  return createElement(App, {platform});
}

AppRegistry.registerComponent(appName, () => NativeApp);
