import {expect} from '@playwright/test';
import {expectError, test} from './fixtures';

const CLOSED_PERIOD = {closed_through_date: '2020-01-31'};
const CLOSED_DATE = '2020-01-15';

test.describe('in a closed period', () => {
  test('staff can submit a transaction', async ({admin, staff}) => {
    await admin.updateSettings(CLOSED_PERIOD);

    expect(await staff.createTransaction({date: CLOSED_DATE})).toMatchObject({
      status: 'pending',
    });
  });

  test('a transaction cannot be approved', async ({admin, staff}) => {
    await admin.updateSettings(CLOSED_PERIOD);
    const {id} = await staff.createTransaction({date: CLOSED_DATE});

    await expectError(admin.approveTransaction(id), 422, 'period_closed');
  });

  test('an admin cannot create an approved transaction', async ({admin}) => {
    await admin.updateSettings(CLOSED_PERIOD);

    await expectError(
      admin.createTransaction({date: CLOSED_DATE}),
      422,
      'period_closed',
    );
  });

  test('an approved transaction cannot be deleted', async ({admin}) => {
    const {id} = await admin.createTransaction({date: CLOSED_DATE});
    await admin.updateSettings(CLOSED_PERIOD);

    await expectError(
      admin.delete(`/transactions/${id}`),
      422,
      'period_closed',
    );
  });
});
