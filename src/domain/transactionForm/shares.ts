import type {Allocation} from '../../types/api.generated';
import {formatAmountInput, parseAmount, type AmountFormat} from '../amountText';
import {sumAmounts} from '../money';

export const MAX_SHARE_COUNT = 5;

/** One student's part of the amount, before validation. */
export interface Share {
  studentId: string;
  /** What there was to collect when the student was chosen, or else one fee. Null if unknown. */
  suggestedMinor: number | null;
  /** Null while the share is derived from the amount. */
  amountText: string | null;
}

export interface ShareFields {
  amountText: string;
  shares: Share[];
  /** The text that the shares last wrote to `amountText`. While the two are equal, it follows them. */
  derivedAmountText: string;
  /** The credit of a refunded student when the form opened. Null until it is read. */
  creditMinor: number | null;
  /** Whether the part of a refund above `creditMinor` is a discount. */
  isExcessDiscounted: boolean;
}

export const BLANK_SHARE_FIELDS: Omit<ShareFields, 'amountText'> = {
  shares: [],
  derivedAmountText: '',
  creditMinor: null,
  isExcessDiscounted: true,
};

function readAmount(text: string, format: AmountFormat): number | null {
  const amount = parseAmount(text, format);
  return amount.isValid ? amount.amountMinor : null;
}

/** The last share is derived, so that it follows a change of the amount. */
export function toShareFields(
  allocations: Allocation[],
  format: Pick<AmountFormat, 'exponent' | 'decimalSeparator'>,
): Omit<ShareFields, 'amountText'> {
  const last = allocations.at(-1);
  return {
    ...BLANK_SHARE_FIELDS,
    creditMinor: last ? last.amount_minor - (last.discount_minor ?? 0) : null,
    shares: allocations.map(allocation => ({
      studentId: allocation.student_id,
      suggestedMinor: allocation.amount_minor,
      amountText:
        allocation === last
          ? null
          : formatAmountInput(allocation.amount_minor, format),
    })),
  };
}

/** Replaces the shares. An amount that the user has not typed becomes their sum. */
export function replaceShares(
  fields: Pick<ShareFields, 'amountText' | 'derivedAmountText'>,
  shares: Share[],
  format: AmountFormat,
): Pick<ShareFields, 'shares' | 'amountText' | 'derivedAmountText'> {
  const {amountText, derivedAmountText} = fields;
  if (amountText !== '' && amountText !== derivedAmountText) {
    return {shares, amountText, derivedAmountText};
  }
  const sumMinor = sumAmounts(
    shares.map(share =>
      share.amountText === null
        ? share.suggestedMinor
        : readAmount(share.amountText, format),
    ),
  );
  const sumText = sumMinor > 0 ? formatAmountInput(sumMinor, format) : '';
  return {shares, amountText: sumText, derivedAmountText: sumText};
}

/** Returns the fields of a new form for one student. */
export function createSingleShareFields(
  share: Share,
  currency: string,
  format: AmountFormat,
) {
  return {
    ...replaceShares({amountText: '', derivedAmountText: ''}, [share], format),
    amountCurrency: currency,
  };
}

/**
 * Returns the amount of each share, or null for one that the user has yet to type. The derived
 * shares divide what the typed ones leave: in order, each up to its suggestion, the rest to the last.
 */
export function resolveShares(
  {amountText, shares}: Pick<ShareFields, 'amountText' | 'shares'>,
  format: AmountFormat,
): (number | null)[] {
  const totalMinor = readAmount(amountText, format);
  if (shares.length === 1) {
    return [totalMinor];
  }
  const amounts = shares.map(share =>
    readAmount(share.amountText ?? '', format),
  );
  const derivedShares = shares.filter(share => share.amountText === null);
  const isRestKnown = derivedShares
    .slice(0, -1)
    .every(share => share.suggestedMinor !== null);
  let restMinor = Math.max((totalMinor ?? 0) - sumAmounts(amounts), 0);
  for (const share of derivedShares) {
    const amountMinor =
      share === derivedShares.at(-1) && isRestKnown
        ? restMinor
        : Math.min(restMinor, share.suggestedMinor ?? 0);
    amounts[shares.indexOf(share)] = amountMinor > 0 ? amountMinor : null;
    restMinor -= amountMinor;
  }
  return amounts;
}

/** Returns the part of a refund that exceeds its student's credit. */
export function getExcessMinor(
  {amountText, shares, creditMinor}: ShareFields,
  format: AmountFormat,
): number {
  const excessMinor =
    (readAmount(amountText, format) ?? 0) - (creditMinor ?? 0);
  return shares.length === 1 ? Math.max(excessMinor, 0) : 0;
}

type ShareProblem =
  | {kind: 'incomplete'}
  | {kind: 'mismatch'; sumMinor: number; totalMinor: number};

export function findShareProblem(
  fields: ShareFields,
  format: AmountFormat,
): ShareProblem | null {
  const amounts = resolveShares(fields, format);
  if (amounts.includes(null)) {
    return {kind: 'incomplete'};
  }
  const sumMinor = sumAmounts(amounts);
  const totalMinor = readAmount(fields.amountText, format) ?? 0;
  return amounts.length === 0 || sumMinor === totalMinor
    ? null
    : {kind: 'mismatch', sumMinor, totalMinor};
}

/** Returns null unless each share has an amount and they sum to the transaction's. */
export function parseShares(
  fields: ShareFields,
  format: AmountFormat,
  {isRefund}: {isRefund: boolean},
): Allocation[] | null {
  if (findShareProblem(fields, format)) {
    return null;
  }
  const amounts = resolveShares(fields, format);
  const discountMinor =
    isRefund && fields.isExcessDiscounted ? getExcessMinor(fields, format) : 0;
  return fields.shares.map((share, index) => ({
    student_id: share.studentId,
    amount_minor: amounts[index] ?? 0,
    ...(discountMinor > 0 && {discount_minor: discountMinor}),
  }));
}
