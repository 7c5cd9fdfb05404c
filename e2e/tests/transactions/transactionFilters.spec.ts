import {getButton, getScreenText, openTab} from '../../pages/app';
import {openCloseBooks} from '../../pages/closing';
import {openExportSheet} from '../../pages/exportSheet';
import {signIn} from '../../pages/signIn';
import {expectListRows, selectFilter} from '../../pages/transactionList';
import {expect, test} from '../../support/fixtures';

test("the Dashboard's rejection row opens the rejected transactions", async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.createTransaction({
    description: 'Taxi',
    date: '2020-01-01',
  });
  await admin.post(`/transactions/${id}/reject`, {});
  await staff.createTransaction({description: 'Reeds'});
  await signIn(page, staff);

  await getButton(page, /1 rejected entry to fix/).click();

  await expectListRows(page, ['Taxi']);
});

test('staff find a transaction that an admin deleted under Deleted', async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.createTransaction({description: 'Taxi'});
  await admin.approveTransaction(id);
  await admin.delete(`/transactions/${id}`);
  await signIn(page, staff);
  await openTab(page, 'Transactions');

  await selectFilter(page, 'Status', 'Deleted');

  await expectListRows(page, ['Taxi']);
});

test('"All filters" opens a filter whose chip is out of view', async ({
  page,
  admin,
  staff,
}) => {
  const {created_by_name: name} = await staff.createTransaction({
    description: 'Taxi',
  });
  await admin.createTransaction({description: 'Hall'});
  await signIn(page, admin);
  await openTab(page, 'Transactions');

  await getButton(page, 'All filters').click();
  await getButton(page, /Person Everyone/).click();
  await page.getByRole('radio', {name}).click();

  await expectListRows(page, ['Taxi']);
});

test.describe('the end date from "See all" on Close the books', () => {
  const oldDescriptions = ['Bow', 'Hall', 'Picks', 'Reeds', 'Rosin', 'Taxi'];

  test.beforeEach(async ({page, admin, staff}) => {
    for (const description of oldDescriptions) {
      await staff.createTransaction({description, date: '2020-01-01'});
    }
    await staff.createTransaction({description: 'New'});
    await signIn(page, admin);
    await openCloseBooks(page);
    await getButton(page, 'See all 6').click();
    await expectListRows(page, oldDescriptions);
  });

  test('is a removable chip', async ({page}) => {
    await getButton(page, /^Remove filter: Through /).click();

    await expectListRows(page, ['New', ...oldDescriptions]);
  });

  test("is in the export's scope", async ({page}) => {
    await openExportSheet(page);

    await expect(page.getByRole('dialog')).toContainText('Through ');
    await expect(getScreenText(page, /All dates/)).toBeHidden();
  });
});
