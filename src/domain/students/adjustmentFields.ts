import type {CreateAdjustmentRequest} from '../../types/api.generated';
import {
  formatAmountInput,
  requireAmountMinor,
  type AmountFormat,
} from '../amountText';

export type AdjustmentValues = Omit<CreateAdjustmentRequest, 'client_id'>;

/** The inputs of an adjustment, as typed. */
export interface AdjustmentFields {
  kind: 'charge' | 'discount';
  amountText: string;
  reason: string;
  date: string;
}

export function toAdjustmentFields(
  {amount_minor: amountMinor, reason, date}: AdjustmentValues,
  format: AmountFormat,
): AdjustmentFields {
  return {
    kind: amountMinor < 0 ? 'discount' : 'charge',
    amountText:
      amountMinor === 0 ? '' : formatAmountInput(Math.abs(amountMinor), format),
    reason,
    date,
  };
}

/** The fields must have passed the form's validation. */
export function toAdjustmentValues(
  {kind, amountText, reason, date}: AdjustmentFields,
  format: AmountFormat,
): AdjustmentValues {
  const amountMinor = requireAmountMinor(amountText, format);
  return {
    amount_minor: kind === 'charge' ? amountMinor : -amountMinor,
    reason,
    date,
  };
}
