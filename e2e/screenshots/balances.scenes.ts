import {DEMO_USERS} from '../../dev/demo/users';
import {loadAccount} from '../../dev/support/balances';
import {UserClient} from '../../dev/support/userClient';
import {getButton, getScreenText} from '../pages/app';
import {
  getAccountLines,
  getAccountRow,
  getBalancesTile,
  openAccount,
} from '../pages/balances';
import {openCloseBooks} from '../pages/closing';
import {
  completeSheet,
  getField,
  getRow,
  goBack,
  openSettingsRow,
  pressSheetButton,
} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {failRequests, setOffline} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('balances and settling up', async ({page, server}) => {
  await signIn(page, DEMO_USERS.elena);
  await expect(getBalancesTile(page)).toBeVisible();
  await captureScreen(page, 'balances/admin-tile');

  await getBalancesTile(page).click();
  await captureScreen(page, 'balances/overview');

  await getButton(page, 'Pay back Tom Okafor').click();
  await expect(getField(page, 'Amount paid back')).toHaveValue('38.50');
  await captureScreen(page, 'balances/pay-back');

  await completeSheet(page, 'Cancel');
  await getButton(page, 'Settle up with Priya Nair').click();
  await getField(page, 'Amount handed over').fill('100.00');
  await captureScreen(page, 'balances/settle-up');

  const staff = await UserClient.signIn(server.url, DEMO_USERS.priya);
  await staff.createTransaction({category: 'Events'});
  await expect(getButton(page, 'See new amount')).toBeVisible();
  await captureScreen(page, 'balances/settle-up-changed');
});

test('an account and its sheets', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openAccount(page, 'Cash box');
  await expect(getAccountLines(page).first()).toBeVisible();
  await captureScreen(page, 'balances/account');

  await getButton(page, 'Move money').click();
  await captureScreen(page, 'balances/move-money');

  await completeSheet(page, 'Cancel');
  await getButton(page, 'Check balance').click();
  await captureScreen(page, 'balances/check');

  await completeSheet(page, 'Cancel');
  await getRow(page, 'Record').click();
  await expect(getButton(page, 'Record $7.00')).toBeVisible();
  await captureScreen(page, 'balances/check-short');

  await completeSheet(page, 'Not now');
  await getButton(page, /^(To|From) /)
    .first()
    .click();
  await captureScreen(page, 'balances/transfer');
});

test('a teacher’s cash', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await expect(getBalancesTile(page)).toBeVisible();
  await captureScreen(page, 'balances/staff-tile');

  await setOffline(page, true);
  await getBalancesTile(page).click();
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'balances/own-offline');

  await setOffline(page, false);
  await expect(getAccountLines(page).first()).toBeVisible();
  await captureScreen(page, 'balances/own');
});

test('setting up balances', async ({page, server}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  await admin.updateSettings({currency: 'EUR'});
  await signIn(page, DEMO_USERS.elena);
  await openSettingsRow(page, 'Balances');
  await captureScreen(page, 'balances/setup');

  await getScreenText(page, /^Your existing entries/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'balances/setup-methods');

  await getButton(page, /^Cash: /).click();
  await captureScreen(page, 'balances/setup-rule');

  await page.getByRole('radio', {checked: true}).click();
  await getButton(page, 'New account').click();
  await captureScreen(page, 'balances/new-account');
});

test('balances with long content, pending entries, a failure and a closing', async ({
  page,
  server,
}) => {
  const name = 'Riverside Cooperative Bank, main account';
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const staff = await UserClient.signIn(server.url, DEMO_USERS.sam);
  const {id} = await loadAccount(admin, 'Bank');
  await admin.patch(`/money-accounts/${id}`, {
    name,
    opening_minor: 999_000_000_000,
  });
  await staff.createTransaction({paymentMethod: 'Card'});
  await signIn(page, DEMO_USERS.elena);
  await getBalancesTile(page).click();
  await captureScreen(page, 'balances/longest');

  await failRequests(page, `/money-accounts/${id}/lines`);
  await getAccountRow(page, name).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'balances/account-error');

  await getButton(page, 'Check balance').click();
  await getField(page, 'Balance on the statement').fill('9990000000');
  await pressSheetButton(page, 'Check');
  await expect(getScreenText(page, /so review first/)).toBeVisible();
  await captureScreen(page, 'balances/check-pending');

  await completeSheet(page, 'Close');
  await goBack(page);
  await expect(getAccountRow(page, name)).toBeVisible();
  await goBack(page);
  await openCloseBooks(page);
  await getAccountRow(page, 'Cash box').scrollIntoViewIfNeeded();
  await captureScreen(page, 'balances/closing');
});
