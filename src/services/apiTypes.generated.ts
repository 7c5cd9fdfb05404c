
export type ErrorCode =
  | 'malformed_request'
  | 'unauthorized'
  | 'invalid_credentials'
  | 'session_expired'
  | 'session_revoked'
  | 'deactivated'
  | 'forbidden'
  | 'own_transaction'
  | 'not_found'
  | 'method_not_allowed'
  | 'request_timeout'
  | 'status_conflict'
  | 'version_conflict'
  | 'body_too_large'
  | 'file_too_large'
  | 'unsupported_media_type'
  | 'invalid_value'
  | 'amount_out_of_range'
  | 'date_in_future'
  | 'date_too_early'
  | 'currency_mismatch'
  | 'category_type_mismatch'
  | 'category_archived'
  | 'payment_method_archived'
  | 'too_many_attachments'
  | 'period_closed'
  | 'name_taken'
  | 'email_taken'
  | 'last_category'
  | 'last_payment_method'
  | 'last_admin'
  | 'invalid_code'
  | 'incorrect_password'
  | 'invalid_passkey'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable'
  | 'storage_unavailable';
export type ErrorBody = {code: ErrorCode; message: string; field?: string};

export type Role = 'staff' | 'admin';
export type InvitationState = 'queued' | 'sent' | 'expired' | 'accepted';
export type User = {id: string; display_name: string; email: string; role: Role; active: boolean; invitation_state: InvitationState; deletion_requested_at: string | null; created_at: string};
export type PasswordLogin = {email: string; password: string; remember_me?: boolean; device_name?: string};
export type PasskeyLogin = {challenge_id: string; credential: unknown; remember_me?: boolean; device_name?: string};
export type LoginRequest = PasswordLogin | PasskeyLogin;
export type RefreshTokenRequest = {refresh_token: string};
export type SessionTokens = {access_token: string; refresh_token: string; user: User};
export type PasskeyChallenge = {challenge_id: string; options: unknown};
export type PasswordResetRequest = {email: string};
export type SetPasswordRequest = {email: string; code: string; password: string};
export type UpdateProfileRequest = {display_name: string};
export type ChangePasswordRequest = {current_password: string; new_password: string};
export type DeviceSession = {id: string; device_name: string | null; is_current: boolean; created_at: string; last_used_at: string};
export type Passkey = {id: string; name: string; created_at: string; last_used_at: string | null};
export type RegisterPasskeyRequest = {challenge_id: string; credential: unknown; name: string};
export type InviteUserRequest = {display_name: string; email: string; role: Role};
export type UpdateUserRequest = {role?: Role; active?: boolean};
export type DeletionState = 'open' | 'done';
export type DeletionRequest = {id: string; user_id: string; display_name: string; email: string | null; requested_at: string; state: DeletionState};
export type SupportMessageRequest = {subject: string; message: string};

export type LiveAuthentication = {access_token: string};
export type LiveTopic = 'transactions' | 'categories' | 'payment_methods' | 'settings' | 'users' | 'profile';
export type LiveMessage = {type: 'ready'} | {type: 'changed'; topics: LiveTopic[]};

export type Settings = {school_name: string; currency: string; currency_exponent: number; time_zone: string; week_start: 'mon'; closed_through_date: string | null; setup_completed: boolean};
export type UpdateSettingsRequest = {school_name?: string; currency?: string; time_zone?: string; closed_through_date?: string | null};
export type Currency = {code: string; name: string; exponent: number};
export type TransactionType = 'income' | 'expense';
export type CategoryIcon = 'music_note' | 'person_add' | 'guitar' | 'ticket' | 'cash' | 'building' | 'payroll' | 'megaphone' | 'bolt' | 'piano' | 'wrench' | 'book' | 'dots' | 'violin' | 'microphone' | 'gift' | 'certificate' | 'car' | 'food' | 'laptop' | 'shield' | 'broom' | 'bank' | 'phone';
export type CategoryColor = 'green' | 'blue' | 'teal' | 'amber' | 'violet' | 'pink' | 'sky' | 'orange' | 'indigo' | 'gray';
export type Category = {id: string; name: string; type: TransactionType; icon: CategoryIcon; color: CategoryColor; archived: boolean; sort: number};
export type CreateCategoryRequest = {name: string; type: TransactionType; icon?: CategoryIcon; color?: CategoryColor};
export type UpdateCategoryRequest = {name?: string; icon?: CategoryIcon; color?: CategoryColor; archived?: boolean};
export type ReorderCategoriesRequest = {category_ids: string[]};
export type PaymentMethod = {id: string; name: string; archived: boolean};
export type CreatePaymentMethodRequest = {name: string};
export type UpdatePaymentMethodRequest = {name?: string; archived?: boolean};

export type TransactionStatus = 'draft' | 'pending' | 'approved' | 'rejected' | 'deleted';
export type Transaction = {
  id: string; number: number; client_id: string; type: TransactionType; amount_minor: number; currency: string; currency_exponent: number;
  date: string; category_id: string; payment_method_id: string; description: string | null; status: TransactionStatus; version: number;
  created_by: string; created_by_name: string; reviewed_by: string | null; reviewed_at: string | null; review_note: string | null;
  submitted_at: string | null; created_at: string; updated_at: string; attachment_count: number;
};
export type Attachment = {id: string; media_public_id: string; mime: string; bytes: number};
export type StatusEvent = {id: string; from_status: TransactionStatus | null; to_status: TransactionStatus; actor_id: string; actor_name: string; note: string | null; at: string};
export type PossibleDuplicate = {id: string; client_id: string; number: number; status: TransactionStatus; created_by_name: string};
export type TransactionDetail = Transaction & {attachments: Attachment[]; status_events: StatusEvent[]; possible_duplicate: PossibleDuplicate | null};
export type TransactionPage = {items: Transaction[]; next_cursor: string | null};
export type CreateTransactionRequest = {client_id: string; type: TransactionType; amount_minor: number; currency: string; date: string; category_id: string; payment_method_id: string; description?: string | null; is_draft?: boolean};
export type UpdateTransactionRequest = {type?: TransactionType; amount_minor?: number; date?: string; category_id?: string; payment_method_id?: string; description?: string | null; expected_status?: TransactionStatus};
export type DeleteTransactionRequest = {reason?: string};
export type ReviewRequest = {note?: string; expected_version?: number};
export type TransactionTemplate = {type: TransactionType; amount_minor: number; category_id: string; payment_method_id: string; description: string | null; use_count: number};

export type PendingTransaction = Transaction & {possible_duplicate: PossibleDuplicate | null};
export type PendingCreator = {id: string; display_name: string; pending_count: number};
export type ApprovalPage = {items: PendingTransaction[]; next_cursor: string | null; total_count: number; creators: PendingCreator[]};
export type ReviewDecision = 'approve' | 'reject';
export type BulkReviewItem = {id: string; expected_version: number};
export type BulkReviewRequest = {decision: ReviewDecision; note?: string; items: BulkReviewItem[]};
export type SkippedReview = {id: string; code: ErrorCode};
export type BulkReviewResult = {reviewed_ids: string[]; skipped: SkippedReview[]};

export type Totals = {income_minor: number; expense_minor: number; net_minor: number};
export type Dashboard = Totals & {today: string; currency: string; currency_exponent: number; other_currencies: string[]; pending_count: number; today_count: number; today_transactions: Transaction[]; recent_transactions: Transaction[]};
export type ReportPeriod = 'day' | 'week' | 'month' | 'year';
export type ReportBucket = {date: string; income_minor: number; expense_minor: number};
export type CategoryTotal = {category_id: string; type: TransactionType; amount_minor: number; percentage: number};
export type PaymentMethodTotal = {payment_method_id: string; type: TransactionType; amount_minor: number; percentage: number};
export type Report = Totals & {period: ReportPeriod; from: string; to: string; currency: string; currency_exponent: number; other_currencies: string[]; previous: Totals; buckets: ReportBucket[]; categories: CategoryTotal[]; payment_methods: PaymentMethodTotal[]; pending_count: number};

export type CurrencyTotals = Totals & {currency: string; currency_exponent: number};
export type ClosingPreview = {from: string | null; through: string; totals: CurrencyTotals[]; approved_count: number; pending_count: number};
export type ClosingEvent = {id: string; previous_date: string | null; closed_through_date: string | null; actor_name: string; at: string};
export type ExportFormat = 'csv' | 'xlsx' | 'zip';
