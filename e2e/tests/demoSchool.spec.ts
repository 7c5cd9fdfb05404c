import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {isSameMonth} from 'date-fns/isSameMonth';
import {planTransactions} from '../../dev/demo/planTransactions';
import {seedDemoSchool} from '../../dev/demo/seedDemoSchool';
import {DEMO_USERS} from '../../dev/demo/users';
import {createUser} from '../../dev/support/serverProcess';
import {UserClient} from '../../dev/support/userClient';
import {parseCalendarDate} from '../../src/domain/dates';
import {expect, test} from '../support/fixtures';

test('the demo school has transactions in every status', async ({server}) => {
  test.slow();
  await seedDemoSchool(server.url, user => createUser(server.config, user));

  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  for (const status of [
    'draft',
    'pending',
    'approved',
    'rejected',
    'deleted',
  ]) {
    expect(await admin.listTransactions({status}), status).not.toEqual([]);
  }
});

test('the demo school’s month has a positive net on every day of a year', async ({
  admin,
}) => {
  const {categories} = await admin.getSchoolData();
  const incomeCategoryNames = categories
    .filter(({type}) => type === 'income')
    .map(({name}) => name);

  function calculateMonthNet(today: Date): number {
    return planTransactions(today)
      .filter(
        ({outcome, date}) =>
          outcome === 'approved' && isSameMonth(parseCalendarDate(date), today),
      )
      .map(({category, amountMinor}) =>
        incomeCategoryNames.includes(category) ? amountMinor : -amountMinor,
      )
      .reduce((sum, signedAmount) => sum + signedAmount, 0);
  }

  const days = eachDayOfInterval({start: '2028-01-01', end: '2028-12-31'});
  expect(days.filter(day => calculateMonthNet(day) <= 0)).toEqual([]);
});
