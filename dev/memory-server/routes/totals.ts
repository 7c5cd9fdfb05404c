import {z} from 'zod';
import {shiftDate} from '../../../src/domain/dates';
import {
  getPeriodRange,
  shiftPeriod,
  type DateRange,
} from '../../../src/domain/periods';
import type {
  Dashboard,
  Report,
  ReportBucket,
  ReportPeriod,
  Totals,
  Transaction,
  TransactionTotals,
} from '../../../src/types/api.generated';
import {getToday} from '../clock';
import {findById, parseInput} from '../http';
import {addPercentages, sumAmounts} from '../percentages';
import {defineUserRoute, type UserContext} from '../route';
import type {ServerState} from '../state';
import {isSubmitted, listVisibleTransactions} from '../transactions';
import {listApprovalQueue} from './approvals';
import {dateSchema, typeSchema} from './schemas';
import {getCurrencyExponent} from './school';
import {listFilteredTransactions} from './transactionReads';

const reportSchema = z.object({
  period: z.enum(['day', 'week', 'month', 'year']),
  start: dateSchema.optional(),
  currency: z.string().length(3).optional(),
});

export function filterBy<Field extends keyof Transaction>(
  rows: Transaction[],
  field: Field,
  value: Transaction[Field],
) {
  return rows.filter(row => row[field] === value);
}

export function filterByRange(rows: Transaction[], {from, to}: DateRange) {
  return rows.filter(row => row.date >= from && row.date <= to);
}

function calculateTotals(rows: Transaction[]): Totals {
  const income_minor = sumAmounts(filterBy(rows, 'type', 'income'));
  const expense_minor = sumAmounts(filterBy(rows, 'type', 'expense'));
  return {income_minor, expense_minor, net_minor: income_minor - expense_minor};
}

export function summarizeCurrency(rows: Transaction[], currency: string) {
  const currencies = new Set(rows.map(row => row.currency));
  return {
    ...calculateTotals(filterBy(rows, 'currency', currency)),
    currency,
    currency_exponent: getCurrencyExponent(currency),
    other_currencies: [...currencies].filter(code => code !== currency).sort(),
  };
}

function getTransactionTotals(context: UserContext): TransactionTotals {
  const {state, request} = context;
  const currency = request.query.currency ?? state.settings.currency;
  const rows = listFilteredTransactions(context).filter(isSubmitted);
  const currencyRows = filterBy(rows, 'currency', currency);
  const approvedRows = filterBy(currencyRows, 'status', 'approved');
  const pendingRows = filterBy(currencyRows, 'status', 'pending');
  return {
    ...summarizeCurrency(rows, currency),
    ...calculateTotals(approvedRows),
    approved_count: approvedRows.length,
    pending: calculateTotals(pendingRows),
    pending_count: pendingRows.length,
  };
}

function getDashboard(context: UserContext): Dashboard {
  const {state, user} = context;
  const today = getToday(state);
  const rows = listVisibleTransactions(context)
    .filter(({status}) => status !== 'deleted')
    .reverse();
  const monthRows = filterByRange(rows, getPeriodRange('month', today));
  const todayRows = filterBy(rows, 'date', today);
  const pendingRows =
    user.role === 'admin'
      ? listApprovalQueue(context)
      : filterBy(rows, 'status', 'pending');
  return {
    ...summarizeCurrency(
      filterBy(monthRows, 'status', 'approved'),
      state.settings.currency,
    ),
    today,
    pending_count: pendingRows.length,
    rejected_count: filterBy(
      filterBy(rows, 'status', 'rejected'),
      'created_by',
      user.id,
    ).length,
    today_count: todayRows.length,
    today_transactions: todayRows.slice(0, 50),
    recent_transactions: rows.slice(0, 10),
  };
}

function buildBuckets(
  rows: Transaction[],
  period: ReportPeriod,
  {from, to}: DateRange,
) {
  const bucketPeriod = period === 'year' ? 'month' : 'day';
  const buckets: ReportBucket[] = [];
  for (let date = from; date <= to; date = shiftPeriod(bucketPeriod, date, 1)) {
    const {income_minor, expense_minor} = calculateTotals(
      filterByRange(rows, getPeriodRange(bucketPeriod, date)),
    );
    buckets.push({date, income_minor, expense_minor});
  }
  return buckets;
}

function buildBreakdown(
  rows: Transaction[],
  field: 'category_id' | 'payment_method_id' | 'created_by',
  groups: {id: string}[],
) {
  return typeSchema.options.flatMap(type => {
    const typeRows = filterBy(rows, 'type', type);
    const groupTotals = groups
      .map(({id}) => ({
        id,
        type,
        amount_minor: sumAmounts(filterBy(typeRows, field, id)),
      }))
      .filter(({amount_minor}) => amount_minor > 0)
      .sort((a, b) => b.amount_minor - a.amount_minor);
    return addPercentages(groupTotals);
  });
}

/** Returns the preceding period, cut at the day that corresponds to `today` if the period has days left. */
function getComparisonRange(
  period: ReportPeriod,
  range: DateRange,
  state: ServerState,
) {
  const today = getToday(state);
  const {from, to} = getPeriodRange(
    period,
    shiftDate(range.from, -1),
    state.settings.fiscal_year_start_month,
  );
  if (today < range.from || today >= range.to) {
    return {from, to};
  }
  if (period === 'week') {
    return {from, to: shiftDate(today, -7)};
  }
  const month = getPeriodRange(
    'month',
    shiftPeriod('month', today, period === 'year' ? -12 : -1),
  );
  const sameDay = month.from.slice(0, 8) + today.slice(8);
  return {from, to: sameDay < month.to ? sameDay : month.to};
}

function getReport(context: UserContext): Report {
  const {state, request} = context;
  const {
    period,
    start = getToday(state),
    currency = state.settings.currency,
  } = parseInput(reportSchema, request.query);
  const range = getPeriodRange(
    period,
    start,
    state.settings.fiscal_year_start_month,
  );
  const visibleRows = listVisibleTransactions(context);
  const approvedRows = filterBy(visibleRows, 'status', 'approved');
  const pendingRows = filterBy(visibleRows, 'status', 'pending');
  const currencyRows = filterBy(approvedRows, 'currency', currency);
  const rows = filterByRange(currencyRows, range);
  const previousRange = getComparisonRange(period, range, state);
  const earlierRows = currencyRows.filter(({date}) => date <= previousRange.to);
  const previousRows = earlierRows.filter(
    ({date}) => date >= previousRange.from,
  );
  return {
    ...summarizeCurrency(filterByRange(approvedRows, range), currency),
    ...range,
    period,
    previous: earlierRows.length > 0 ? calculateTotals(previousRows) : null,
    previous_from: previousRange.from,
    previous_to: previousRange.to,
    buckets: buildBuckets(rows, period, range),
    categories: buildBreakdown(rows, 'category_id', state.categories).map(
      ({id, ...total}) => ({category_id: id, ...total}),
    ),
    payment_methods: buildBreakdown(
      rows,
      'payment_method_id',
      state.paymentMethods,
    ).map(({id, ...total}) => ({payment_method_id: id, ...total})),
    people: buildBreakdown(
      rows,
      'created_by',
      context.user.role === 'admin' ? state.users : [],
    ).map(({id, ...total}) => ({
      created_by: id,
      created_by_name: findById(state.users, id).display_name,
      transaction_count: filterBy(
        filterBy(rows, 'created_by', id),
        'type',
        total.type,
      ).length,
      ...total,
    })),
    pending_count: filterByRange(pendingRows, range).length,
  };
}

export const totalRoutes = [
  defineUserRoute('GET /dashboard', getDashboard),
  defineUserRoute('GET /reports', getReport),
  defineUserRoute('GET /transaction-totals', getTransactionTotals),
];
