import type {TransactionValues} from '../transactions/transactionValues';
import {createOpenForm, createPrefilledSource} from './formSource';
import {BLANK_SHARE_FIELDS} from './shares';

const values: TransactionValues = {
  type: 'income',
  amount_minor: 2500,
  currency: 'USD',
  currency_exponent: 2,
  date: '2020-03-02',
  category_id: 'fee',
  payment_method_id: 'card',
  description: null,
  allocations: [],
};
const defaults = {
  formId: 'form',
  today: '2026-10-01',
  type: null,
  paymentMethodIds: {},
  decimalSeparator: '.',
};

test('a prefilled form copies every value except the date', () => {
  expect(
    createOpenForm(createPrefilledSource(values, 'USD'), defaults).fields,
  ).toEqual({
    type: 'income',
    ...BLANK_SHARE_FIELDS,
    amountText: '25.00',
    amountCurrency: 'USD',
    date: '2026-10-01',
    categoryId: 'fee',
    paymentMethodId: 'card',
    description: '',
  });
});

test('a prefilled amount has the device’s decimal separator', () => {
  const source = createPrefilledSource(values, 'USD');

  expect(
    createOpenForm(source, {...defaults, decimalSeparator: ','}).fields
      .amountText,
  ).toBe('25,00');
});

test('a prefilled form omits an amount in a former currency', () => {
  expect(
    createOpenForm(createPrefilledSource(values, 'JPY'), defaults).fields
      .amountText,
  ).toBe('');
});
