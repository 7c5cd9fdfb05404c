import {DEMO_USERS} from '../../dev/demo/users';
import {getButton} from '../pages/app';
import {submitReason} from '../pages/corrections';
import {pressSheetButton} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {openTransaction} from '../pages/transactionDetail';
import {fillForm} from '../pages/transactionForm';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('a correction', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTransaction(page, 'Piano tuning, room 2');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'corrections/menu');

  await pressSheetButton(page, 'Correct');
  await fillForm(page, {amount: '58.00', paymentMethod: 'Card'});
  await captureScreen(page, 'corrections/form');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'corrections/reason');

  await submitReason(page, 'The card statement says $58.00.');
  await expect(getButton(page, /^Corrects #/)).toBeVisible();
  await captureScreen(page, 'corrections/replacement');

  await getButton(page, /^Corrects #/).click();
  await expect(getButton(page, /replaced this entry/)).toBeVisible();
  await captureScreen(page, 'corrections/original');
});
