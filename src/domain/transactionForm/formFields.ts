import type {
  TransactionTemplate,
  TransactionType,
} from '../../types/api.generated';
import {formatAmountInput, parseAmount, type AmountFormat} from '../amountText';
import type {CurrencyUnit} from '../money';
import type {TransactionValues} from '../transactions/transactionValues';
import type {FormChoices} from './formChoices';
import {
  BLANK_SHARE_FIELDS,
  parseShares,
  toShareFields,
  type ShareFields,
} from './shares';

/** The inputs as typed, before validation. */
export interface TransactionFormFields extends ShareFields {
  type: TransactionType;
  amountText: string;
  /** The currency that `amountText` was entered in, or null if it is unknown. */
  amountCurrency: string | null;
  date: string;
  categoryId: string | null;
  paymentMethodId: string | null;
  description: string;
}

/** The choices in the user's last saved forms. */
export interface FormDefaults {
  type: TransactionType | null;
  paymentMethodIds: Partial<Record<TransactionType, string>>;
}

/** A template or a transaction. A value that templates lack is optional. */
export type PrefillValues = Omit<TransactionTemplate, 'use_count'> &
  CurrencyUnit &
  Partial<TransactionValues>;

type ParsedFields =
  | {isValid: true; values: TransactionValues}
  | {isValid: false; invalidField: keyof TransactionFormFields};

export function createBlankFields(
  defaults: Pick<FormDefaults, 'type'>,
  today: string,
): TransactionFormFields {
  return {
    type: defaults.type ?? 'expense',
    amountText: '',
    amountCurrency: null,
    date: today,
    categoryId: null,
    paymentMethodId: null,
    description: '',
    ...BLANK_SHARE_FIELDS,
  };
}

export function toUndatedFields(
  values: PrefillValues,
  decimalSeparator: string,
): Omit<TransactionFormFields, 'date'> {
  const format = {exponent: values.currency_exponent, decimalSeparator};
  return {
    type: values.type,
    amountText: formatAmountInput(values.amount_minor, format),
    amountCurrency: values.currency,
    categoryId: values.category_id,
    paymentMethodId: values.payment_method_id,
    description: values.description ?? '',
    ...toShareFields(values.allocations ?? [], format),
  };
}

/** Whether the user must confirm that the amount is in `currency`. */
export function hasCurrencyChanged(
  fields: Pick<TransactionFormFields, 'amountText' | 'amountCurrency'>,
  currency: string,
): boolean {
  return fields.amountText !== '' && fields.amountCurrency !== currency;
}

/** Returns the values to save, or the first invalid field in screen order. */
export function parseFormFields(
  fields: TransactionFormFields,
  {currencyUnit, categories, paymentMethods}: FormChoices,
  amountFormat: AmountFormat,
): ParsedFields {
  const amount = parseAmount(fields.amountText, amountFormat);
  if (!amount.isValid || hasCurrencyChanged(fields, currencyUnit.currency)) {
    return {isValid: false, invalidField: 'amountText'};
  }
  const category = categories.find(
    ({id, type}) => id === fields.categoryId && type === fields.type,
  );
  if (!category) {
    return {isValid: false, invalidField: 'categoryId'};
  }
  const allocations = parseShares(fields, amountFormat, {
    isRefund: fields.type === 'expense',
  });
  if (!allocations) {
    return {isValid: false, invalidField: 'shares'};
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
      allocations,
    },
  };
}
