import {getButton, getScreenText} from '../../pages/app';
import {goBack, openSettingsRow, pressSheetButton} from '../../pages/settings';
import {signIn} from '../../pages/signIn';
import {getFeesTile} from '../../pages/students';
import {expect, test} from '../../support/fixtures';
import {CARD_FILE, importFile, ROSTER_FILE} from '../../support/importFiles';
import {setOffline} from '../../support/network';

test('an import in a closed period is not undone', async ({page, admin}) => {
  await importFile(admin, 'transactions', CARD_FILE);
  await admin.updateSettings({closed_through_date: '2025-11-30'});
  await signIn(page, admin);
  await openSettingsRow(page, 'Import');

  await getButton(page, 'Undo the import of Card.csv').click();
  await pressSheetButton(page, 'Undo import');

  await expect(
    getScreenText(page, /^Some of these entries are in closed books/),
  ).toBeVisible();
  expect(await admin.listTransactions()).toHaveLength(1);
});

test('a queued payment can be sent after an undo has removed its student', async ({
  page,
  admin,
}) => {
  const {id} = await importFile(admin, 'students', ROSTER_FILE, {
    fee_start: 'next_month',
  });
  await signIn(page, admin);
  await getFeesTile(page).click();
  await setOffline(page, true);
  for (const name of ['Collect from Ines Duarte', 'Save', 'Done']) {
    await getButton(page, name).click();
  }
  await goBack(page);
  await admin.post(`/imports/${id}/undo`);
  await setOffline(page, false);

  await page.getByTestId('transaction-row').click();
  await expect(
    page.getByRole('alert').getByText(/^That student has been removed/),
  ).toBeVisible();
  await getButton(page, 'Edit entry').click();
  await getButton(page, 'Remove Former student').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => admin.listTransactions())
    .toMatchObject([{amount_minor: 6000, allocations: []}]);
});
