import type {LocalAttachment, AttachmentView} from '../attachments/attachments';
import {toAttachmentView} from '../attachments/attachments';
import type {TransactionValues} from '../transactions/transactionValues';
import type {TransactionDetailView} from '../transactions/transactionView';
import type {TransactionFormFields} from './formFields';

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

/** The form being filled in. It is stored because the camera can terminate the app. */
export interface OpenForm extends FormChanges {
  fields: TransactionFormFields;
}

/** The part of an open form that the user changes. */
export type FormInputs = Pick<
  OpenForm,
  'fields' | 'addedAttachments' | 'removedAttachmentIds'
>;

export interface CompletedForm extends FormChanges {
  values: TransactionValues;
  isDraft: boolean;
}

/** Returns the attachments that the transaction has if `form` is saved. */
export function listFormAttachments(
  form: Pick<
    OpenForm,
    'original' | 'addedAttachments' | 'removedAttachmentIds'
  >,
): AttachmentView[] {
  const keptAttachments = (form.original?.attachments ?? []).filter(
    ({id}) => !form.removedAttachmentIds.includes(id),
  );
  return [...keptAttachments, ...form.addedAttachments.map(toAttachmentView)];
}
