import isEqual from 'fast-deep-equal';
import type {
  CreateTransactionRequest,
  FieldChange,
  TransactionStatus,
  UpdateTransactionRequest,
} from '../../types/api.generated';
import type {CurrencyUnit} from '../money';

/**
 * The values that the creator enters. The request's optional fields are required here, so that
 * omitting one from the form, the outbox or a request is a type error.
 */
export type TransactionValues = Required<
  Omit<CreateTransactionRequest, 'client_id' | 'is_draft'>
> &
  CurrencyUnit;

export type EditableField = Exclude<
  keyof TransactionValues,
  keyof CurrencyUnit
>;

/** The fields that a recurring transaction stores. Its form must hide the excluded ones. */
export type RecurringField = Exclude<EditableField, 'date' | 'allocations'>;

/** Copies the values out of a larger record, such as a transaction or a view. */
export function getTransactionValues(
  record: TransactionValues,
): TransactionValues {
  return {
    type: record.type,
    amount_minor: record.amount_minor,
    currency: record.currency,
    currency_exponent: record.currency_exponent,
    date: record.date,
    category_id: record.category_id,
    payment_method_id: record.payment_method_id,
    description: record.description,
    allocations: record.allocations,
  };
}

export function listValueChanges(
  previous: TransactionValues,
  current: TransactionValues,
): FieldChange[] {
  const fields = Object.keys(
    getTransactionValues(current),
  ) as (keyof TransactionValues)[];
  return fields
    .map(field => ({field, from: previous[field], to: current[field]}))
    .filter(({from, to}) => !isEqual(from, to));
}

export function toCreateRequest(
  values: TransactionValues,
  clientId: string,
  status: TransactionStatus,
): Required<CreateTransactionRequest> {
  return {...values, client_id: clientId, is_draft: status === 'draft'};
}

/** The `Pick` fails to compile if the update request lacks a field of the create request. */
export function toEditableValues({
  currency,
  currency_exponent,
  ...fields
}: TransactionValues): Required<Pick<UpdateTransactionRequest, EditableField>> {
  return fields;
}
