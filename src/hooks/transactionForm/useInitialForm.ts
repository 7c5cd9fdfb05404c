import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {
  createOpenForm,
  type FormSource,
} from '../../domain/transactionForm/formSource';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {useFormatters} from '../../i18n/formatters';
import {useAppSelector} from '../useAppStore';

/** Reads `source` once, when the form opens. */
export function useInitialForm(source: FormSource | undefined): OpenForm {
  const formDefaults = useAppSelector(state => state.session.formDefaults);
  const {today, decimalSeparator} = useFormatters();
  const [initialForm] = useState(() =>
    createOpenForm(source, {
      ...formDefaults,
      formId: generateUuid(),
      today,
      decimalSeparator,
    }),
  );
  return initialForm;
}
