import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {MAX_AMOUNT_MINOR} from '../../src/domain/money';
import {getScreenText} from '../pages/app';
import {signIn} from '../pages/signIn';
import {failRequests, setOffline, stallRequests} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('dashboard of an admin', async ({page, server}) => {
  await signIn(page, DEMO_USERS.elena);
  await expect(getScreenText(page, 'Recent')).toBeVisible();
  await captureScreen(page, 'dashboard/admin');

  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const category = 'Concert Hall Renovation and Acoustic Fit';
  await admin.post('/categories', {name: category, type: 'expense'});
  await admin.updateSettings({currency: 'CHF'});
  await admin.createTransaction({
    category,
    currency: 'CHF',
    amount_minor: MAX_AMOUNT_MINOR,
  });
  await expect(getScreenText(page, category)).toBeVisible();
  await captureScreen(page, 'dashboard/longest');
});

test('dashboard of a staff member', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await expect(getScreenText(page, 'Recent')).toBeVisible();
  await captureScreen(page, 'dashboard/staff');

  await setOffline(page, true);
  await expect(getScreenText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, 'dashboard/offline');
});

test('empty dashboard', async ({page}) => {
  await signIn(page, DEMO_USERS.lucas);
  await expect(getScreenText(page, /No entries yet/)).toBeVisible();
  await captureScreen(page, 'dashboard/empty');
});

test('dashboard while loading', async ({page}) => {
  await stallRequests(page, '/dashboard');
  await signIn(page, DEMO_USERS.priya);
  await captureScreen(page, 'dashboard/loading');
});

test('dashboard after an error', async ({page}) => {
  await failRequests(page, '/dashboard');
  await signIn(page, DEMO_USERS.priya);
  await expect(getScreenText(page, 'Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'dashboard/error');
});
