import {randomUUID} from 'node:crypto';
import {shiftPeriod} from '../../src/domain/periods';
import {getFirstDate, getMonth} from '../../src/domain/students/months';
import type {Student} from '../../src/types/api.generated';
import type {UserClient} from '../support/userClient';
import type {DemoTransaction} from './demoTransaction';
import {FAMILY_ROWS, type FamilyRow} from './studentTable';
import type {DemoUserName} from './users';

/** Each family pays on one of the first days of the month. */
const PAYMENT_DAY_COUNT = 7;

function getPastMonth(today: string, monthAge: number): string {
  return getMonth(shiftPeriod('month', today, -monthAge));
}

/** Returns the last August before the current month. */
function getFeeFreeMonth(today: string): string {
  return `${getPastMonth(today, 8).slice(0, 4)}-08`;
}

/** Two students have one name, but no two also have one subject. */
function getStudentKey(subject: string, name: string): string {
  return `${subject}, ${name}`;
}

/** Returns the fees that are paid on `date`, which is `monthAge` months before `today`. */
export function selectFeePayments(
  date: string,
  monthAge: number,
  today: string,
): DemoTransaction[] {
  const day = Number(date.slice(8));
  return FAMILY_ROWS.filter(
    (_row, index) => 1 + (index % PAYMENT_DAY_COUNT) === day,
  ).flatMap(
    ([
      names,
      subject,
      teacher,
      feeMinor,
      firstMonthAge,
      paymentMethod,
      irregularities = {},
    ]) => {
      const {intervalMonths = 1, lastMonthAge = 0, payments} = irregularities;
      const shareMinor = payments?.[monthAge] ?? feeMinor;
      const isDue =
        monthAge <= firstMonthAge &&
        monthAge >= lastMonthAge &&
        (firstMonthAge - monthAge) % intervalMonths === 0 &&
        (intervalMonths > 1 || getMonth(date) !== getFeeFreeMonth(today));
      if (!isDue || shareMinor === 0) {
        return [];
      }
      return {
        date,
        creator: paymentMethod === 'Bank transfer' ? 'elena' : teacher,
        category: 'Student Fee',
        description: '',
        amountMinor: shareMinor * names.length,
        paymentMethod,
        outcome: 'approved',
        studentKeys: names.map(name => getStudentKey(subject, name)),
      };
    },
  );
}

async function seedStudent(
  clients: Record<DemoUserName, UserClient>,
  name: string,
  [
    ,
    subject,
    teacher,
    feeMinor,
    firstMonthAge,
    ,
    irregularities = {},
  ]: FamilyRow,
  today: string,
): Promise<string> {
  const {intervalMonths, lastMonthAge, adjustments = {}} = irregularities;
  const admin = clients.elena;
  const enrollment = {
    subject,
    teacher_id: clients[teacher].user.id,
    fee_minor: feeMinor,
    interval_months: intervalMonths,
    first_month: getPastMonth(today, firstMonthAge),
    last_month: lastMonthAge ? getPastMonth(today, lastMonthAge) : null,
  };
  const {id} = await admin.post<Student>('/students', {
    client_id: randomUUID(),
    name,
    enrollments: [enrollment],
  });
  for (const [monthAge, [reason, amountMinor]] of Object.entries(adjustments)) {
    await admin.post(`/students/${id}/adjustments`, {
      client_id: randomUUID(),
      date: getFirstDate(getPastMonth(today, Number(monthAge))),
      amount_minor: amountMinor,
      reason,
    });
  }
  if (lastMonthAge) {
    await admin.patch(`/students/${id}`, {archived: true});
  }
  return id;
}

/** Returns the students' ids by the keys in `DemoTransaction.studentKeys`. */
export async function seedStudents(
  clients: Record<DemoUserName, UserClient>,
  today: string,
): Promise<Map<string, string>> {
  await clients.elena.updateSettings({
    fee_free_months: [getFeeFreeMonth(today)],
  });
  const studentIds = new Map<string, string>();
  for (const row of FAMILY_ROWS) {
    const [names, subject] = row;
    for (const name of names) {
      studentIds.set(
        getStudentKey(subject, name),
        await seedStudent(clients, name, row, today),
      );
    }
  }
  return studentIds;
}
