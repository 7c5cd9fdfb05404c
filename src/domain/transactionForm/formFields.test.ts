import {createTestServer} from '../../../dev/testing/createTestServer';
import {
  toTransactionView,
  type TransactionView,
} from '../transactions/transactionView';
import {getFormChoices} from './formChoices';
import type {TransactionFormFields} from './formFields';
import {BLANK_SHARE_FIELDS} from './shares';
import {parseFormFields} from './formFields';

const server = createTestServer();
const stored = toTransactionView(server.addTransaction(server.staff));
const school = {
  currencyUnit: {currency: 'EUR', currency_exponent: 2},
  categories: server.state.categories.map(category => ({
    ...category,
    archived: category.name === 'Rent',
  })),
  paymentMethods: server.state.paymentMethods.map(method => ({
    ...method,
    archived: method.name === 'Cash',
  })),
};

describe('getFormChoices', () => {
  function listArchivedChoices(original: TransactionView | null) {
    const {categories, paymentMethods} = getFormChoices(school, original);
    return [...categories, ...paymentMethods]
      .filter(({archived}) => archived)
      .map(({name}) => name);
  }

  test('a new transaction has no archived choice', () => {
    expect(listArchivedChoices(null)).toEqual([]);
  });

  test('a transaction that the server lacks has no archived choice', () => {
    expect(listArchivedChoices({...stored, id: null})).toEqual([]);
  });

  test('a stored transaction keeps its archived category and payment method', () => {
    expect(listArchivedChoices(stored)).toEqual(['Rent', 'Cash']);
  });

  test('a category that the server rejected is not offered again', () => {
    expect(
      listArchivedChoices({...stored, sync_error: 'category_archived'}),
    ).toEqual(['Cash']);
  });

  test('a stored transaction keeps its currency', () => {
    expect(getFormChoices(school, stored).currencyUnit.currency).toBe('USD');
  });

  test('a transaction whose creation has no response keeps its currency', () => {
    const original = {...stored, id: null, may_be_created: true};
    expect(getFormChoices(school, original).currencyUnit.currency).toBe('USD');
  });
});

describe('parseFormFields', () => {
  const fields: TransactionFormFields = {
    type: 'expense',
    amountText: '45,50',
    amountCurrency: 'EUR',
    date: '2026-10-01',
    categoryId: server.getCategoryId('Salary'),
    paymentMethodId: server.getPaymentMethodId('Card'),
    description: '  ',
    ...BLANK_SHARE_FIELDS,
  };
  const choices = getFormChoices(school, null);
  const format = {
    exponent: 2,
    decimalSeparator: ',',
    groupSeparator: '.',
    currencySymbols: ['€'],
  };

  test('an amount entered in a former currency is invalid', () => {
    expect(
      parseFormFields({...fields, amountCurrency: 'USD'}, choices, format),
    ).toMatchObject({invalidField: 'amountText'});
  });

  test('a blank description becomes null', () => {
    expect(parseFormFields(fields, choices, format)).toMatchObject({
      values: {amount_minor: 4550, currency: 'EUR', description: null},
    });
  });

  test('a category of the other type is invalid', () => {
    expect(
      parseFormFields({...fields, type: 'income'}, choices, format),
    ).toMatchObject({invalidField: 'categoryId'});
  });

  test('a payment method that is not offered is invalid', () => {
    const paymentMethodId = server.getPaymentMethodId('Cash');
    expect(
      parseFormFields({...fields, paymentMethodId}, choices, format),
    ).toMatchObject({invalidField: 'paymentMethodId'});
  });
});
