import {createTestServer} from '../../../dev/testing/createTestServer';
import {matchesFilters, normalizeFilters} from './transactionFilters';
import type {TransactionFilters} from './transactionFilters';

const {staff, addTransaction, state} = createTestServer();
const transaction = addTransaction(staff, {
  date: '2020-01-31',
  description: 'Étude books',
});

describe('matchesFilters', () => {
  it.each<TransactionFilters>([
    {},
    {q: 'ETUDE'},
    {q: 'books etude'},
    {q: 'rent books'},
    {q: '45.5'},
    {q: '45,50'},
    {q: '#1'},
    {from: '2020-01-31', to: '2020-01-31'},
    {type: 'expense', status: 'pending', currency: 'USD'},
  ])('accepts %j', filters => {
    expect(matchesFilters(transaction, filters, state)).toBe(true);
  });

  it.each<TransactionFilters>([
    {q: 'salary books'},
    {q: '45'},
    {q: '#12'},
    {from: '2020-02-01'},
    {to: '2020-01-30'},
    {type: 'income'},
    {status: 'draft'},
    {category: 'other'},
    {payment_method: 'other'},
    {created_by: 'other'},
    {currency: 'EUR'},
  ])('rejects %j', filters => {
    expect(matchesFilters(transaction, filters, state)).toBe(false);
  });

  it('excludes a deleted transaction without a status filter', () => {
    expect(matchesFilters({...transaction, status: 'deleted'}, {}, state)).toBe(
      false,
    );
  });

  it('includes a deleted transaction in a search for its number', () => {
    expect(
      matchesFilters({...transaction, status: 'deleted'}, {q: '#1'}, state),
    ).toBe(true);
  });
});

describe('normalizeFilters', () => {
  it('drops a blank search and undefined values', () => {
    expect(
      normalizeFilters({q: '  ', from: undefined, type: 'income'}),
    ).toStrictEqual({type: 'income'});
  });
});
