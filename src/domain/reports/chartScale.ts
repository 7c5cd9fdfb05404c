import type {ReportBucket} from '../../types/api.generated';

const ROUND_MULTIPLES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

const AXIS_UNITS = [
  {unit: 'billion', size: 1e9},
  {unit: 'million', size: 1e6},
  {unit: 'thousand', size: 1e3},
] as const;

/** Returns the top of the value axis in minor units: at least every bar, and round when halved. */
export function getAxisMaximum(
  buckets: ReportBucket[],
  exponent: number,
): number {
  const unitMinor = 10 ** exponent;
  const amounts = buckets.flatMap(bucket => [
    bucket.income_minor,
    bucket.expense_minor,
  ]);
  const minimumStep = Math.max(1, Math.max(...amounts) / unitMinor / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiple =
    ROUND_MULTIPLES.find(candidate => candidate * magnitude >= minimumStep) ??
    10;
  return 2 * Math.ceil(multiple * magnitude) * unitMinor;
}

/** Splits 1500 into 1.5 and `thousand`. Hermes on iOS ignores `Intl`'s compact notation. */
export function abbreviateAmount(amount: number) {
  const {unit, size} = AXIS_UNITS.find(
    candidate => amount >= candidate.size,
  ) ?? {
    unit: 'one' as const,
    size: 1,
  };
  return {value: amount / size, unit};
}

/** Returns the index of the column nearest to `x`, which may be outside the plot. */
export function getColumnIndex(
  x: number,
  plotWidth: number,
  columnCount: number,
): number {
  const index = Math.floor((x / plotWidth) * columnCount);
  return Math.min(Math.max(index, 0), columnCount - 1);
}
