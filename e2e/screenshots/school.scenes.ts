import {DEMO_USERS} from '../../dev/demo/users';
import {runQuery} from '../../dev/support/database';
import {UserClient} from '../../dev/support/userClient';
import type {PaymentMethod} from '../../src/types/api.generated';
import {getButton, getScreenText} from '../pages/app';
import {
  getPickerField,
  getPickerSearchField,
  pickOption,
} from '../pages/school';
import {
  completeSheet,
  getField,
  getRow,
  goBack,
  openSettingsRow,
} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {setOffline} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test.beforeEach(({page}) => signIn(page, DEMO_USERS.elena));

test('first-run set-up', async ({page, server}) => {
  await runQuery(
    server.config.databaseUrl,
    'UPDATE settings SET setup_completed = false',
  );
  await page.reload();
  await expect(getPickerField(page, 'Currency')).toContainText('(USD)');
  await captureScreen(page, 'school/set-up');
});

test('school details and pickers', async ({page}) => {
  await openSettingsRow(page, 'Name and currency');
  await pickOption(page, 'Currency', 'Euro');
  await captureScreen(page, 'school/currency-changed');

  await getPickerField(page, 'Currency').click();
  await captureScreen(page, 'school/currency-picker');

  await goBack(page);
  await getPickerField(page, 'Time zone').click();
  await expect(page.getByRole('radio', {checked: true})).toBeVisible();
  await captureScreen(page, 'school/time-zone-picker');

  await getPickerSearchField(page).fill('Hallstatt');
  await expect(getScreenText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'school/picker-empty');

  await goBack(page);
  await setOffline(page, true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'school/offline');
});

test('categories', async ({page}) => {
  await openSettingsRow(page, 'Categories');
  await page.getByRole('radio', {name: 'Expense'}).click();
  await captureScreen(page, 'categories/filled');

  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'categories/reorder');

  await goBack(page);
  await getButton(page, 'Edit Rent').click();
  await captureScreen(page, 'categories/edit');
});

test('archived category and the longest name', async ({page}) => {
  await openSettingsRow(page, 'Categories');
  await getButton(page, 'Add category').click();
  await captureScreen(page, 'categories/add');

  await getField(page, 'Name').fill('Summer Chamber Music Masterclass Tuition');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit Events').click();
  await getRow(page, 'Archive category').click();
  await captureScreen(page, 'categories/archive');

  await completeSheet(page, 'Archive');
  await expect(getButton(page, 'Restore Events')).toBeVisible();
  await captureScreen(page, 'categories/longest');
});

test('payment methods', async ({page}) => {
  await openSettingsRow(page, 'Payment methods');
  await captureScreen(page, 'payment-methods/filled');

  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'payment-methods/reorder');

  await goBack(page);
  await getButton(page, 'Edit Card').click();
  await captureScreen(page, 'payment-methods/edit');
});

test('an order that was changed meanwhile', async ({page, server}) => {
  await openSettingsRow(page, 'Payment methods');
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Card up').click();
  const otherPhone = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const methods = await otherPhone.get<PaymentMethod[]>('/payment-methods');
  await otherPhone.sendRequest('PUT', '/payment-methods/order', {
    body: {payment_method_ids: methods.map(({id}) => id).reverse()},
  });

  await getButton(page, 'Save order').click();

  await expect(getScreenText(page, /has changed the order$/)).toBeVisible();
  await captureScreen(page, 'payment-methods/reorder-conflict');
});
