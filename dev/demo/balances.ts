import {randomUUID} from 'node:crypto';
import {shiftDate} from '../../src/domain/dates';
import {getPeriodRange, shiftPeriod} from '../../src/domain/periods';
import type {AccountTotals, MoneyAccount} from '../../src/types/api.generated';
import {createTransfer, loadAccount} from '../support/balances';
import type {UserClient} from '../support/userClient';

const BANK_OPENING_MINOR = 1_450_000;
/** What stays in the cash box after a deposit, at least. */
const CASH_FLOAT_MINOR = 60_000;
const DEPOSIT_UNIT_MINOR = 10_000;
const LAST_SETTLEMENT_AGE_DAYS = 6;

interface SchoolAccounts {
  admin: UserClient;
  bank: MoneyAccount;
  cashBox: MoneyAccount;
}

function listTotals(admin: UserClient, date: string) {
  return admin.get<AccountTotals[]>(`/money-account-totals?to=${date}`);
}

async function loadClosingMinor(
  admin: UserClient,
  account: MoneyAccount,
  date: string,
) {
  const totals = await listTotals(admin, date);
  return totals.find(({id}) => id === account.id)?.closing_minor ?? 0;
}

async function settleAccount(
  {admin, bank, cashBox}: SchoolAccounts,
  accountId: string,
  heldMinor: number,
  date: string,
) {
  if (heldMinor !== 0) {
    await createTransfer(admin, {
      from_account_id: heldMinor > 0 ? accountId : bank.id,
      to_account_id: heldMinor > 0 ? cashBox.id : accountId,
      amount_minor: Math.abs(heldMinor),
      date,
    });
  }
}

/** Everyone settles up, and the spare cash goes to the bank. */
async function seedWeek(school: SchoolAccounts, date: string) {
  const {admin, bank, cashBox} = school;
  for (const totals of await listTotals(admin, date)) {
    if (totals.user_id !== null) {
      await settleAccount(
        school,
        totals.id,
        totals.closing_minor + totals.pending_minor,
        date,
      );
    }
  }
  const spareMinor =
    (await loadClosingMinor(admin, cashBox, date)) - CASH_FLOAT_MINOR;
  if (spareMinor >= DEPOSIT_UNIT_MINOR) {
    await createTransfer(admin, {
      from_account_id: cashBox.id,
      to_account_id: bank.id,
      amount_minor: spareMinor - (spareMinor % DEPOSIT_UNIT_MINOR),
      date,
      note: 'Weekly deposit',
    });
  }
}

async function seedCheck(
  admin: UserClient,
  account: MoneyAccount,
  date: string,
  differenceMinor: number,
) {
  await admin.post(`/money-accounts/${account.id}/checks`, {
    client_id: randomUUID(),
    date,
    actual_minor:
      (await loadClosingMinor(admin, account, date)) + differenceMinor,
  });
}

async function seedUnpaidPurchase(
  school: SchoolAccounts,
  teacher: UserClient,
  today: string,
) {
  const account = await loadAccount(school.admin, teacher.user.display_name);
  await settleAccount(school, account.id, account.settlement_minor, today);
  const {id} = await teacher.createTransaction({
    category: 'Supplies',
    paymentMethod: 'Own money',
    description: 'Drumsticks and practice pads',
    amount_minor: 3850,
    date: today,
  });
  await school.admin.approveTransaction(id);
}

/** Starts Balances with the previous month, and leaves the school owing `owedTeacher`. */
export async function seedBalances(
  admin: UserClient,
  owedTeacher: UserClient,
  today: string,
): Promise<void> {
  const previousMonth = getPeriodRange(
    'month',
    shiftPeriod('month', today, -1),
  );
  const bank = await loadAccount(admin, 'Bank');
  const cashBox = await loadAccount(admin, 'Cash box');
  await admin.patch(`/money-accounts/${bank.id}`, {
    opening_minor: BANK_OPENING_MINOR,
  });
  await admin.patch(`/money-accounts/${cashBox.id}`, {
    opening_minor: CASH_FLOAT_MINOR,
  });
  await admin.post('/payment-methods', {name: 'Own money', kind: 'personal'});
  await admin.updateSettings({balances_start_date: previousMonth.from});

  const school = {admin, bank, cashBox};
  const lastDate = shiftDate(today, -LAST_SETTLEMENT_AGE_DAYS);
  const dates = [];
  for (
    let date = lastDate;
    date >= previousMonth.from;
    date = shiftDate(date, -7)
  ) {
    dates.unshift(date);
  }
  for (const date of dates) {
    await seedWeek(school, date);
  }
  await seedUnpaidPurchase(school, owedTeacher, today);
  await seedCheck(admin, bank, previousMonth.to, 0);
  await seedCheck(admin, cashBox, shiftDate(lastDate, 2), -700);
}
