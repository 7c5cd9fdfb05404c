import {z} from 'zod';
import {matchesFilters} from '../../../src/domain/transactionList/transactionFilters';
import type {
  Transaction,
  TransactionPage,
  TransactionRecord,
  TransactionTemplate,
} from '../../../src/types/api.generated';
import {findById, parseInput} from '../http';
import {defineUserRoute, type UserContext} from '../route';
import {
  buildDetail,
  findPossibleDuplicate,
  findVisibleTransaction,
  isSubmitted,
  listVisibleTransactions,
} from '../transactions';
import {selectPage} from './pagination';
import {dateSchema, lookupSchema, statusSchema, typeSchema} from './schemas';

const MAX_TEMPLATE_COUNT = 6;

const filterSchema = z
  .object({
    q: z.string().trim().max(200),
    from: dateSchema,
    to: dateSchema,
    category: z.guid(),
    type: typeSchema,
    status: statusSchema,
    payment_method: z.guid(),
    created_by: z.guid(),
    student: z.guid(),
    currency: z.string(),
  })
  .partial();

function lookUpTransactions(context: UserContext): TransactionRecord[] {
  const {ids} = parseInput(lookupSchema, context.request.query);
  return listVisibleTransactions(context)
    .filter(row => ids.includes(row.id))
    .map(row => ({
      ...row,
      attachments: buildDetail(context, row).attachments,
      possible_duplicate: findPossibleDuplicate(context, row),
    }));
}

function isDeletedByCreator({state}: UserContext, row: Transaction): boolean {
  return (
    row.status === 'deleted' &&
    state.statusEvents.some(
      ({transactionId, event}) =>
        transactionId === row.id &&
        event.to_status === 'deleted' &&
        event.actor_id === row.created_by,
    )
  );
}

/** Applies the filters in the request's query string. */
export function listFilteredTransactions(context: UserContext): Transaction[] {
  const filter = parseInput(filterSchema, context.request.query);
  return listVisibleTransactions(context)
    .filter(
      row => context.user.role === 'admin' || !isDeletedByCreator(context, row),
    )
    .filter(row => matchesFilters(row, filter, context.state))
    .sort(compareLatestFirst);
}

function compareLatestFirst(left: Transaction, right: Transaction): number {
  return right.date.localeCompare(left.date) || right.number - left.number;
}

function listTransactions(context: UserContext): TransactionPage {
  return selectPage(listFilteredTransactions(context), context.request);
}

function listTemplates({state, user}: UserContext): TransactionTemplate[] {
  const reusableRows = state.transactions.filter(
    row =>
      row.created_by === user.id &&
      isSubmitted(row) &&
      row.currency === state.settings.currency &&
      !findById(state.categories, row.category_id).archived &&
      !findById(state.paymentMethods, row.payment_method_id).archived,
  );
  const templatesByKey = new Map<string, TransactionTemplate>();
  for (const row of reusableRows.sort(compareLatestFirst)) {
    const {type, amount_minor, category_id, payment_method_id, description} =
      row;
    const fields = {
      type,
      amount_minor,
      category_id,
      payment_method_id,
      description,
    };
    const key = JSON.stringify(fields);
    const use_count = (templatesByKey.get(key)?.use_count ?? 0) + 1;
    templatesByKey.set(key, {...fields, use_count});
  }
  return [...templatesByKey.values()]
    .sort((a, b) => b.use_count - a.use_count)
    .slice(0, MAX_TEMPLATE_COUNT);
}

export const transactionReadRoutes = [
  defineUserRoute('GET /transactions', listTransactions),
  defineUserRoute('GET /transactions/{id}', context =>
    buildDetail(context, findVisibleTransaction(context)),
  ),
  defineUserRoute('GET /transaction-lookup', lookUpTransactions),
  defineUserRoute('GET /transaction-templates', listTemplates),
];
