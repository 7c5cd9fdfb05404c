import type {FormDefaults} from '../../domain/preferences';
import {useAppSelector} from '../useAppStore';

export function useFormDefaults(): FormDefaults {
  return useAppSelector(state => state.session.formDefaults);
}
