import {
  BALANCES_START_DATE,
  buildMoneyAccount,
} from '../../../dev/testing/balances';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {recordsReceived} from '../cache/cacheActions';
import {cacheWrittenTransaction} from '../transactions/transactionsApi';
import {selectBalances} from './balanceSelectors';

function createServerWithCash() {
  const server = createTestServer();
  server.state.settings.balances_start_date = BALANCES_START_DATE;
  server.state.moneyAccounts = [
    buildMoneyAccount({user_id: server.staff.id, balance_minor: 10000}),
  ];
  return server;
}

test("a teacher's cash includes a queued transaction after an offline restart", async () => {
  const server = createServerWithCash();
  const {phone} = await startSignedInPhone('staff', server);
  await phone.setOnline(false);

  await phone.saveForm({
    values: {
      type: 'expense',
      amount_minor: 4550,
      payment_method_id: server.getPaymentMethodId('Cash'),
    },
  });
  await jest.advanceTimersByTimeAsync(5000);
  await phone.restartApp();

  expect(selectBalances(phone.state)?.accounts).toMatchObject([
    {queuedMinor: -4550, displayedMinor: 5450},
  ]);
});

test('a late response does not count a backdated transaction again', async () => {
  const server = createServerWithCash();
  // These fill the first page.
  for (let index = 0; index < 60; index++) {
    server.addTransaction(server.staff);
  }
  const {phone} = await startSignedInPhone('staff', server);
  server.state.clockOffsetMs = 60_000;
  const transaction = {
    ...server.addTransaction(server.staff, {date: BALANCES_START_DATE}),
    money_account_id: server.state.moneyAccounts[0]?.id,
  };
  phone.dispatch(
    recordsReceived({topic: 'transactions', records: [transaction]}),
  );

  phone.dispatch(cacheWrittenTransaction(transaction));

  expect(selectBalances(phone.state)?.accounts).toMatchObject([
    {displayedMinor: 10000},
  ]);
});
