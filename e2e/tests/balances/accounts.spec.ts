import {createTransfer, loadAccount} from '../../../dev/support/balances';
import type {PaymentMethod} from '../../../src/types/api.generated';
import {getButton, getScreenText, openTab} from '../../pages/app';
import {
  getAccountHeader,
  getAccountLines,
  getAccountRow,
  getBalancesTile,
  openAccount,
} from '../../pages/balances';
import {openCloseBooks} from '../../pages/closing';
import {pickOption} from '../../pages/school';
import {
  completeSheet,
  getField,
  getRow,
  openSettingsRow,
  pressSheetButton,
} from '../../pages/settings';
import {signIn} from '../../pages/signIn';
import {openUser} from '../../pages/users';
import {expect, test} from '../../support/fixtures';

const START_DATE = '2020-01-01';

test('set-up saves the opening amounts and assigns existing transactions by the chosen rules', async ({
  page,
  admin,
  staff,
}) => {
  await admin.createTransaction({
    category: 'Events',
    paymentMethod: 'Card',
    amount_minor: 2000,
  });
  await signIn(page, admin);
  await openSettingsRow(page, 'Balances');

  await getField(page, 'Cash box').fill('500');
  await getField(page, staff.user.display_name).fill('-12.50');
  await getButton(page, /^Card: /).click();
  await page.getByRole('radio', {name: 'Straight to Cash box'}).click();
  await getButton(page, 'Start Balances').click();
  await openTab(page, 'Dashboard');
  await getBalancesTile(page).click();

  await expect(getAccountRow(page, 'Cash box')).toContainText('$520.00');
  await expect(getAccountRow(page, 'Priya Nair')).toContainText(
    'The school owes $12.50',
  );
  expect(
    (await admin.get<PaymentMethod[]>('/payment-methods')).at(-1),
  ).toMatchObject({name: 'Own money', kind: 'personal'});
});

test.describe('after set-up', () => {
  test.beforeEach(async ({page, admin, staff}) => {
    await admin.updateSettings({balances_start_date: START_DATE});
    await admin.createTransaction({
      category: 'Events',
      amount_minor: 25000,
      date: START_DATE,
    });
    await staff.createTransaction({category: 'Events', amount_minor: 6000});
    await signIn(page, admin);
  });

  test('a shortage can be recorded later, from its line', async ({page}) => {
    await openAccount(page, 'Cash box');
    await getButton(page, 'Check balance').click();
    await getField(page, 'Amount counted').fill('243');
    await pressSheetButton(page, 'Check');
    await completeSheet(page, 'Not now');
    await expect(getAccountHeader(page)).toContainText('$250.00');

    await getRow(page, 'Record').click();
    await completeSheet(page, 'Record $7.00');

    await expect(getAccountHeader(page)).toContainText('$243.00');
    await expect(getRow(page, 'Counted $243.00')).toContainText(
      /\$7\.00 short.*Recorded/,
    );
  });

  test('a deleted transfer stays in the lines and leaves the balance', async ({
    page,
    admin,
  }) => {
    await createTransfer(admin, {
      from_account_id: (await loadAccount(admin, 'Cash box')).id,
      to_account_id: (await loadAccount(admin, 'Bank')).id,
      amount_minor: 10000,
      date: START_DATE,
    });
    await openAccount(page, 'Cash box');

    await getRow(page, 'To Bank').click();
    await pressSheetButton(page, 'Delete');
    await completeSheet(page, 'Delete transfer');

    await expect(getAccountLines(page).first()).toContainText(
      /To Bank.*Deleted/,
    );
    await expect(getAccountHeader(page)).toContainText('$250.00');
  });

  test('a payment method’s form changes its kind', async ({page, admin}) => {
    await openSettingsRow(page, 'Payment methods');
    await getButton(page, 'Edit Card').click();

    await getButton(page, /^Where the money goes: /).click();
    await page.getByRole('radio', {name: 'The person’s own money'}).click();
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Edit Card')).toBeVisible();
    expect(await admin.get('/payment-methods')).toContainEqual(
      expect.objectContaining({name: 'Card', kind: 'personal'}),
    );
  });

  test('Close the books shows the closing balances and needs no check', async ({
    page,
    admin,
  }) => {
    await admin.createTransaction();

    await openCloseBooks(page);

    await expect(getAccountRow(page, 'Cash box')).toContainText(
      /Not checked yet.*\$250\.00/,
    );
    await expect(getButton(page, /^Close through /)).toBeEnabled();
  });

  test('deactivating a user warns of the cash that they hold', async ({
    page,
    staff,
  }) => {
    await openUser(page, staff);

    await getButton(page, /^Deactivate/).click();

    await expect(
      getScreenText(page, 'Priya Nair holds $60.00 of the school’s cash'),
    ).toBeVisible();
  });

  test('choosing another currency warns of what is held', async ({page}) => {
    await openTab(page, 'Settings');
    await getRow(page, 'USD').click();

    await pickOption(page, 'Currency', 'Euro');

    await expect(
      getScreenText(page, /The accounts hold \$250\.00, staff hold \$60\.00/),
    ).toBeVisible();
  });
});
