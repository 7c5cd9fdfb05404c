import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: unknown}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

// With a cold transform cache, the first render compiles lazily required modules.
configure({asyncUtilTimeout: 15_000});
