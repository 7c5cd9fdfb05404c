import type {DemoUserName} from './users';

export interface DemoTransaction {
  date: string;
  creator: DemoUserName;
  category: string;
  description: string;
  amountMinor: number;
  paymentMethod: 'Cash' | 'Card' | 'Bank transfer' | 'Mobile payment';
  /** `resubmitted` is rejected for lack of a receipt, then submitted again with one. */
  outcome:
    'draft' | 'pending' | 'approved' | 'rejected' | 'resubmitted' | 'deleted';
  /** The students who share the amount equally, each as "subject, name". */
  studentKeys?: string[];
  /** The admin's note on the review or the deletion. */
  note?: string;
  /** Attaches a photograph of this vendor's receipt. */
  receiptVendor?: string;
  /** Attaches this vendor's PDF invoice. */
  invoiceVendor?: string;
}

/** A transaction in table form. Each table defines the meaning of `day`. */
export type DemoRow = [
  day: number,
  creator: DemoUserName,
  category: string,
  description: string,
  amountMinor: number,
  paymentMethod: DemoTransaction['paymentMethod'],
  overrides?: Partial<DemoTransaction>,
];

/** Returns the rows for `day` as transactions on `date`, approved unless a row overrides that. */
export function selectTransactions(
  rows: DemoRow[],
  day: number,
  date: string,
): DemoTransaction[] {
  return rows
    .filter(([rowDay]) => rowDay === day)
    .map(
      ([
        ,
        creator,
        category,
        description,
        amountMinor,
        paymentMethod,
        overrides,
      ]) => ({
        date,
        creator,
        category,
        description,
        amountMinor,
        paymentMethod,
        outcome: 'approved',
        ...overrides,
      }),
    );
}
