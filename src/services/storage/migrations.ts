// Adding a migration raises the version of its stored format (docs/offline.md).
import type {MigrationManifest} from 'redux-persist';
import type {Migration} from './storedValue';

export const OUTBOX_MIGRATIONS: Migration[] = [
  outbox => ({...(outbox as object), droppedChanges: []}),
];

function addAmountCurrency(value: unknown) {
  const form = value as {fields: object; original: {currency: string} | null};
  const amountCurrency = form.original?.currency ?? null;
  return {...form, fields: {...form.fields, amountCurrency}};
}

export const OPEN_FORM_MIGRATIONS: Migration[] = [addAmountCurrency];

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

/** Keyed by the version that each migration produces, starting at 2. */
export const CACHE_MIGRATIONS: MigrationManifest = {};
