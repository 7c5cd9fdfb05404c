import type {FormDefaults} from '../../domain/settings/preferences';
import {useAppSelector} from '../useAppStore';

export function useFormDefaults(): FormDefaults {
  return useAppSelector(state => state.session.formDefaults);
}
