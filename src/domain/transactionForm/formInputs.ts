import type {Category, PaymentMethod} from '../../types/api.generated';
import {
  toAttachmentView,
  type AttachmentView,
} from '../attachments/attachments';
import {parseAmount, type CurrencyUnit} from '../money';
import type {OpenForm, TransactionFormFields} from './transactionForm';
import type {
  TransactionValues,
  TransactionView,
} from '../transactions/transactionView';

/** The part of an open form that the user changes. */
export type FormInputs = Pick<
  OpenForm,
  'fields' | 'addedAttachments' | 'removedAttachmentIds'
>;

export interface FormChoices {
  currencyUnit: CurrencyUnit;
  categories: Category[];
  paymentMethods: PaymentMethod[];
}

export type ParsedFields =
  | {isValid: true; values: TransactionValues}
  | {isValid: false; invalidField: keyof TransactionFormFields};

/**
 * Narrows the school's choices to those that the server accepts. A transaction
 * that the server has keeps its currency, and its archived category and payment method.
 */
export function getFormChoices(
  school: FormChoices,
  original: TransactionView | null,
): FormChoices {
  const stored = original?.id ? original : null;
  const keptCategoryId =
    stored?.sync_error === 'category_archived' ? null : stored?.category_id;
  const keptPaymentMethodId =
    stored?.sync_error === 'payment_method_archived'
      ? null
      : stored?.payment_method_id;
  const {currency, currency_exponent} =
    original?.id || original?.may_be_created ? original : school.currencyUnit;
  return {
    currencyUnit: {currency, currency_exponent},
    categories: school.categories.filter(
      ({id, archived}) => !archived || id === keptCategoryId,
    ),
    paymentMethods: school.paymentMethods.filter(
      ({id, archived}) => !archived || id === keptPaymentMethodId,
    ),
  };
}

/** Returns the values to save, or the first invalid field in screen order. */
export function parseFormFields(
  fields: TransactionFormFields,
  {currencyUnit, categories, paymentMethods}: FormChoices,
): ParsedFields {
  const amount = parseAmount(fields.amountText, currencyUnit.currency_exponent);
  if (!amount.isValid) {
    return {isValid: false, invalidField: 'amountText'};
  }
  const category = categories.find(
    ({id, type}) => id === fields.categoryId && type === fields.type,
  );
  if (!category) {
    return {isValid: false, invalidField: 'categoryId'};
  }
  const paymentMethod = paymentMethods.find(
    ({id}) => id === fields.paymentMethodId,
  );
  if (!paymentMethod) {
    return {isValid: false, invalidField: 'paymentMethodId'};
  }
  return {
    isValid: true,
    values: {
      ...currencyUnit,
      type: fields.type,
      amount_minor: amount.amountMinor,
      date: fields.date,
      category_id: category.id,
      payment_method_id: paymentMethod.id,
      description: fields.description.trim() || null,
    },
  };
}

/** Returns the attachments that the transaction has if `form` is saved. */
export function listFormAttachments(
  form: Pick<
    OpenForm,
    'original' | 'addedAttachments' | 'removedAttachmentIds'
  >,
): AttachmentView[] {
  const keptAttachments = (form.original?.attachments ?? []).filter(
    ({id}) => !form.removedAttachmentIds.includes(id),
  );
  return [...keptAttachments, ...form.addedAttachments.map(toAttachmentView)];
}
