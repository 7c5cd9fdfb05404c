import {expect} from '@playwright/test';
import {createInitialState} from '../../dev/memory-server/state';
import {expectError, test} from './fixtures';

test('a new school has the seeded categories and payment methods', async ({
  staff,
}) => {
  const {categories, paymentMethods} = createInitialState();
  const ignoreId = (row: object) => ({...row, id: expect.any(String)});

  expect(await staff.get('/categories')).toEqual(categories.map(ignoreId));
  expect(await staff.get('/payment-methods')).toEqual(
    paymentMethods.map(method => ({
      ...ignoreId(method),
      money_account_id: expect.any(String),
    })),
  );
});

test('administration is forbidden to staff', async ({staff}) => {
  await expectError(staff.get('/users'), 403, 'forbidden');
  await expectError(staff.get('/approvals'), 403, 'forbidden');
  await expectError(staff.updateSettings({currency: 'EUR'}), 403, 'forbidden');
  await expectError(
    staff.post('/payment-methods', {name: 'Cheque'}),
    403,
    'forbidden',
  );
});

test('an email address cannot be invited twice', async ({admin, staff}) => {
  const invitation = {
    display_name: 'Other',
    email: staff.email.toUpperCase(),
    role: 'staff',
  };

  await expectError(admin.post('/users', invitation), 422, 'email_taken');
});

test('the last admin cannot be demoted while another is only invited', async ({
  admin,
}) => {
  await admin.post('/users', {
    display_name: 'Yuki Mori',
    email: 'yuki@riverside.example',
    role: 'admin',
  });

  await expectError(
    admin.patch(`/users/${admin.user.id}`, {role: 'staff'}),
    422,
    'last_admin',
  );
});

test("a new display name appears on the user's transactions", async ({
  staff,
  pending,
}) => {
  await staff.patch('/me', {display_name: 'Priya Rao'});

  expect(await staff.getTransaction(pending.id)).toMatchObject({
    created_by_name: 'Priya Rao',
  });
});

test('a category name is unique within its type, ignoring case', async ({
  admin,
}) => {
  await admin.post('/categories', {name: 'rent', type: 'income'});

  await expectError(
    admin.post('/categories', {name: 'rent', type: 'expense'}),
    422,
    'name_taken',
  );
});

test('the last payment method cannot be archived', async ({admin}) => {
  const {paymentMethods} = await admin.getSchoolData();

  async function archiveAll() {
    for (const {id} of paymentMethods) {
      await admin.patch(`/payment-methods/${id}`, {archived: true});
    }
  }

  await expectError(archiveAll(), 422, 'last_payment_method');
});

test('the currency determines the exponent', async ({admin}) => {
  expect(await admin.updateSettings({currency: 'JPY'})).toMatchObject({
    currency_exponent: 0,
  });
});
