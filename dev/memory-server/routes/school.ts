import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {MAX_TEXT_LENGTHS} from '../../../src/domain/textLimits';
import type {
  Category,
  CategoryColor,
  CategoryIcon,
  PaymentMethod,
  Settings,
} from '../../../src/types/api.generated';
import {getTimestamp} from '../clock';
import {ApiError, findById, parseBody} from '../http';
import {defineAdminWrite} from '../idempotency';
import {defineUserRoute, type UserContext} from '../route';
import {applyChanges} from '../staleState';
import {buildPaymentMethod} from '../state';
import {dateSchema, typeSchema} from './schemas';

const nameSchema = z.object({
  name: z.string().trim().min(1).max(MAX_TEXT_LENGTHS.categoryName),
});
const changesSchema = nameSchema.extend({archived: z.boolean()}).partial();
const optionalCategoryFields = {
  icon: z.custom<CategoryIcon>().optional(),
  color: z.custom<CategoryColor>().optional(),
  is_student_fee: z.boolean().optional(),
};
const newCategorySchema = nameSchema.extend({
  type: typeSchema,
  ...optionalCategoryFields,
});
const categoryChangesSchema = changesSchema.extend(optionalCategoryFields);
const orderSchema = z.object({payment_method_ids: z.array(z.guid())});
const settingsSchema = z
  .object({
    school_name: z.string().trim().min(1).max(MAX_TEXT_LENGTHS.schoolName),
    currency: z.string().regex(/^[A-Z]{3}$/),
    time_zone: z.string(),
    fiscal_year_start_month: z.int().min(1).max(12),
    closed_through_date: dateSchema.nullable(),
    shows_getting_started: z.boolean(),
  })
  .partial();

/** `siblings` are the other payment methods, or the other categories of the same type. */
function validateAgainstSiblings(
  changes: z.infer<typeof changesSchema>,
  siblings: (Category | PaymentMethod)[],
  lastItemCode: 'last_category' | 'last_payment_method',
) {
  const newName = changes.name?.toLowerCase();
  if (siblings.some(({name}) => name.toLowerCase() === newName)) {
    throw new ApiError('name_taken', 'name');
  }
  if (changes.archived && siblings.every(({archived}) => archived)) {
    throw new ApiError(lastItemCode, 'archived');
  }
}

function createCategory({state, request}: UserContext): Category {
  const fields = parseBody(newCategorySchema, request);
  const siblings = state.categories.filter(({type}) => type === fields.type);
  validateAgainstSiblings(fields, siblings, 'last_category');
  const category: Category = {
    id: generateUuid(),
    icon: 'dots',
    color: 'gray',
    archived: false,
    sort: siblings.length + 1,
    is_student_fee: false,
    ...fields,
  };
  state.categories.push(category);
  return category;
}

function updateCategory(context: UserContext): Category {
  const {state, request, params} = context;
  const changes = parseBody(categoryChangesSchema, request);
  const category = findById(state.categories, params.id);
  const siblings = state.categories.filter(
    other => other !== category && other.type === category.type,
  );
  validateAgainstSiblings(changes, siblings, 'last_category');
  return applyChanges(context, category, changes);
}

function createPaymentMethod({state, request}: UserContext): PaymentMethod {
  const fields = parseBody(nameSchema, request);
  validateAgainstSiblings(fields, state.paymentMethods, 'last_payment_method');
  const paymentMethod = buildPaymentMethod(fields.name);
  state.paymentMethods.push(paymentMethod);
  return paymentMethod;
}

function updatePaymentMethod(context: UserContext) {
  const {state, request, params} = context;
  const changes = parseBody(changesSchema, request);
  const paymentMethod = findById(state.paymentMethods, params.id);
  const siblings = state.paymentMethods.filter(({id}) => id !== params.id);
  validateAgainstSiblings(changes, siblings, 'last_payment_method');
  return applyChanges(context, paymentMethod, changes);
}

function reorderPaymentMethods(context: UserContext) {
  const {state, request} = context;
  const {payment_method_ids: ids} = parseBody(orderSchema, request);
  const firstMethods = ids.map(id => findById(state.paymentMethods, id));
  const currentIds = state.paymentMethods
    .map(({id}) => id)
    .filter(id => ids.includes(id));
  applyChanges(
    context,
    {payment_method_ids: currentIds},
    {payment_method_ids: ids},
  );
  state.paymentMethods = [
    ...new Set([...firstMethods, ...state.paymentMethods]),
  ];
  return state.paymentMethods;
}

export function getCurrencyExponent(currency: string): number {
  const format = new Intl.NumberFormat('en', {style: 'currency', currency});
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

function recordClosingEvent(
  {state, user}: UserContext,
  previousDate: string | null,
) {
  const {settings} = state;
  const date = settings.closed_through_date;
  if (date !== null && date > (settings.max_closed_through_date ?? '')) {
    settings.max_closed_through_date = date;
  }
  state.closingEvents.unshift({
    id: generateUuid(),
    previous_date: previousDate,
    closed_through_date: date,
    actor_name: user.display_name,
    at: getTimestamp(state),
  });
}

function updateSettings(context: UserContext): Settings {
  const {settings} = context.state;
  const changes = parseBody(settingsSchema, context.request);
  const previousDate = settings.closed_through_date;
  applyChanges(context, settings, changes);
  settings.currency_exponent = getCurrencyExponent(settings.currency);
  if (settings.closed_through_date !== previousDate) {
    recordClosingEvent(context, previousDate);
  }
  settings.setup_completed ||= changes.school_name !== undefined;
  return settings;
}

export const schoolRoutes = [
  defineUserRoute('GET /categories', ({state}) => state.categories),
  defineAdminWrite('POST /categories', createCategory),
  defineAdminWrite('PATCH /categories/{id}', updateCategory),
  defineUserRoute('GET /payment-methods', ({state}) => state.paymentMethods),
  defineAdminWrite('POST /payment-methods', createPaymentMethod),
  defineAdminWrite('PATCH /payment-methods/{id}', updatePaymentMethod),
  defineAdminWrite('PUT /payment-methods/order', reorderPaymentMethods),
  defineUserRoute('GET /money-accounts', ({state}) => state.moneyAccounts),
  defineUserRoute('GET /settings', ({state}) => state.settings),
  defineAdminWrite('PATCH /settings', updateSettings),
];
