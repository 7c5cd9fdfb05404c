import fc from 'fast-check';
import {abbreviateAmount, getAxisMaximum, getColumnIndex} from './chartScale';

function createBuckets(incomeMinor: number, expenseMinor: number) {
  return [
    {
      date: '2026-01-01',
      income_minor: incomeMinor,
      expense_minor: expenseMinor,
    },
  ];
}

test.each([
  {amountMinor: 180_000, exponent: 2, expected: 200_000},
  {amountMinor: 200_001, exponent: 2, expected: 300_000},
  {amountMinor: 8000, exponent: 0, expected: 8000},
  {amountMinor: 1, exponent: 2, expected: 200},
])(
  'the axis of $amountMinor minor units ends at $expected',
  ({amountMinor, exponent, expected}) => {
    expect(getAxisMaximum(createBuckets(0, amountMinor), exponent)).toBe(
      expected,
    );
  },
);

test('the tallest bar fills between half and all of the axis', () => {
  const amount = fc.integer({min: 100, max: 1e13});
  fc.assert(
    fc.property(amount, amount, (income, expense) => {
      const ratio =
        Math.max(income, expense) /
        getAxisMaximum(createBuckets(income, expense), 2);
      return ratio >= 0.5 && ratio <= 1;
    }),
    {seed: 1},
  );
});

test.each([
  [800, {value: 800, unit: 'one'}],
  [1500, {value: 1.5, unit: 'thousand'}],
  [2_000_000, {value: 2, unit: 'million'}],
])('%d is abbreviated to %j', (amount, expected) => {
  expect(abbreviateAmount(amount)).toEqual(expected);
});

test('a drag past either edge selects the outermost column', () => {
  expect([-20, 310, 400].map(x => getColumnIndex(x, 310, 31))).toEqual([
    0, 30, 30,
  ]);
});
