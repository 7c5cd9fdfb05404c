import {createContext, useContext} from 'react';
import type {AppPlatform} from '../platform/platform';

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform must be called inside PlatformContext');
  }
  return platform;
}
