import type {Occurrence} from '../../types/api.generated';
import {
  buildDueRows,
  buildItems,
  canSubmitRows,
  sumNetMinor,
  type RowInput,
} from './dueRows';

const RENT: Occurrence = {
  recurring_transaction_id: 'rent',
  due_date: '2027-01-01',
  version: 3,
  type: 'expense',
  amount_minor: 90_000,
  currency: 'USD',
  currency_exponent: 2,
  category_id: 'category',
  payment_method_id: 'method',
  description: null,
  unavailable_value: null,
};
const GRANT: Occurrence = {
  ...RENT,
  recurring_transaction_id: 'grant',
  type: 'income',
  amount_minor: 20_000,
};

function buildRows(
  occurrences: Occurrence[],
  rentInput: RowInput = {},
  closedThroughDate: string | null = null,
) {
  return buildDueRows(
    occurrences,
    {'rent/2027-01-01/USD': rentInput},
    {
      closedThroughDate,
      getAmountFormat: () => ({
        exponent: 2,
        decimalSeparator: '.',
        groupSeparator: ',',
        currencySymbols: ['$'],
      }),
    },
  );
}

test('an untouched row saves the displayed amount on its due date', () => {
  expect(buildItems(buildRows([RENT]))).toEqual([
    {
      recurring_transaction_id: 'rent',
      due_date: '2027-01-01',
      expected_version: 3,
      action: 'save',
      amount_minor: 90_000,
      date: '2027-01-01',
    },
  ]);
});

test('the net uses typed amounts', () => {
  const rows = buildRows([RENT, GRANT], {amountText: '1,000'});

  expect(sumNetMinor(rows)).toBe(-80_000);
});

test('a deselected row is neither sent nor summed', () => {
  const rows = buildRows([RENT, GRANT], {action: null});

  expect(buildItems(rows)).toMatchObject([{recurring_transaction_id: 'grant'}]);
  expect(sumNetMinor(rows)).toBe(20_000);
});

test('an invalid amount prevents saving but not skipping', () => {
  const amountText = 'abc';

  expect(canSubmitRows(buildRows([RENT], {amountText}))).toBe(false);
  expect(canSubmitRows(buildRows([RENT], {amountText, action: 'skip'}))).toBe(
    true,
  );
});

test('a row with an archived category is deselected', () => {
  const rows = buildRows([{...RENT, unavailable_value: 'category'}]);

  expect(rows).toMatchObject([{action: null, blocker: 'category'}]);
});

test('a row in a closed period is selected only with an open date', () => {
  expect(buildRows([RENT], {}, '2027-01-31')).toMatchObject([
    {action: null, blocker: 'period_closed'},
  ]);
  expect(buildRows([RENT], {date: '2027-02-01'}, '2027-01-31')).toMatchObject([
    {action: 'save', blocker: null},
  ]);
});

test('a typed amount does not apply to another currency', () => {
  const rows = buildRows([{...RENT, currency: 'EUR'}], {amountText: '950'});

  expect(rows).toMatchObject([{amountMinor: 90_000}]);
});

test('the rows fit in one request', () => {
  expect(buildRows(Array<Occurrence>(201).fill(RENT))).toHaveLength(200);
});
