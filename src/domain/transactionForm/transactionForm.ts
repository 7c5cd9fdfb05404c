import type {TransactionType} from '../../types/api.generated';
import type {LocalAttachment} from '../attachments/attachments';
import type {
  TransactionDetailView,
  TransactionValues,
} from '../transactions/transactionView';

interface FormChanges {
  /** A UUID generated when the form opens. It becomes a new transaction's `client_id`. */
  formId: string;
  /** The edited transaction as the user saw it when the form opened; null for a new one. */
  original: TransactionDetailView | null;
  /** Files picked in this form. */
  addedAttachments: LocalAttachment[];
  /** Ids from `original.attachments`. */
  removedAttachmentIds: string[];
}

/** The inputs as typed, before validation. */
export interface TransactionFormFields {
  type: TransactionType;
  amountText: string;
  date: string;
  categoryId: string | null;
  paymentMethodId: string | null;
  description: string;
}

/** The form being filled in. It is stored because the camera can terminate the app. */
export interface OpenForm extends FormChanges {
  fields: TransactionFormFields;
}

export interface CompletedForm extends FormChanges {
  values: TransactionValues;
  isDraft: boolean;
}
