import type {Category, PaymentMethod, Role} from '../../types/api.generated';
import type {TransactionView} from './transactionView';

/** The lookup tables that resolve a transaction's ids to names. */
export interface RowContext {
  viewerRole: Role;
  categoriesById: ReadonlyMap<string, Category>;
  paymentMethodsById: ReadonlyMap<string, PaymentMethod>;
}

/** Admins see who added a transaction. Staff see only their own, so they see how it was paid. */
export function getRowDetail(
  transaction: TransactionView,
  context: RowContext,
): string | undefined {
  return context.viewerRole === 'admin'
    ? transaction.created_by_name
    : context.paymentMethodsById.get(transaction.payment_method_id)?.name;
}
