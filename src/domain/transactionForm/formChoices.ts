import type {Category, PaymentMethod} from '../../types/api.generated';
import {type CurrencyUnit} from '../money';
import type {TransactionView} from '../transactions/transactionView';

export interface FormChoices {
  currencyUnit: CurrencyUnit;
  categories: Category[];
  paymentMethods: PaymentMethod[];
}

/**
 * Narrows the school's choices to those that the server accepts. A transaction
 * that the server has keeps its currency, and its archived category and payment method.
 */
export function getFormChoices(
  school: FormChoices,
  original: TransactionView | null,
): FormChoices {
  const stored = original?.id ? original : null;
  const keptCategoryId =
    stored?.sync_error === 'category_archived' ? null : stored?.category_id;
  const keptPaymentMethodId =
    stored?.sync_error === 'payment_method_archived'
      ? null
      : stored?.payment_method_id;
  const {currency, currency_exponent} =
    original?.id || original?.may_be_created ? original : school.currencyUnit;
  return {
    currencyUnit: {currency, currency_exponent},
    categories: school.categories.filter(
      ({id, archived}) => !archived || id === keptCategoryId,
    ),
    paymentMethods: school.paymentMethods.filter(
      ({id, archived}) => !archived || id === keptPaymentMethodId,
    ),
  };
}
