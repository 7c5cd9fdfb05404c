import {
  BALANCES_START_DATE,
  buildMoneyAccount,
} from '../../../dev/testing/balances';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {
  startLiveLink,
  takeRequests,
  waitUntilSettled,
} from '../../../dev/testing/store/liveLink';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {buildStudent} from '../../../dev/testing/students';
import {cacheWrittenTransaction} from '../transactions/transactionsApi';
import {selectStudentViews} from './studentSelectors';

const BEN = buildStudent('Ben Clarke', 17_000);
const BEN_AFTER_PAYMENT = {...BEN, version: 2, pending_minor: 10_000};

async function startPhone() {
  const server = createTestServer();
  server.state.students = [BEN];
  // Balances adds a request to every write.
  server.state.settings.balances_start_date = BALANCES_START_DATE;
  server.state.moneyAccounts = [buildMoneyAccount({user_id: server.staff.id})];
  const {phone} = await startSignedInPhone('staff', server);
  const savePayment = (isDraft = false) =>
    phone.saveForm({
      isDraft,
      values: {
        type: 'income',
        category_id: server.getCategoryId('Student Fee'),
        amount_minor: 10_000,
        allocations: [{student_id: BEN.id, amount_minor: 10_000}],
      },
    });
  const getToCollect = () =>
    selectStudentViews(phone.state)?.[0]?.to_collect_minor;

  function announcePayment() {
    server.state.students = [BEN_AFTER_PAYMENT];
    phone.platform.webSockets[0]?.deliverMessage({
      type: 'changed',
      topics: ['students'],
      records: [{topic: 'students', id: BEN.id, version: 2}],
    });
  }

  return {server, phone, savePayment, getToCollect, announcePayment};
}

test('a queued payment lowers the amount to collect, also after a restart', async () => {
  const {phone, savePayment, getToCollect} = await startPhone();
  await phone.setOnline(false);

  await savePayment();
  await waitUntilSettled();
  await phone.restartApp();

  expect(getToCollect()).toBe(7000);
});

test('a queued draft does not lower the amount to collect', async () => {
  const {phone, savePayment, getToCollect} = await startPhone();
  await phone.setOnline(false);

  await savePayment(true);

  expect(getToCollect()).toBe(17_000);
});

test('a payment whose response is outstanding is counted once', async () => {
  const {server, phone, savePayment, getToCollect, announcePayment} =
    await startPhone();
  startLiveLink(server, phone.platform, server.staff);
  phone.platform.network.holdNextResponse('POST /transactions');

  await savePayment();
  announcePayment();
  await waitUntilSettled();

  expect(phone.unsentViews).toHaveLength(1);
  expect(getToCollect()).toBe(7000);
});

test("a write's response updates its students without a lookup", async () => {
  const {server, phone, getToCollect, announcePayment} = await startPhone();

  phone.dispatch(
    cacheWrittenTransaction({
      ...server.addTransaction(server.staff),
      students: [BEN_AFTER_PAYMENT],
    }),
  );
  announcePayment();
  await waitUntilSettled();

  expect(getToCollect()).toBe(7000);
  expect(takeRequests(phone.platform)).not.toContain('GET /student-lookup');
});

test('recording a fee never requests the roster', async () => {
  const {server, phone, savePayment, announcePayment} = await startPhone();
  startLiveLink(server, phone.platform, server.staff);
  takeRequests(phone.platform);

  await savePayment();
  announcePayment();
  await waitUntilSettled();

  const requests = takeRequests(phone.platform);
  expect(requests).not.toContain('GET /students');
  expect(requests.length).toBeLessThanOrEqual(5);
});
