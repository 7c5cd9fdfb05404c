import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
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

console.error = recordError;
console.warn = recordError;

afterEach(() => {
  const messages = takeLoggedErrors();
  if (messages.length > 0) {
    throw new Error(`Unexpected logged errors:\n${messages.join('\n')}`);
  }
});
