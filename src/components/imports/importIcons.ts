import type {ImportField, ImportKind} from '../../types/api.generated';
import type {IconName} from '../common/Icon';

export const KIND_ICONS: Record<ImportKind, IconName> = {
  transactions: 'file-table-outline',
  students: 'account-music-outline',
};

export const FIELD_ICONS: Record<ImportField, IconName> = {
  date: 'calendar-blank-outline',
  amount: 'cash-multiple',
  income: 'trending-up',
  expense: 'trending-down',
  type: 'swap-vertical',
  category: 'shape-outline',
  payment_method: 'credit-card-outline',
  description: 'text-short',
  payee: 'storefront-outline',
  student: 'account-music-outline',
  currency: 'currency-sign',
  status: 'check-circle-outline',
  name: 'account-outline',
  first_name: 'account-outline',
  last_name: 'account-outline',
  subject: 'music-note',
  teacher: 'human-male-board',
  fee: 'calendar-sync-outline',
  amount_owed: 'cash-clock',
  note: 'text-short',
};
