import type {FailureCode} from '../../domain/failure';

const UPDATE_APP =
  'The server didn’t understand that. Update Ledgerline and try again.';
const SIGN_IN_AGAIN = 'You’ve been signed out. Sign in again.';

export const conflicts = {
  unknownName: 'Someone',
  detail: 'This happened while you had it open.',
  booksClosed: '{{name}} has set the books to closed through {{date}}',
  booksOpen: '{{name}} has reopened all the books',
  otherField: '{{name}} has changed this',
  statuses: {
    draft: '{{name}} has taken this entry back to edit it',
    pending: '{{name}} has resubmitted this entry',
    approved: '{{name}} has already approved this entry',
    rejected: '{{name}} has already rejected this entry',
    deleted: '{{name}} has deleted this entry',
  },
  fields: {
    name: '{{name}} has changed the name to “{{value}}”',
    display_name: '{{name}} has changed the name to “{{value}}”',
    email: '{{name}} has changed the email to {{value}}',
    note: '{{name}} has changed the note',
    subject: '{{name}} has changed the subject',
    teacher_id: '{{name}} has changed the teacher',
    fee_minor: '{{name}} has changed or ended this fee',
    interval_months: '{{name}} has changed how often the fee is due',
    first_month: '{{name}} has changed the first month',
    last_month: '{{name}} has changed the last month',
    fee_free_months: '{{name}} has changed the months without fees',
    amount_minor: '{{name}} has changed the amount',
    date: '{{name}} has changed the date',
    reason: '{{name}} has changed the reason to “{{value}}”',
    type: '{{name}} has changed the type',
    category_id: '{{name}} has changed the category',
    payment_method_id: '{{name}} has changed the payment method',
    description: '{{name}} has changed the description',
    end_date: '{{name}} has changed when this ends',
    version: '{{name}} has changed or ended a repeating entry here',
    replaced_by: '{{name}} has already corrected this entry as #{{value}}',
    icon: '{{name}} has changed the icon',
    color: '{{name}} has changed the colour',
    category_ids: '{{name}} has changed the order',
    payment_method_ids: '{{name}} has changed the order',
    school_name: '{{name}} has renamed the school to “{{value}}”',
    currency: '{{name}} has changed the currency to {{value}}',
    balances_start_date: '{{name}} has changed the start date of Balances',
    opening_minor: '{{name}} has changed an opening balance',
    kind: '{{name}} has changed where a payment method’s money goes',
    money_account_id: '{{name}} has changed a payment method’s account',
    held_minor: '{{name}} has changed the amount to settle',
    remaining_minor: '{{name}} has changed this account’s balance',
    time_zone: '{{name}} has changed the time zone to {{value}}',
    fiscal_year_start_month: '{{name}} has changed the financial year',
  },
};

export const failures: Record<FailureCode, string> = {
  network_error: 'Needs connection. Check your network and try again.',
  unexpected_response:
    'The school’s server didn’t answer. If you’re on Wi-Fi, it may need you to log in.',
  device_error:
    'This phone couldn’t complete that. Check its free space and try again.',
  unexpected_error:
    'Something went wrong in the app. Try again, or update Ledgerline.',
  file_missing:
    'This receipt is no longer on the phone. Remove it and add it again.',
  already_sent: 'These changes have already been sent.',
  earlier_values_saved:
    'Your earlier attempt was already saved, without the changes you made since. Close this form to check it.',
  saved_values_unknown:
    'This was saved once, but maybe without your latest changes. Close this form to check it.',
  malformed_request: UPDATE_APP,
  method_not_allowed: UPDATE_APP,
  unauthorized: SIGN_IN_AGAIN,
  session_ended: SIGN_IN_AGAIN,
  session_expired: SIGN_IN_AGAIN,
  session_revoked: SIGN_IN_AGAIN,
  invalid_credentials: 'That email and password don’t match.',
  deactivated:
    'Your account has been deactivated. Ask an admin at your school.',
  forbidden: 'Your account isn’t allowed to do that.',
  own_transaction: 'Another admin has to review your own entry.',
  not_found: 'It no longer exists.',
  request_timeout: 'That took too long. Try again.',
  status_conflict: 'The entry’s status changed in the meantime.',
  version_conflict: 'The entry changed in the meantime. Look at it again.',
  stale_state: 'Someone changed this in the meantime. Look at it again.',
  body_too_large: 'That’s too much text to send. Shorten it.',
  file_too_large: 'A receipt can be at most 10 MB.',
  receipt_missing:
    'This receipt’s file is missing from the school’s server. Ask whoever runs the server to restore it from a backup.',
  unsupported_media_type: 'A receipt must be a JPEG, PNG or PDF.',
  invalid_value: 'One of the details isn’t valid. Check them and try again.',
  amount_out_of_range: 'The amount is outside the allowed range.',
  date_in_future: 'The date can’t be later than tomorrow.',
  date_too_early: 'The date can’t be before the year 2000.',
  currency_mismatch:
    'The school’s currency has changed. Check the amount and save again.',
  category_type_mismatch: 'That category is for the other type of entry.',
  category_archived: 'That category has been archived. Choose another.',
  payment_method_archived:
    'That payment method has been archived. Choose another.',
  too_many_attachments: 'An entry can have at most 5 receipts.',
  too_many_students: 'A school can have at most 5,000 students.',
  unknown_student: 'That student has been removed. Choose another.',
  student_archived:
    'This student is archived. Restore them to continue their lessons.',
  enrollment_currency_outdated:
    'These lessons have a fee in the school’s old currency. Add new lessons to continue them.',
  import_not_spreadsheet:
    'That isn’t a spreadsheet. Choose an Excel workbook (.xlsx) or a CSV file.',
  import_workbook_format:
    'Ledgerline can’t read this kind of workbook. Save it as an Excel workbook (.xlsx) and choose that.',
  import_protected:
    'This workbook has a password. Save a copy without one and choose that.',
  import_encoding:
    'Some letters in this file can’t be read. Save it as an Excel workbook or as CSV UTF-8.',
  import_damaged:
    'This workbook is damaged. Open it, save a new copy and choose that.',
  import_unclosed_quote:
    'A quotation mark in this file is never closed, so its rows run together. Remove it, or save the file as an Excel workbook.',
  import_empty: 'This file has no rows.',
  import_unpacked_too_large:
    'This file holds too much to open. Save only the rows and columns you need, as CSV UTF-8.',
  import_too_many_rows:
    'A sheet can have at most 100,000 rows. Copy the rows you need into smaller files.',
  import_too_many_columns:
    'A sheet can have at most 100 columns. Copy the columns you need into a new file.',
  import_has_questions: 'Answer the questions about this file first.',
  period_closed: 'The books are closed for that date.',
  already_recurring:
    'This entry already repeats. You can change it under Repeating entries in Settings.',
  name_taken: 'That name is already in use. It may be archived.',
  email_taken: 'Someone at the school already uses that email.',
  display_name_taken:
    'Someone at the school already has that name. Add a middle name or an initial.',
  display_name_unreadable: 'That name has hidden characters. Type it again.',
  invitation_accepted: 'They’ve accepted the invitation in the meantime.',
  user_active: 'An admin has reactivated this account in the meantime.',
  last_category: 'Keep at least one income and one expense category.',
  last_payment_method: 'Keep at least one payment method.',
  last_admin:
    'The school needs at least one active admin. Make someone else an admin first.',
  balances_not_set_up: 'Set up Balances in Settings first.',
  date_before_balances_start: 'The date can’t be before Balances starts.',
  money_account_archived:
    'That account is archived. Restore it in Balances, or choose another.',
  money_account_not_empty:
    'The balance must be zero first. Move the money to another account.',
  money_account_in_use:
    'A payment method still uses this account. Give it another account, or archive it.',
  difference_not_recordable:
    'This difference can’t be recorded any more. Check the balance again.',
  invalid_code:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  incorrect_password: 'That isn’t your current password.',
  passkey_already_added: 'This phone already has a passkey for your account.',
  passkey_not_found:
    'This phone has no Ledgerline passkey. Sign in with your password, then add one in Settings.',
  passkey_provider_missing:
    'Passkeys need a screen lock and a password manager. Turn both on in your phone’s settings.',
  passkey_domain_unverified:
    'Your phone couldn’t confirm that your school has set up passkeys. Use your password, and tell an admin.',
  invalid_passkey: 'That passkey didn’t work. Try again, or use your password.',
  rate_limited: 'Too many attempts. Wait a while and try again.',
  internal_error: 'Something went wrong on the school’s server. Try again.',
  service_unavailable:
    'The school’s server is unavailable. Try again in a moment.',
  storage_unavailable:
    'The school’s server can’t store files right now. Try again later.',
};
