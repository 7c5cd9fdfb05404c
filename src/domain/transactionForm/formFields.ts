import type {
  TransactionTemplate,
  TransactionType,
} from '../../types/api.generated';
import type {CurrencyUnit} from '../money';
import {formatAmountInput, parseAmount} from '../money';
import type {TransactionValues} from '../transactions/transactionValues';
import type {FormChoices} from './formChoices';

/** The inputs as typed, before validation. */
export interface TransactionFormFields {
  type: TransactionType;
  amountText: string;
  date: string;
  categoryId: string | null;
  paymentMethodId: string | null;
  description: string;
}

/** The choices in the user's last saved form. */
export interface FormDefaults {
  type: TransactionType | null;
  paymentMethodId: string | null;
}

/** A template or a transaction. A value that templates lack is optional. */
export type PrefillValues = Omit<TransactionTemplate, 'use_count'> &
  CurrencyUnit &
  Partial<TransactionValues>;

type ParsedFields =
  | {isValid: true; values: TransactionValues}
  | {isValid: false; invalidField: keyof TransactionFormFields};

export function createBlankFields(
  defaults: FormDefaults,
  today: string,
): TransactionFormFields {
  return {
    type: defaults.type ?? 'expense',
    amountText: '',
    date: today,
    categoryId: null,
    paymentMethodId: defaults.paymentMethodId,
    description: '',
  };
}

export function toUndatedFields(
  values: PrefillValues,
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
