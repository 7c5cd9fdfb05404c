import type {TransactionFilters} from '../transactionList/transactionFilters';
import {getExportBaseName} from './exportFileName';

const CALENDAR = {today: '2027-01-09', fiscalYearStartMonth: 9};
const FISCAL_YEAR = {from: '2026-09-01', to: '2027-08-31'};

test.each<[TransactionFilters, string]>([
  [FISCAL_YEAR, 'ledgerline-2026–27'],
  [{...FISCAL_YEAR, status: 'approved', q: ' '}, 'ledgerline-2026–27'],
  [{from: '2026-01-01', to: '2026-12-31'}, 'ledgerline-2026'],
  [
    {from: '2026-12-01', to: '2026-12-31'},
    'ledgerline-2026-12-01-to-2026-12-31',
  ],
  [{from: '2026-12-01'}, 'ledgerline-from-2026-12-01'],
  [{to: '2026-12-31'}, 'ledgerline-through-2026-12-31'],
  [{}, 'ledgerline-exported-2027-01-09'],
])('an export of %j is named %s', (filters, expected) => {
  expect(getExportBaseName(filters, 'admin', CALENDAR)).toBe(expected);
});

test.each<TransactionFilters>([
  {q: '../rent'},
  {type: 'income'},
  {status: 'pending'},
])('the filter %j marks the name', filter => {
  expect(
    getExportBaseName({...FISCAL_YEAR, ...filter}, 'admin', CALENDAR),
  ).toBe('ledgerline-2026–27-filtered');
});

test("a staff member's export is always marked as filtered", () => {
  expect(getExportBaseName(FISCAL_YEAR, 'staff', CALENDAR)).toBe(
    'ledgerline-2026–27-filtered',
  );
});
