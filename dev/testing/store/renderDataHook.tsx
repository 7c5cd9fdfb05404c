import {act, renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {PlatformContext} from '../../../src/hooks/usePlatform';
import {waitUntilIdle} from './TestPhone';
import type {TestPhone} from './TestPhone';

/** Renders `useHook` on the phone's store, and waits for the requests that it starts. */
export async function renderDataHook<Result>(
  phone: TestPhone,
  useHook: () => Result,
) {
  const {result} = renderHook(useHook, {
    wrapper: ({children}: PropsWithChildren) => (
      <Provider store={phone.store}>
        <PlatformContext value={phone.platform}>{children}</PlatformContext>
      </Provider>
    ),
  });
  await act(waitUntilIdle);
  return result;
}
