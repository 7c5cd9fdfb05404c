import {formatAmountInput} from '../money';
import type {OpenForm, TransactionFormFields} from './transactionForm';
import type {
  TransactionDetailView,
  TransactionValues,
} from '../transactions/transactionView';

/** What a form starts from. */
export type FormSource =
  | {kind: 'new'; prefilledFields: Partial<TransactionFormFields>}
  | {kind: 'edit'; original: TransactionDetailView}
  | {kind: 'restored'; form: OpenForm};

interface BlankFormDefaults {
  formId: string;
  today: string;
  type: TransactionFormFields['type'] | null;
  paymentMethodId: string | null;
}

type UndatedValues = Omit<TransactionValues, 'date'>;

function toUndatedFields(
  values: UndatedValues,
): Omit<TransactionFormFields, 'date'> {
  return {
    type: values.type,
    amountText: formatAmountInput(
      values.amount_minor,
      values.currency_exponent,
    ),
    categoryId: values.category_id,
    paymentMethodId: values.payment_method_id,
    description: values.description ?? '',
  };
}

/** Prefills a new form with `values`. An amount in another currency than `schoolCurrency` is omitted. */
export function createPrefilledSource(
  values: UndatedValues,
  schoolCurrency: string | undefined,
): FormSource {
  const fields = toUndatedFields(values);
  return {
    kind: 'new',
    prefilledFields:
      values.currency === schoolCurrency ? fields : {...fields, amountText: ''},
  };
}

export function createOpenForm(
  source: FormSource | undefined,
  defaults: BlankFormDefaults,
): OpenForm {
  const blankForm: OpenForm = {
    formId: defaults.formId,
    original: null,
    addedAttachments: [],
    removedAttachmentIds: [],
    fields: {
      type: defaults.type ?? 'expense',
      amountText: '',
      date: defaults.today,
      categoryId: null,
      paymentMethodId: defaults.paymentMethodId,
      description: '',
    },
  };
  switch (source?.kind) {
    case undefined:
      return blankForm;
    case 'new':
      return {
        ...blankForm,
        fields: {...blankForm.fields, ...source.prefilledFields},
      };
    case 'edit': {
      const {original} = source;
      return {
        ...blankForm,
        original,
        fields: {...toUndatedFields(original), date: original.date},
      };
    }
    case 'restored':
      return source.form;
  }
}
