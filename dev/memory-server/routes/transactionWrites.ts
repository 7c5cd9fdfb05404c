import isEqual from 'fast-deep-equal';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {
  EARLIEST_DATE,
  getLatestTransactionDate,
} from '../../../src/domain/dates';
import {MAX_AMOUNT_MINOR} from '../../../src/domain/money';
import {getSubmittedStatus} from '../../../src/domain/outbox/userChanges';
import {isEditableStatus} from '../../../src/domain/transactions/transactionActions';
import type {FieldChange, Transaction} from '../../../src/types/api.generated';
import {getTimestamp, getToday} from '../clock';
import {ApiError, parseBody, parseInput} from '../http';
import {makeIdempotent} from '../idempotency';
import {defineUserRoute, type UserContext} from '../route';
import type {ServerState} from '../state';
import {
  buildDetail,
  findOwnTransaction,
  findVisibleTransaction,
  isActionPermitted,
  recordChange,
  recordEdit,
  UNSUBMITTED_FIELDS,
} from '../transactions';
import {dateSchema, noteSchema, statusSchema, typeSchema} from './schemas';

const allocationSchema = z.object({
  student_id: z.guid(),
  amount_minor: z.int(),
  discount_minor: z.int().optional(),
});
/** The values that a creator enters. An optional value is `nullish`. */
const valuesSchema = z.object({
  type: typeSchema,
  amount_minor: z.int(),
  date: dateSchema,
  category_id: z.guid(),
  payment_method_id: z.guid(),
  description: noteSchema,
  allocations: z.array(allocationSchema).optional(),
});
const clientIdSchema = z.object({client_id: z.guid()});
const createSchema = valuesSchema.extend({
  currency: z.string(),
  currency_exponent: z.int().optional(),
  is_draft: z.boolean().optional(),
});
const expectationSchema = z.object({
  expected_status: statusSchema.optional(),
  expected_values: valuesSchema.optional(),
});

type Values = z.infer<typeof valuesSchema>;

/** The API returns null for each optional value that the creation omitted. */
function fillOmittedValues(values: Values): Required<Values> {
  const entries = valuesSchema
    .keyof()
    .options.map(name => [name, values[name] ?? null]);
  return Object.fromEntries(entries) as Required<Values>;
}

/** `stored` may keep its archived category or payment method. */
function validateValues(
  state: ServerState,
  values: Values,
  stored?: Transaction,
) {
  const category = state.categories.find(({id}) => id === values.category_id);
  const paymentMethod = state.paymentMethods.find(
    ({id}) => id === values.payment_method_id,
  );
  if (values.amount_minor < 1 || values.amount_minor > MAX_AMOUNT_MINOR) {
    throw new ApiError('amount_out_of_range', 'amount_minor');
  }
  if (values.date < EARLIEST_DATE) {
    throw new ApiError('date_too_early', 'date');
  }
  if (values.date > getLatestTransactionDate(getToday(state))) {
    throw new ApiError('date_in_future', 'date');
  }
  if (!category) {
    throw new ApiError('invalid_value', 'category_id');
  }
  if (category.type !== values.type) {
    throw new ApiError('category_type_mismatch', 'category_id');
  }
  if (category.archived && category.id !== stored?.category_id) {
    throw new ApiError('category_archived', 'category_id');
  }
  if (!paymentMethod) {
    throw new ApiError('invalid_value', 'payment_method_id');
  }
  if (
    paymentMethod.archived &&
    paymentMethod.id !== stored?.payment_method_id
  ) {
    throw new ApiError('payment_method_archived', 'payment_method_id');
  }
}

function listChanges(
  stored: Transaction,
  values: Partial<Values>,
): FieldChange[] {
  return valuesSchema
    .keyof()
    .options.map(field => ({field, from: stored[field], to: values[field]}))
    .filter(({from, to}) => to !== undefined && !isEqual(from, to));
}

/** Checks `expected_status` and `expected_values`, from the query or the body. */
export function assertPreconditions(
  {request}: UserContext,
  transaction: Transaction,
) {
  const {expected_status = transaction.status, expected_values = {}} = {
    ...parseInput(expectationSchema, request.query),
    ...parseBody(expectationSchema, request),
  };
  if (expected_status !== transaction.status) {
    throw new ApiError('status_conflict');
  }
  if (listChanges(transaction, expected_values).length > 0) {
    throw new ApiError('version_conflict');
  }
}

function createTransaction(context: UserContext): Transaction {
  const {state, request, user} = context;
  const {client_id} = parseBody(clientIdSchema, request);
  const existing = state.transactions.find(
    row => row.created_by === user.id && row.client_id === client_id,
  );
  if (existing) {
    return existing;
  }
  const {
    is_draft,
    currency,
    currency_exponent = state.settings.currency_exponent,
    ...values
  } = parseBody(createSchema, request);
  validateValues(state, values);
  if (currency !== state.settings.currency) {
    throw new ApiError('currency_mismatch', 'currency');
  }
  if (currency_exponent !== state.settings.currency_exponent) {
    throw new ApiError('currency_mismatch', 'currency_exponent');
  }
  const now = getTimestamp(state);
  const transaction: Transaction = {
    ...fillOmittedValues({allocations: [], ...values}),
    id: generateUuid(),
    number: state.transactions.length + 1,
    client_id,
    currency,
    currency_exponent,
    status: is_draft ? 'draft' : getSubmittedStatus(user.role),
    version: 0,
    created_by: user.id,
    created_by_name: user.display_name,
    ...UNSUBMITTED_FIELDS,
    created_at: now,
    updated_at: now,
    attachment_count: 0,
  };
  recordChange(context, transaction, transaction.status);
  state.transactions.push(transaction);
  return transaction;
}

function updateTransaction(context: UserContext): Transaction {
  const changes = parseBody(valuesSchema.partial(), context.request);
  const transaction = findOwnTransaction(context, 'canEdit');
  assertPreconditions(context, transaction);
  validateValues(context.state, {...transaction, ...changes}, transaction);
  const fieldChanges = listChanges(transaction, changes);
  recordChange(context, Object.assign(transaction, changes), 'draft');
  recordEdit(context, transaction, fieldChanges);
  return transaction;
}

function submitTransaction(context: UserContext): Transaction {
  const transaction = findOwnTransaction(context, 'canSubmit');
  assertPreconditions(context, transaction);
  recordChange(context, transaction, getSubmittedStatus(context.user.role));
  return transaction;
}

function withdrawTransaction(context: UserContext): Transaction {
  const transaction = findOwnTransaction(context, 'canWithdraw');
  assertPreconditions(context, transaction);
  recordChange(context, transaction, 'draft');
  return transaction;
}

function deleteTransaction(context: UserContext): Transaction {
  const {request} = context;
  const {reason} = parseBody(z.object({reason: noteSchema}), request);
  const transaction = findVisibleTransaction(context);
  assertPreconditions(context, transaction);
  if (!isActionPermitted(context, transaction, 'canDelete')) {
    const {status} = transaction;
    const isDeletableStatus = isEditableStatus(status) || status === 'approved';
    throw new ApiError(isDeletableStatus ? 'forbidden' : 'status_conflict');
  }
  recordChange(context, transaction, 'deleted', reason);
  return transaction;
}

function defineWriteRoute(
  signature: string,
  write: (context: UserContext) => Transaction,
) {
  return defineUserRoute(signature, makeIdempotent(write, buildDetail));
}

export const transactionWriteRoutes = [
  defineUserRoute('POST /transactions', context =>
    buildDetail(context, createTransaction(context)),
  ),
  defineWriteRoute('PATCH /transactions/{id}', updateTransaction),
  defineWriteRoute('POST /transactions/{id}/submit', submitTransaction),
  defineWriteRoute('POST /transactions/{id}/withdraw', withdrawTransaction),
  defineWriteRoute('DELETE /transactions/{id}', deleteTransaction),
];
