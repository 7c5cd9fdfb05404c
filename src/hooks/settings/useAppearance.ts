import type {Appearance} from '../../domain/settings/preferences';
import {setAppearance} from '../../store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../useAppStore';

export function useAppearance() {
  const dispatch = useAppDispatch();
  return {
    appearance: useAppSelector(state => state.device.appearance),
    setAppearance: (appearance: Appearance) =>
      void dispatch(setAppearance(appearance)),
  };
}
