import {useAppSelector} from './useAppStore';

/** True until a connectivity check fails, so that no offline state appears during launch. */
export function useIsOnline(): boolean {
  return useAppSelector(state => state.device.isOnline !== false);
}
