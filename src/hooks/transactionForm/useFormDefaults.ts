import type {FormDefaults} from '../../domain/transactionForm/formFields';
import {useAppSelector} from '../useAppStore';

export function useFormDefaults(): FormDefaults {
  return useAppSelector(state => state.session.formDefaults);
}
