import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {
  EARLIEST_DATE,
  getLatestTransactionDate,
} from '../../../src/domain/dates';
import {MAX_AMOUNT_MINOR} from '../../../src/domain/money';
import type {
  Transaction,
  TransactionStatus,
  User,
} from '../../../src/types/api.generated';
import {getTimestamp, getToday} from '../clock';
import {ApiError, findById, parseBody, parseInput} from '../http';
import {makeIdempotent} from '../idempotency';
import {defineUserRoute, type UserContext} from '../route';
import type {ServerState} from '../state';
import {
  assertStatus,
  buildDetail,
  findEditableTransaction,
  findOwnTransaction,
  findVisibleTransaction,
  recordChange,
  UNSUBMITTED_FIELDS,
} from '../transactions';
import {dateSchema, noteSchema, statusSchema, typeSchema} from './schemas';

const fieldsSchema = z.object({
  type: typeSchema,
  amount_minor: z.int(),
  date: dateSchema,
  category_id: z.guid(),
  payment_method_id: z.guid(),
  description: noteSchema,
});
const clientIdSchema = z.object({client_id: z.guid()});
const createSchema = fieldsSchema.extend({
  currency: z.string(),
  is_draft: z.boolean().optional(),
});
const expectationSchema = z.object({expected_status: statusSchema.optional()});

/** `stored` may keep its archived category or payment method. */
function validateFields(
  state: ServerState,
  fields: z.infer<typeof fieldsSchema>,
  stored?: Transaction,
) {
  const category = state.categories.find(({id}) => id === fields.category_id);
  const paymentMethod = state.paymentMethods.find(
    ({id}) => id === fields.payment_method_id,
  );
  if (fields.amount_minor < 1 || fields.amount_minor > MAX_AMOUNT_MINOR) {
    throw new ApiError('amount_out_of_range', 'amount_minor');
  }
  if (fields.date < EARLIEST_DATE) {
    throw new ApiError('date_too_early', 'date');
  }
  if (fields.date > getLatestTransactionDate(getToday(state))) {
    throw new ApiError('date_in_future', 'date');
  }
  if (!category) {
    throw new ApiError('invalid_value', 'category_id');
  }
  if (category.type !== fields.type) {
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

function getSubmittedStatus(user: User): TransactionStatus {
  return user.role === 'admin' ? 'approved' : 'pending';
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
  const {is_draft, ...fields} = parseBody(createSchema, request);
  validateFields(state, fields);
  if (fields.currency !== state.settings.currency) {
    throw new ApiError('currency_mismatch', 'currency');
  }
  const now = getTimestamp(state);
  const transaction: Transaction = {
    ...fields,
    id: generateUuid(),
    number: state.transactions.length + 1,
    client_id,
    currency_exponent: state.settings.currency_exponent,
    description: fields.description ?? null,
    status: is_draft ? 'draft' : getSubmittedStatus(user),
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
  const changes = parseBody(fieldsSchema.partial(), context.request);
  const {expected_status} = parseBody(expectationSchema, context.request);
  const transaction = findEditableTransaction(context);
  assertStatus(transaction, [expected_status ?? transaction.status]);
  validateFields(context.state, {...transaction, ...changes}, transaction);
  recordChange(context, Object.assign(transaction, changes), 'draft');
  return transaction;
}

function submitTransaction(context: UserContext): Transaction {
  const transaction = findOwnTransaction(context);
  assertStatus(transaction, ['draft']);
  recordChange(context, transaction, getSubmittedStatus(context.user));
  return transaction;
}

function withdrawTransaction(context: UserContext): Transaction {
  const transaction = findOwnTransaction(context);
  assertStatus(transaction, ['pending']);
  recordChange(context, transaction, 'draft');
  return transaction;
}

function deleteTransaction(context: UserContext): Transaction {
  const {state, request, user} = context;
  const {reason} = parseBody(z.object({reason: noteSchema}), request);
  const {expected_status} = parseInput(expectationSchema, request.query);
  const transaction = findVisibleTransaction(context);
  assertStatus(transaction, [expected_status ?? transaction.status]);
  assertStatus(transaction, ['draft', 'rejected', 'approved']);
  const creator = findById(state.users, transaction.created_by);
  const isPermitted =
    transaction.status === 'approved'
      ? user.role === 'admin'
      : creator === user || !creator.active;
  if (!isPermitted) {
    throw new ApiError('forbidden');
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
