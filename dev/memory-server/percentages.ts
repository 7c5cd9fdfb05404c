const TENTHS_IN_TOTAL = 1000;

export function sumAmounts(rows: {amount_minor: number}[]): number {
  return rows.reduce((sum, {amount_minor}) => sum + amount_minor, 0);
}

/** Largest remainder method, so the shares sum to 100.0. A tie goes to the earlier row. */
export function addPercentages<Row extends {amount_minor: number}>(
  rows: Row[],
) {
  const total = sumAmounts(rows);
  const getWholeTenths = (row: Row) =>
    Math.floor((row.amount_minor * TENTHS_IN_TOTAL) / total);
  const getRemainder = (row: Row) =>
    (row.amount_minor * TENTHS_IN_TOTAL) % total;

  const allocatedTenths = rows.reduce(
    (sum, row) => sum + getWholeTenths(row),
    0,
  );
  const roundedUpRows = [...rows]
    .sort((a, b) => getRemainder(b) - getRemainder(a))
    .slice(0, TENTHS_IN_TOTAL - allocatedTenths);
  return rows.map(row => ({
    ...row,
    percentage:
      (getWholeTenths(row) + (roundedUpRows.includes(row) ? 1 : 0)) / 10,
  }));
}
