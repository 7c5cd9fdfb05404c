import {reapplyValues} from '../outbox/droppedChanges';
import type {DroppedChange} from '../outbox/outbox';
import type {
  FormDefaults,
  PrefillValues,
  TransactionFormFields,
} from './formFields';
import {createBlankFields, toUndatedFields} from './formFields';
import type {OpenForm} from './transactionForm';
import type {TransactionDetailView} from '../transactions/transactionView';

/** The source of a form's initial values. */
export type FormSource =
  | {kind: 'new'; prefilledFields: Partial<TransactionFormFields>}
  | {kind: 'copy'; values: PrefillValues; hasAmount: boolean}
  | {kind: 'edit'; original: TransactionDetailView}
  | {kind: 'reapplied'; original: TransactionDetailView; change: DroppedChange}
  | {kind: 'restored'; form: OpenForm};

interface BlankFormDefaults extends FormDefaults {
  formId: string;
  today: string;
  decimalSeparator: string;
}

/** Prefills a new form with `values`. An amount in another currency than `schoolCurrency` is omitted. */
export function createPrefilledSource(
  values: PrefillValues,
  schoolCurrency: string | undefined,
): FormSource {
  return {kind: 'copy', values, hasAmount: values.currency === schoolCurrency};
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
    fields: createBlankFields(defaults, defaults.today),
  };
  switch (source?.kind) {
    case undefined:
      return blankForm;
    case 'new':
      return {
        ...blankForm,
        fields: {...blankForm.fields, ...source.prefilledFields},
      };
    case 'copy':
      return {
        ...blankForm,
        fields: {
          ...blankForm.fields,
          ...toUndatedFields(source.values, defaults.decimalSeparator),
          ...(!source.hasAmount && {amountText: ''}),
          creditMinor: null,
        },
      };
    case 'edit': {
      const {original} = source;
      return {
        ...blankForm,
        original,
        fields: {
          ...toUndatedFields(original, defaults.decimalSeparator),
          date: original.date,
        },
      };
    }
    case 'reapplied': {
      const {original, change} = source;
      const values = reapplyValues(original, change);
      return {
        formId: change.id,
        original,
        addedAttachments: change.addedAttachments,
        removedAttachmentIds: original.attachments
          .map(({id}) => id)
          .filter(id => change.removedAttachmentIds.includes(id)),
        fields: {
          ...toUndatedFields(values, defaults.decimalSeparator),
          date: values.date,
        },
      };
    }
    case 'restored':
      return source.form;
  }
}
