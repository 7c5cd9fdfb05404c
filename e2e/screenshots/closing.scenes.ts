import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {getDeviceToday} from '../../src/domain/dates';
import {shiftPeriod} from '../../src/domain/periods';
import {getButton, getScreenText} from '../pages/app';
import {
  getClosingEvents,
  getClosingTotals,
  openCloseBooks,
} from '../pages/closing';
import {completeSheet, getRow} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('closing and reopening', async ({page, server}) => {
  const staff = await UserClient.signIn(server.url, DEMO_USERS.tom);
  await staff.createTransaction({
    description: 'Recital hall deposit',
    date: shiftPeriod('month', getDeviceToday(), -1),
  });
  await signIn(page, DEMO_USERS.elena);
  await openCloseBooks(page);
  await expect(getScreenText(page, 'Recital hall deposit')).toBeVisible();
  await captureScreen(page, 'closing/open');

  await getButton(page, /^Close through /).click();
  await captureScreen(page, 'closing/confirm');

  await completeSheet(page, 'Close the books');
  await expect(getClosingEvents(page)).toHaveCount(1);
  await captureScreen(page, 'closing/closed');

  await getRow(page, 'Reopen the books').click();
  await captureScreen(page, 'closing/reopen');

  await completeSheet(page, 'Reopen');
  await expect(getClosingTotals(page)).toBeVisible();
  await getClosingEvents(page).nth(1).scrollIntoViewIfNeeded();
  await captureScreen(page, 'closing/history');
});
