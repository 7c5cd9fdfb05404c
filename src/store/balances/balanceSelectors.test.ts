import {
  BALANCES_START_DATE,
  buildMoneyAccount,
} from '../../../dev/testing/balances';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {selectBalances} from './balanceSelectors';

test("a teacher's cash includes a queued transaction after an offline restart", async () => {
  const server = createTestServer();
  server.state.settings.balances_start_date = BALANCES_START_DATE;
  server.state.moneyAccounts = [
    buildMoneyAccount({user_id: server.staff.id, balance_minor: 10000}),
  ];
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
