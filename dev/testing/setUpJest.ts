import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {Platform} from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import {version} from 'react-native/package.json';
import {recordError, takeLoggedErrors} from './loggedErrors';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: unknown}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

// With a cold transform cache, the first render compiles lazily required modules.
configure({asyncUtilTimeout: 15_000});

// Jest's preset reports version 1000, for which React Navigation calls a deprecated API.
const [major, minor] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, {major, minor});

console.error = recordError;
console.warn = recordError;

afterEach(async () => {
  // The automatic cleanup first yields to the event loop, where an animation can end outside `act`.
  await cleanupAsync();
  const messages = takeLoggedErrors();
  if (messages.length > 0) {
    throw new Error(`Unexpected logged errors:\n${messages.join('\n')}`);
  }
});
