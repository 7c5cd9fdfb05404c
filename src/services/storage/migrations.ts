// Adding a migration raises the version of its stored format (docs/offline.md).
import {isPlainObject} from '@reduxjs/toolkit';
import type {MigrationManifest} from 'redux-persist';
import type {Migration} from './storedValue';

/** Adds `defaults` to each object, at any depth of `value`, that has all of `keys`. */
function addDefaults<Value>(value: Value, keys: string[], defaults: object) {
  return JSON.parse(JSON.stringify(value), (_key, child: unknown) =>
    isPlainObject(child) && keys.every(key => key in child)
      ? {...defaults, ...child}
      : child,
  ) as Value;
}

function addAllocations<Value>(value: Value) {
  return addDefaults(value, ['category_id', 'date'], {allocations: []});
}

export const OUTBOX_MIGRATIONS: Migration[] = [
  outbox => ({...(outbox as object), droppedChanges: []}),
  addAllocations,
];

function addAmountCurrency(value: unknown) {
  const form = value as {fields: object; original: {currency: string} | null};
  const amountCurrency = form.original?.currency ?? null;
  return {...form, fields: {...form.fields, amountCurrency}};
}

function addShareFields(form: unknown) {
  return addDefaults(addAllocations(form), ['amountText'], {
    shares: [],
    derivedAmountText: '',
    creditMinor: null,
    isExcessDiscounted: true,
  });
}

export const OPEN_FORM_MIGRATIONS: Migration[] = [
  addAmountCurrency,
  addShareFields,
];

function copyPaymentMethodToEachType(value: unknown) {
  const {type, paymentMethodId} = value as Record<string, unknown>;
  return {
    type,
    paymentMethodIds: {income: paymentMethodId, expense: paymentMethodId},
  };
}

export const FORM_DEFAULTS_MIGRATIONS: Migration[] = [
  copyPaymentMethodToEachType,
];

export const REMEMBERED_USER_MIGRATIONS: Migration[] = [
  user => ({open_deletion_count: 0, ...(user as object)}),
];

function addStudentFields<Cache>(cache: Cache) {
  const withSettings = addDefaults(cache, ['school_name'], {
    fee_free_months: [],
  });
  const withCategories = addDefaults(withSettings, ['icon', 'sort'], {
    is_student_fee: false,
  });
  return addAllocations(withCategories);
}

function addBalanceFields<Cache>(cache: Cache) {
  return addDefaults(cache, ['school_name'], {balances_start_date: null});
}

function addFiscalYearFields<Cache>(cache: Cache) {
  return addDefaults(cache, ['school_name'], {
    fiscal_year_start_month: 1,
    max_closed_through_date: null,
  });
}

function addGettingStartedField<Cache>(cache: Cache) {
  return addDefaults(cache, ['school_name'], {shows_getting_started: false});
}

/** Keyed by the version that each migration produces, starting at 2. */
export const CACHE_MIGRATIONS: MigrationManifest = {
  2: addStudentFields,
  3: addBalanceFields,
  4: addFiscalYearFields,
  5: addGettingStartedField,
};
