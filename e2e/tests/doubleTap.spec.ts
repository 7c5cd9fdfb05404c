import type {Locator} from '@playwright/test';
import {TOUCH_GUARD_DURATION_MS} from '../../src/styles/metrics';
import {getButton, openTab} from '../pages/app';
import {openExportSheet} from '../pages/exportSheet';
import {signIn} from '../pages/signIn';
import {getSheetButton, openTransaction} from '../pages/transactionDetail';
import {expect, test} from '../support/fixtures';
import {stallRequests} from '../support/network';

const TAP_INTERVAL_MS = 365;

test.use({touchGuardDurationMs: TOUCH_GUARD_DURATION_MS});

test.beforeEach(({page}) => page.clock.install());

/** Taps `first`, and then the control that this shows. The page's clock is paused, so the interval is exact. */
async function tapTwice(first: Locator, second: Locator) {
  const page = first.page();
  await first.click({trial: true});
  await page.clock.pauseAt(Date.now() + 5000);
  await first.click();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await second.click({force: true});
  await page.clock.resume();
}

/** A control that took the second tap would be busy or gone. */
function expectUnused(control: Locator) {
  return control.click({trial: true});
}

test('a double tap does not approve a transaction', async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.createTransaction();
  await signIn(page, admin);
  await openTransaction(page, 'Rent');
  const confirmButton = getSheetButton(page, 'Approve');

  await tapTwice(getButton(page, 'Approve'), confirmButton);

  await expectUnused(confirmButton);
  expect((await admin.getTransaction(id)).status).toBe('pending');
});

test('a double tap does not delete an approved transaction', async ({
  page,
  admin,
}) => {
  const {id} = await admin.createTransaction();
  await signIn(page, admin);
  await openTransaction(page, 'Rent');
  await getButton(page, 'More actions').click();
  const confirmButton = page
    .getByRole('dialog', {name: 'Delete this entry?'})
    .getByRole('button', {name: 'Delete'});

  await tapTwice(getSheetButton(page, 'Delete'), confirmButton);

  await expectUnused(confirmButton);
  expect((await admin.getTransaction(id)).status).toBe('approved');
});

test('a double tap does not resubmit a rejected transaction', async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.createTransaction();
  await admin.post(`/transactions/${id}/reject`);
  await signIn(page, staff);
  await openTransaction(page, 'Rent');
  const submitButton = getButton(page, 'Submit');

  await tapTwice(getButton(page, 'Edit entry'), submitButton);

  await expectUnused(submitButton);
  expect((await admin.getTransaction(id)).status).toBe('rejected');
});

test('a double tap does not cancel an export', async ({page, admin}) => {
  await admin.createTransaction();
  await stallRequests(page, '/exports');
  await signIn(page, admin);
  await openTab(page, 'Transactions');
  await openExportSheet(page);
  const cancelButton = getButton(page, 'Cancel export');

  await tapTwice(getButton(page, 'Export and share'), cancelButton);

  await expectUnused(cancelButton);
});
