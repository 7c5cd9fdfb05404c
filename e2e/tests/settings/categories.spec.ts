import {getButton} from '../../pages/app';
import {getEditableRows} from '../../pages/school';
import {
  completeSheet,
  getField,
  getRow,
  openSettingsRow,
  pressSheetButton,
} from '../../pages/settings';
import {signIn} from '../../pages/signIn';
import {expect, test} from '../../support/fixtures';

test.beforeEach(({page, admin}) => signIn(page, admin));

test.describe('categories', () => {
  test.beforeEach(({page}) => openSettingsRow(page, 'Categories'));

  test('a new category has the chosen type, icon and colour', async ({
    page,
    admin,
  }) => {
    await page.getByRole('radio', {name: 'Expense'}).click();
    await getButton(page, 'Add category').click();
    await getField(page, 'Name').fill('Insurance');
    await page.getByRole('radio', {name: 'Teal'}).click();
    await page.getByRole('radio', {name: 'Shield'}).click();
    await getButton(page, 'Save').click();

    await expect(getEditableRows(page).last()).toContainText('Insurance');
    const {categories} = await admin.getSchoolData();
    expect(categories.find(({name}) => name === 'Insurance')).toMatchObject({
      type: 'expense',
      icon: 'shield',
      color: 'teal',
    });
  });

  test('a renamed category keeps its position', async ({page}) => {
    await getButton(page, 'Edit Student Fee').click();
    await getField(page, 'Name').fill('Tuition');
    await getButton(page, 'Save').click();

    await expect(getEditableRows(page).first()).toContainText('Tuition');
  });

  test('a name that is in use can be corrected', async ({page}) => {
    await getButton(page, 'Add category').click();
    await getField(page, 'Name').fill('admission');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('already in use');

    await getField(page, 'Name').fill('Auditions');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Edit Auditions')).toBeVisible();
  });

  test('a saved order applies to the list', async ({page}) => {
    await getButton(page, 'Reorder').click();
    await getButton(page, 'Move Student Fee down').click();
    await getButton(page, 'Move Events up').click();
    await getButton(page, 'Save order').click();

    await expect(getEditableRows(page)).toContainText([
      'Admission',
      'Student Fee',
      'Events',
      'Instrument Rental',
      'Other Income',
    ]);
  });

  test('an archived category can be restored', async ({page}) => {
    await getButton(page, 'Edit Events').click();
    await getRow(page, 'Archive category').click();
    await completeSheet(page, 'Archive');
    await expect(getEditableRows(page)).toHaveCount(4);

    await getButton(page, 'Restore Events').click();

    await expect(getButton(page, 'Edit Events')).toBeVisible();
  });
});

test.describe('payment methods', () => {
  test.beforeEach(({page}) => openSettingsRow(page, 'Payment methods'));

  test('a new payment method is listed last', async ({page}) => {
    await getButton(page, 'Add payment method').click();
    await getField(page, 'Name').fill('Direct debit');
    await getField(page, 'Name').press('Enter');

    await expect(getEditableRows(page).last()).toContainText('Direct debit');
  });

  test('the last payment method cannot be archived', async ({page, admin}) => {
    const {paymentMethods} = await admin.getSchoolData();
    for (const {id} of paymentMethods.filter(({name}) => name !== 'Cash')) {
      await admin.patch(`/payment-methods/${id}`, {archived: true});
    }

    await getButton(page, 'Edit Cash').click();
    await getRow(page, 'Archive payment method').click();
    await pressSheetButton(page, 'Archive');

    await expect(page.getByRole('alert')).toContainText(
      'Keep at least one payment method.',
    );
  });
});
