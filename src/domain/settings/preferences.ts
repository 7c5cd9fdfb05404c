import type {TransactionType} from '../../types/api.generated';

export type Appearance = 'system' | 'light' | 'dark';

/** The choices in the user's last saved form. */
export interface FormDefaults {
  type: TransactionType | null;
  paymentMethodId: string | null;
}
