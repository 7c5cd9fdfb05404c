import {DEMO_USERS} from '../../dev/demo/users';
import {getScreenText} from '../pages/app';
import {openSettingsRow} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {failRequests, setOffline, stallRequests} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

const SCREENS = [
  {name: 'users', row: 'Users', path: '/users'},
  {name: 'categories', row: 'Categories', path: '/categories'},
  {name: 'payment-methods', row: 'Payment methods', path: '/payment-methods'},
  {
    name: 'recurring',
    row: 'Repeating entries',
    path: '/recurring-transactions',
  },
  {name: 'closing', row: 'Close the books', path: '/period-closings'},
  {name: 'passkeys', row: 'Passkeys', path: '/me/passkeys'},
  {name: 'devices', row: 'Signed-in devices', path: '/me/sessions'},
];

for (const {name, row, path} of SCREENS) {
  test(`${name} while loading`, async ({page}) => {
    await stallRequests(page, path);
    await signIn(page, DEMO_USERS.elena);
    await openSettingsRow(page, row);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}/loading`);
  });

  test(`${name} after an error and offline`, async ({page}) => {
    await failRequests(page, path);
    await signIn(page, DEMO_USERS.elena);
    await openSettingsRow(page, row);
    await expect(getScreenText(page, 'Couldn’t load this')).toBeVisible();
    await captureScreen(page, `${name}/error`);

    await setOffline(page, true);
    await expect(getScreenText(page, 'Needs connection')).toBeVisible();
    await captureScreen(page, `${name}/offline`);
  });
}
