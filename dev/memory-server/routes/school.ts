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
import {ApiError, findById, parseBody} from '../http';
import {defineAdminRoute, defineUserRoute, type UserContext} from '../route';
import {dateSchema, typeSchema} from './schemas';

const nameSchema = z.object({
  name: z.string().trim().min(1).max(MAX_TEXT_LENGTHS.categoryName),
});
const changesSchema = nameSchema.extend({archived: z.boolean()}).partial();
const appearanceFields = {
  icon: z.custom<CategoryIcon>().optional(),
  color: z.custom<CategoryColor>().optional(),
};
const newCategorySchema = nameSchema.extend({
  type: typeSchema,
  ...appearanceFields,
});
const categoryChangesSchema = changesSchema.extend(appearanceFields);
const settingsSchema = z
  .object({
    school_name: z.string().trim().min(1).max(MAX_TEXT_LENGTHS.schoolName),
    currency: z.string().regex(/^[A-Z]{3}$/),
    time_zone: z.string(),
    closed_through_date: dateSchema.nullable(),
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
    ...fields,
  };
  state.categories.push(category);
  return category;
}

function updateCategory({state, request, params}: UserContext): Category {
  const changes = parseBody(categoryChangesSchema, request);
  const category = findById(state.categories, params.id);
  const siblings = state.categories.filter(
    other => other !== category && other.type === category.type,
  );
  validateAgainstSiblings(changes, siblings, 'last_category');
  return Object.assign(category, changes);
}

function createPaymentMethod({state, request}: UserContext): PaymentMethod {
  const fields = parseBody(nameSchema, request);
  validateAgainstSiblings(fields, state.paymentMethods, 'last_payment_method');
  const paymentMethod = {id: generateUuid(), archived: false, ...fields};
  state.paymentMethods.push(paymentMethod);
  return paymentMethod;
}

function updatePaymentMethod({state, request, params}: UserContext) {
  const changes = parseBody(changesSchema, request);
  const paymentMethod = findById(state.paymentMethods, params.id);
  const siblings = state.paymentMethods.filter(({id}) => id !== params.id);
  validateAgainstSiblings(changes, siblings, 'last_payment_method');
  return Object.assign(paymentMethod, changes);
}

export function getCurrencyExponent(currency: string): number {
  const format = new Intl.NumberFormat('en', {style: 'currency', currency});
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

function updateSettings({state: {settings}, request}: UserContext): Settings {
  const changes = parseBody(settingsSchema, request);
  Object.assign(settings, changes);
  settings.currency_exponent = getCurrencyExponent(settings.currency);
  settings.setup_completed ||= changes.school_name !== undefined;
  return settings;
}

export const schoolRoutes = [
  defineUserRoute('GET /categories', ({state}) => state.categories),
  defineAdminRoute('POST /categories', createCategory),
  defineAdminRoute('PATCH /categories/{id}', updateCategory),
  defineUserRoute('GET /payment-methods', ({state}) => state.paymentMethods),
  defineAdminRoute('POST /payment-methods', createPaymentMethod),
  defineAdminRoute('PATCH /payment-methods/{id}', updatePaymentMethod),
  defineUserRoute('GET /settings', ({state}) => state.settings),
  defineAdminRoute('PATCH /settings', updateSettings),
];
