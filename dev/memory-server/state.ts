import {v4 as generateUuid} from 'uuid';
import type {
  Attachment,
  Category,
  CategoryColor,
  CategoryIcon,
  ClosingEvent,
  DeletionRequest,
  MoneyAccount,
  PaymentMethod,
  Settings,
  StatusEvent,
  Student,
  Transaction,
  TransactionType,
  User,
} from '../../src/types/api.generated';

export interface Session {
  id: string;
  deviceId: string;
  user: User;
  expiresAt: number;
  isRevoked: boolean;
}

interface MediaFile {
  transactionId: string;
  attachment: Attachment;
  content: Uint8Array<ArrayBuffer>;
}

export interface ServerState {
  /** The offset from the system clock. */
  clockOffsetMs: number;
  settings: Settings;
  /** Newest first. */
  closingEvents: ClosingEvent[];
  categories: Category[];
  paymentMethods: PaymentMethod[];
  /** Returned as a test set them: this server derives no balance. */
  moneyAccounts: MoneyAccount[];
  students: Student[];
  users: User[];
  erasedUserIds: string[];
  passwordsByUserId: Map<string, string>;
  sessionsByRefreshToken: Map<string, Session>;
  accessTokens: Map<string, {session: Session; expiresAt: number}>;
  deletionRequests: DeletionRequest[];
  /** The transactions in creation order. */
  transactions: Transaction[];
  statusEvents: {transactionId: string; event: StatusEvent}[];
  mediaFiles: MediaFile[];
  /** The completed writes, keyed by user id and `Idempotency-Key`. */
  completedWrites: Map<string, {transactionId?: string; buildBody(): object}>;
  /** The user who last changed each field, keyed by the record's path and the field. */
  fieldEditors: Map<string, User>;
}

type CategorySeed = [name: string, icon: CategoryIcon, color: CategoryColor];

function createCategories(type: TransactionType, seeds: CategorySeed[]) {
  return seeds.map(([name, icon, color], index): Category => ({
    id: generateUuid(),
    name,
    type,
    icon,
    color,
    archived: false,
    sort: index + 1,
    is_student_fee: name === 'Student Fee',
  }));
}

export function buildPaymentMethod(name: string): PaymentMethod {
  return {
    id: generateUuid(),
    name,
    archived: false,
    kind: name === 'Cash' ? 'cash' : 'account',
    money_account_id: generateUuid(),
  };
}

export function createInitialState(): ServerState {
  return {
    clockOffsetMs: 0,
    settings: {
      school_name: 'Riverside Music School',
      currency: 'USD',
      currency_exponent: 2,
      time_zone: 'UTC',
      week_start: 'mon',
      fiscal_year_start_month: 1,
      closed_through_date: null,
      max_closed_through_date: null,
      setup_completed: true,
      shows_getting_started: false,
      balances_start_date: null,
      fee_free_months: [],
    },
    closingEvents: [],
    categories: [
      ...createCategories('income', [
        ['Student Fee', 'music_note', 'green'],
        ['Admission', 'person_add', 'blue'],
        ['Instrument Rental', 'guitar', 'teal'],
        ['Events', 'ticket', 'pink'],
        ['Other Income', 'cash', 'gray'],
      ]),
      ...createCategories('expense', [
        ['Rent', 'building', 'amber'],
        ['Salary', 'payroll', 'violet'],
        ['Marketing', 'megaphone', 'pink'],
        ['Utilities', 'bolt', 'sky'],
        ['Instruments', 'piano', 'teal'],
        ['Repairs', 'wrench', 'orange'],
        ['Supplies', 'book', 'indigo'],
        ['Other', 'dots', 'gray'],
      ]),
    ],
    paymentMethods: ['Cash', 'Card', 'Bank transfer', 'Mobile payment'].map(
      buildPaymentMethod,
    ),
    moneyAccounts: [],
    students: [],
    users: [],
    erasedUserIds: [],
    passwordsByUserId: new Map(),
    sessionsByRefreshToken: new Map(),
    accessTokens: new Map(),
    deletionRequests: [],
    transactions: [],
    statusEvents: [],
    mediaFiles: [],
    completedWrites: new Map(),
    fieldEditors: new Map(),
  };
}
