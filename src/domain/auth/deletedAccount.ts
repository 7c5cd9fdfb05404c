import type {Category, PaymentMethod} from '../../types/api.generated';
import type {Outbox, OutboxItem} from '../outbox/outbox';

export type UnsentChange = Pick<OutboxItem, 'transaction' | 'addedAttachments'>;

/** The records that a user's unsent changes refer to. This is a stored format. */
export interface OutboxReferences {
  categories: Category[];
  paymentMethods: PaymentMethod[];
}

/** What the device still holds of a user whom the server has erased. */
export interface DeletedAccount extends OutboxReferences {
  userId: string;
  unsentChanges: UnsentChange[];
}

/** Returns the changes whose values or receipts the server may lack. */
export function listUnsentChanges(outbox: Outbox): UnsentChange[] {
  return [...Object.values(outbox.entries), ...outbox.droppedChanges].filter(
    ({transaction}) => transaction.status !== 'deleted',
  );
}

export function findReferences(
  {transaction}: UnsentChange,
  {categories, paymentMethods}: OutboxReferences,
) {
  return {
    category: categories.find(({id}) => id === transaction.category_id),
    paymentMethod: paymentMethods.find(
      ({id}) => id === transaction.payment_method_id,
    ),
  };
}

/** Keeps the records that `changes` refer to. */
export function filterReferences(
  changes: UnsentChange[],
  {categories = [], paymentMethods = []}: Partial<OutboxReferences>,
): OutboxReferences {
  const ids = new Set(
    changes.flatMap(({transaction}) => [
      transaction.category_id,
      transaction.payment_method_id,
    ]),
  );
  return {
    categories: categories.filter(({id}) => ids.has(id)),
    paymentMethods: paymentMethods.filter(({id}) => ids.has(id)),
  };
}
